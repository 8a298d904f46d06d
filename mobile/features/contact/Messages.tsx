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
  variants: { from: { customer: "rounded-br-tag bg-ink", agent: "rounded-bl-tag border border-border bg-surface" } },
})

/** A long conversation starts near its end, but never after the customer's own last message. */
const firstShown = (messages: TicketMessage[]) =>
  Math.max(0, Math.min(messages.length - RECENT_MESSAGES, messages.map(({ from }) => from).lastIndexOf("customer")))

export function Messages({ messages }: { messages: TicketMessage[] }) {
  const t = useContactTexts()
  const [hidden, setHidden] = useState(() => firstShown(messages))
  return (
    <View className="my-2 gap-4">
      {hidden > 0 && (
        <TextLink label={t("earlier", { count: hidden })} onPress={() => setHidden(0)} className="self-center" />
      )}
      {messages.slice(hidden).map((message) => (
        <Message key={message.position} {...message} />
      ))}
    </View>
  )
}

function Message({ from, agentName, text, at }: TicketMessage) {
  const t = useContactTexts()
  const formats = useFormats()
  const isOwn = from === "customer"
  const agent = agentName ? t("agentNamed", { name: agentName }) : t("service")

  return (
    <View className={isOwn ? "items-end gap-1" : "items-start gap-1"}>
      <Text size="caption" tone="secondary" className="px-1">
        {isOwn ? t("you") : agent} · {formats.dayAndTime(at)}
      </Text>
      <View className={bubble({ from })}>
        <Text selectable tone={isOwn ? "surface" : "ink"}>
          {text}
        </Text>
      </View>
    </View>
  )
}
