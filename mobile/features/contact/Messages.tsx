import type { TicketMessage } from "@zwirn/contract/support/ticket"
import { cva } from "class-variance-authority"
import { useState } from "react"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useContactTexts } from "./texts"

const RECENT_MESSAGES = 4

const bubble = cva("max-w-[88%] rounded-sheet px-4 py-3", {
  variants: { isOwn: { true: "rounded-br-tag bg-ink", false: "rounded-bl-tag border border-border bg-surface" } },
})

/** A long conversation starts near its end, but never after the last message from the reader's side. */
const firstShown = (messages: TicketMessage[], reader: TicketMessage["from"]) =>
  Math.max(0, Math.min(messages.length - RECENT_MESSAGES, messages.map(({ from }) => from).lastIndexOf(reader)))

interface Props {
  messages: TicketMessage[]
  /** Given when an agent is reading. */
  customerName?: string
}

export function Messages({ messages, customerName }: Props) {
  const t = useContactTexts()
  const reader = customerName ? "agent" : "customer"
  const [hidden, setHidden] = useState(() => firstShown(messages, reader))
  return (
    <View className="my-2 gap-4">
      {hidden > 0 && (
        <TextLink label={t("earlier", { count: hidden })} onPress={() => setHidden(0)} className="self-center" />
      )}
      {messages.slice(hidden).map((message) => (
        <Message
          key={message.position}
          {...message}
          isOwn={message.from === reader}
          customer={customerName ?? t("you")}
        />
      ))}
    </View>
  )
}

function Message({ from, agentName, text, at, isOwn, customer }: TicketMessage & { isOwn: boolean; customer: string }) {
  const t = useContactTexts()
  const formats = useFormats()
  const agent = agentName ? t("agentNamed", { name: agentName }) : t("service")

  return (
    <View className={isOwn ? "items-end gap-1" : "items-start gap-1"}>
      <Text size="caption" tone="secondary" className="px-1">
        {from === "customer" ? customer : agent} · {formats.dayAndTime(at)}
      </Text>
      <View className={bubble({ isOwn })}>
        <Text selectable tone={isOwn ? "surface" : "ink"}>
          {text}
        </Text>
      </View>
    </View>
  )
}
