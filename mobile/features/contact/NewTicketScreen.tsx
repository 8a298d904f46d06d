import { newTicket } from "@zwirn/contract/support/ticket"
import { useState } from "react"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { showToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { useMessageSender } from "./api"
import { OrderChoice } from "./OrderChoice"
import { useContactTexts } from "./texts"

const ticketForm = newTicket.pick({ subject: true, text: true })

export function NewTicketScreen({ route: { params } }: ScreenProps<"NewTicket">) {
  const t = useContactTexts()
  const go = useGo()
  const sender = useMessageSender()
  const [orderId, setOrderId] = useState(params?.orderId)
  const form = useCheckedForm(ticketForm, { subject: "", text: "" })
  useLeaveGuard(form)

  const submit = form.submitTo(async (entries) => {
    const ticket = await sender.open({ ...entries, orderId })
    go.replace("Ticket", { ticketId: ticket.id })
    showToast(t("sent"))
  })

  return (
    <Page ground="white" title={t("write")} intro={t("formIntro")}>
      <OrderChoice orderId={orderId} onChoose={setOrderId} />
      <Field form={form} name="subject" next="text" label={t("subject")} />
      <Field form={form} name="text" multiline label={t("message")} />
      <SubmitButton form={form} label={t("send")} onPress={submit} />
    </Page>
  )
}
