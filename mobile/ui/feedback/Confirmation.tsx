import { create } from "zustand"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Sheet } from "../layout/Sheet"
import { Button } from "../primitives/Button"
import { Text } from "../primitives/Text"

interface Question {
  title: string
  message: string
  /** The label of the button that goes ahead. */
  action: string
  onConfirm: () => void
}

const useAsked = create<{ question?: Question }>(() => ({}))
const close = () => useAsked.setState({ question: undefined })

/** Asks before something that can't be undone. */
export const askFirst = (question: Question) => useAsked.setState({ question })

export function ConfirmationOutlet() {
  const t = useCommonTexts()
  const { question } = useAsked()
  if (!question) return null

  const confirm = () => {
    close()
    question.onConfirm()
  }

  return (
    <Sheet title={question.title} onClose={close}>
      <Text tone="secondary">{question.message}</Text>
      <Button variant="danger" label={question.action} onPress={confirm} className="mt-2" />
      <Button variant="outline" label={t("cancel")} onPress={close} />
    </Sheet>
  )
}
