import { newMessage, type Ticket } from "@zwirn/contract/support/ticket"
import { View } from "react-native"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { LoadedForm } from "@/ui/feedback/Loaded"
import { Notice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { useConversation, useMessageSender } from "./api"
import { Messages } from "./Messages"
import { useContactTexts } from "./texts"
import { TicketBadge } from "./TicketCard"

export function TicketScreen({ route: { params } }: ScreenProps<"Ticket">) {
  return (
    <LoadedForm key={params.ticketId} query={useConversation(params.ticketId)}>
      {(ticket) => <Conversation {...ticket} />}
    </LoadedForm>
  )
}

function Conversation({ id, number, subject, status, order, messages }: Ticket) {
  const t = useContactTexts()
  const go = useGo()
  return (
    <Page title={subject}>
      <View className="-mt-1 flex-row flex-wrap items-center gap-2">
        <TicketBadge state={status} />
        <Text selectable size="small" tone="secondary">
          {t("ticketNumbered", { number })}
        </Text>
      </View>
      {order && (
        <Card padding="rows">
          <LinkRow
            icon="package"
            label={t("orderNumbered", order)}
            onPress={() => go.navigate("Order", { orderId: order.id })}
          />
        </Card>
      )}
      <Messages messages={messages} />
      {status !== "answered" && <Notice kind="info" message={t(`${status}Hint`)} />}
      <ReplyForm ticketId={id} />
    </Page>
  )
}

const replyForm = newMessage.pick({ text: true })

function ReplyForm({ ticketId }: { ticketId: string }) {
  const t = useContactTexts()
  const sender = useMessageSender()
  const form = useCheckedForm(replyForm, { text: "" })
  useLeaveGuard(form)

  const submit = form.submitTo(async ({ text }) => {
    await sender.reply({ ticketId, text })
    form.fields.reset()
    showToast(t("sent"))
  })

  return (
    <>
      {/* What was typed during the call would go when the field is emptied. */}
      <Field form={form} name="text" multiline label={t("message")} readOnly={form.isSubmitting} />
      <SubmitButton form={form} label={t("send")} onPress={submit} />
    </>
  )
}
