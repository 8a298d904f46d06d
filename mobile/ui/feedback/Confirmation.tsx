import { useEffect } from "react"
import { create } from "zustand"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { rootNavigation } from "@/lib/navigation/root"
import { Sheet } from "../layout/Sheet"
import { Button } from "../primitives/Button"
import { Text } from "../primitives/Text"

interface Question {
  title: string
  message: string
  /** The label of the button that goes ahead. */
  action: string
  /** The label of the other button, where "Cancel" could be misread. */
  refusal?: string
  onConfirm: () => void
}

const useAsked = create<{ question?: Question }>(() => ({}))
const close = () => useAsked.setState({ question: undefined })

/** Asks before something that can't be undone. */
export const askFirst = (question: Question) => useAsked.setState({ question })

/** A question belongs to the screen that asked it, and goes when a link or an ended session opens another. */
function closeOnLeaving() {
  if (!rootNavigation.isReady()) return undefined
  const asker = rootNavigation.getCurrentRoute()?.key
  return rootNavigation.addListener("state", () => rootNavigation.getCurrentRoute()?.key !== asker && close())
}

export function ConfirmationOutlet() {
  const t = useCommonTexts()
  const { question } = useAsked()
  useEffect(() => question && closeOnLeaving(), [question])
  if (!question) return null

  const confirm = () => {
    close()
    question.onConfirm()
  }

  return (
    <Sheet title={question.title} onClose={close}>
      <Text tone="secondary">{question.message}</Text>
      <Button variant="danger" label={question.action} onPress={confirm} className="mt-2" />
      <Button variant="outline" label={question.refusal ?? t("cancel")} onPress={close} />
    </Sheet>
  )
}
