import type { FallbackProps } from "react-error-boundary"
import { useNavigationTexts } from "@/features/navigation/texts"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Button } from "@/ui/primitives/Button"

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useNavigationTexts()
  return (
    <EmptyState icon="scissors" title={t("crashed")} hint={t("crashedHint")}>
      <Button label={t("restart")} onPress={resetErrorBoundary} />
    </EmptyState>
  )
}
