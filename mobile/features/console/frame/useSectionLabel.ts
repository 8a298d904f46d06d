import type { ConsoleSection } from "@/features/consoleKit/defineSection"
import { useLanguage } from "@/lib/i18n/language"
import { useConsoleTexts } from "../texts"

export function useSectionLabel({ title, useWaiting = () => 0 }: ConsoleSection) {
  const t = useConsoleTexts()
  const count = useWaiting() ?? 0
  return { title: title[useLanguage()], count, waiting: count > 0 ? t("waiting", { count }) : undefined }
}
