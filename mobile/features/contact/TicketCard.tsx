import type { TicketStatus, TicketSummary } from "@zwirn/contract/support/ticket"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Badge } from "@/ui/primitives/Badge"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useContactTexts } from "./texts"

export const TICKET_LOOKS = { unread: "accent", open: "warning", answered: "success", closed: "neutral" } as const

export function TicketBadge({ state }: { state: TicketStatus | "unread" }) {
  const t = useContactTexts()
  return <Badge look={TICKET_LOOKS[state]} label={t(state)} />
}

export function TicketCard({ ticket }: { ticket: TicketSummary }) {
  const t = useContactTexts()
  const go = useGo()
  const time = useFormats().dayAndTime(ticket.lastMessageAt)
  const state = ticket.unread ? "unread" : ticket.status

  return (
    <Tappable
      role="link"
      label={[t(state), time, ticket.subject, ticket.preview].join(", ")}
      onPress={() => go.navigate("Ticket", { ticketId: ticket.id })}
    >
      <Card className="gap-1">
        <SpreadRow className="mb-1">
          <TicketBadge state={state} />
          <Text size="caption" tone="muted">
            {time}
          </Text>
        </SpreadRow>
        <Text weight="semibold">{ticket.subject}</Text>
        <Text size="small" tone={ticket.unread ? "ink" : "secondary"} numberOfLines={2}>
          {ticket.preview.replace(/\s+/g, " ")}
        </Text>
      </Card>
    </Tappable>
  )
}
