import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Text, type Tone } from "../primitives/Text"

/** What the law wants said wherever prices are listed. */
export function PricesNote({ tone = "muted" }: { tone?: Tone }) {
  const t = useCommonTexts()
  return (
    <Text size="caption" tone={tone}>
      {t("pricesNote")}
    </Text>
  )
}
