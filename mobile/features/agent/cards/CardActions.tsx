import type { CardRecord } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { View } from "react-native"
import { useConsole } from "@/features/console/kit/place"
import { useAction } from "@/lib/forms/useAction"
import { askFirst } from "@/ui/feedback/Confirmation"
import { FailureNotice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { Button } from "@/ui/primitives/Button"
import { change } from "../api"
import { useStaffCardTexts } from "./texts"

export function CardActions({ card, disabled }: { card: CardRecord; disabled: boolean }) {
  const t = useStaffCardTexts()
  const { moveOn } = useConsole()
  const { run, isRunning, failure } = useAction()
  const seen = { cardId: card.id, version: card.version }
  const shared = { variant: "outline", size: "medium", className: "grow", disabled: disabled || isRunning } as const

  const asking = (name: "block" | "replace" | "unlink", act: () => Promise<unknown>) => ({
    ...shared,
    label: t(name),
    onPress: () =>
      askFirst({ title: `${t(name)}?`, message: t(`${name}Hint`), action: t(name), onConfirm: () => run(act) }),
  })
  const setStatus = (status: "active" | "blocked") => () => change(cardRoutes.change, { ...seen, status })

  async function replace() {
    moveOn((await change(cardRoutes.replace, seen)).id)
    showToast(t("replaced"))
  }

  return (
    <>
      <FailureNotice error={failure} />
      <View className="flex-row flex-wrap gap-2">
        {card.status === "active" ? (
          <Button {...asking("block", setStatus("blocked"))} variant="danger" icon="lock" />
        ) : (
          <Button
            {...shared}
            variant="solid"
            icon="unlock"
            label={t("unblock")}
            onPress={() => run(setStatus("active"))}
          />
        )}
        <Button {...asking("replace", replace)} />
        {card.holder && <Button {...asking("unlink", () => change(cardRoutes.unlink, seen))} />}
      </View>
    </>
  )
}
