import type { CardRecord } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { change } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { ButtonRow } from "@/features/consoleKit/record/ButtonRow"
import { showToast } from "@/ui/feedback/Toast"
import { useStaffCardTexts } from "./texts"

export function CardActions({ card, disabled }: { card: CardRecord; disabled: boolean }) {
  const t = useStaffCardTexts()
  const { moveOn } = useConsole()
  const seen = { cardId: card.id, version: card.version }

  const asking = (name: "block" | "replace" | "unlink") => ({
    disabled,
    label: t(name),
    question: { message: t(`${name}Hint`) },
  })
  const setStatus = (status: "active" | "blocked") => () => change(cardRoutes.change, { ...seen, status })

  async function replace() {
    moveOn((await change(cardRoutes.replace, seen)).id)
    showToast(t("replaced"))
  }

  return (
    <ButtonRow>
      {card.status === "active" ? (
        <ActionButton {...asking("block")} variant="danger" icon="lock" action={setStatus("blocked")} />
      ) : (
        <ActionButton disabled={disabled} icon="unlock" label={t("unblock")} action={setStatus("active")} />
      )}
      <ActionButton {...asking("replace")} variant="outline" action={replace} />
      {card.holder && (
        <ActionButton {...asking("unlink")} variant="outline" action={() => change(cardRoutes.unlink, seen)} />
      )}
    </ButtonRow>
  )
}
