import type { Role } from "@zwirn/contract/accounts/user"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useConsoleTexts } from "./texts"

export function ConsoleLink({ role }: { role: Role }) {
  const t = useConsoleTexts()
  const go = useGo()
  if (role === "customer") return null

  return (
    <Card padding="rows">
      <LinkRow icon="layout" label={t("title")} detail={t(role)} onPress={() => go.navigate("Console")} />
    </Card>
  )
}
