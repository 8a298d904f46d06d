import { supportRoutes } from "@zwirn/contract/support/routes"
import type { NewTicket, Ticket } from "@zwirn/contract/support/ticket"
import { randomUUID } from "expo-crypto"
import { useEffect, useRef } from "react"
import { api } from "@/lib/api/client"
import { outdate, useAnswerWriter, useRouteMutation, useRouteQuery } from "@/lib/api/queries"
import { useInFront } from "@/lib/navigation/useInFront"

const POLL_MILLISECONDS = 30_000

export const useServiceContact = () => useRouteQuery(supportRoutes.contact, {})

/** While a conversation is on screen, new answers appear by themselves and count as read. */
export function useConversation(ticketId: string) {
  const isShown = useInFront()
  const query = useRouteQuery(
    supportRoutes.ticket,
    { ticketId },
    { staleTime: 0, refetchInterval: isShown && POLL_MILLISECONDS },
  )
  const { mutate: markRead } = useRouteMutation(supportRoutes.markRead, {
    onSuccess: () => outdate(supportRoutes.tickets),
  })

  const position = isShown && query.data?.unread && query.data.messages.length
  // Each fresh answer that is still unread tries again, in case an earlier try was offline.
  useEffect(() => {
    if (position) markRead({ ticketId, position })
  }, [markRead, ticketId, position, query.dataUpdatedAt])
  return query
}

/** A message keeps its id until it has arrived or is reworded, so that any number of tries make one. */
export function useSendingOnce() {
  const unconfirmed = useRef(new Map<string, string>())
  return async (content: unknown, send: (messageId: string) => Promise<Ticket>) => {
    const wording = JSON.stringify(content)
    const messageId = unconfirmed.current.get(wording) ?? randomUUID()
    unconfirmed.current.set(wording, messageId)
    const ticket = await send(messageId)
    unconfirmed.current.clear()
    return ticket
  }
}

export function useMessageSender() {
  const write = useAnswerWriter(supportRoutes.ticket)
  const sendOnce = useSendingOnce()

  const deliver: typeof sendOnce = async (content, send) => {
    const ticket = await sendOnce(content, send)
    await write({ ticketId: ticket.id }, ticket)
    void outdate(supportRoutes.tickets)
    return ticket
  }

  return {
    open: (ticket: NewTicket) =>
      deliver(ticket, (messageId) => api(supportRoutes.openTicket, { ...ticket, messageId })),
    reply: (reply: { ticketId: string; text: string }) =>
      deliver(reply, (messageId) => api(supportRoutes.reply, { ...reply, messageId })),
  }
}
