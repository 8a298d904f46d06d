import { staffSupportRoutes, type StaffTicket } from "@zwirn/contract/support/staffRoutes"
import { newMessage } from "@zwirn/contract/support/ticket"
import { useState } from "react"
import { change } from "@/features/consoleKit/api"
import { useUnsavedChanges } from "@/features/consoleKit/place"
import { useSendingOnce } from "@/features/contact/api"
import { Refused } from "@/lib/api/errors"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { showToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useTicketTexts } from "./texts"

const answer = newMessage.pick({ text: true })

export function AnswerForm({ ticket }: { ticket: StaffTicket }) {
  const t = useTicketTexts()
  const sendOnce = useSendingOnce()
  const form = useCheckedForm(answer, { text: "" })
  useUnsavedChanges(form.isDirty)

  // An answer belongs to the conversation as it was when the writing began. A message since then stops it once.
  const [seen, setSeen] = useState(ticket)
  const hasUnread = form.isDirty && ticket.messages.length > seen.messages.length
  if (ticket.version > seen.version && !hasUnread) setSeen(ticket)

  const send = form.submitTo(async ({ text }) => {
    try {
      await sendOnce(text, (messageId) =>
        change(staffSupportRoutes.answer, { ticketId: ticket.id, version: seen.version, text, messageId }),
      )
    } catch (error) {
      if (error instanceof Refused && error.body.ticket) setSeen(error.body.ticket as StaffTicket)
      throw error
    }
    form.fields.reset()
    showToast(t("sent"))
  })

  return (
    <>
      <Field
        form={form}
        name="text"
        multiline
        label={t(`answerIn_${ticket.customer.language}`)}
        hint={t("answerHint")}
        readOnly={form.isSubmitting}
      />
      <SubmitButton form={form} label={t("send")} onPress={send} />
    </>
  )
}
