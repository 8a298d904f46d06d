import { answerTicket, setTicketStatus } from "@zwirn/server/modules/support/agentTickets"
import { markRead, openTicket } from "@zwirn/server/modules/support/customerTickets"
import { inBerlin } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import { accountOf } from "./fillPeople"
import { demoLogins } from "./logins"

const conversations = [
  {
    from: demoLogins.cardHolder,
    daysAgo: 16,
    subject: "Kundenkarte in der Filiale",
    text: "Reicht an der Kasse die Karte in der App, oder brauche ich weiterhin die Plastikkarte?",
    answer: "Guten Tag Herr Albrecht,\n\ndie App genügt, auch ohne Empfang. Zeigen Sie einfach den Strichcode vor.",
    isSettled: true,
  },
  {
    from: demoLogins.cardHolder,
    daysAgo: 2,
    subject: "Welche Größe beim Wollmantel?",
    text: "Ich trage Sakkos in 50 und möchte den Mantel darüber anziehen. Soll ich ihn eine Nummer größer nehmen?",
    answer:
      "Guten Tag Herr Albrecht,\n\nunsere Mäntel sind so geschnitten, dass ein Sakko darunter passt. Bleiben Sie also bei 50. Falls er doch nicht sitzt, ist die Rücksendung kostenlos.",
  },
  {
    from: demoLogins.customer,
    daysAgo: 1,
    subject: "Plisseerock waschen",
    text: "Bleiben die Falten erhalten, wenn ich den Rock in der Maschine wasche?",
  },
]

export async function fillTickets(context: Context) {
  // The past sends no mail.
  const earlier = (days: number, hour: number, minute: number): Context => ({
    ...context,
    clock: { now: () => inBerlin(context.clock.now()).minus({ days }).set({ hour, minute }).toJSDate() },
    jobs: { ...context.jobs, enqueue: () => Promise.resolve() },
  })
  const { id: agentId } = await accountOf(context, demoLogins.agent)

  for (const { from, daysAgo, answer, isSettled, ...question } of conversations) {
    const { id: userId } = await accountOf(context, from)
    const { id: ticketId } = await openTicket(earlier(daysAgo, 9, 48), userId, question)
    if (!answer) continue
    const soonAfter = earlier(daysAgo, 11, 5)
    const { version, messages } = await answerTicket(soonAfter, agentId, { ticketId, version: 1, text: answer })
    if (!isSettled) continue
    await markRead(context.db, userId, ticketId, messages.length)
    await setTicketStatus(soonAfter, agentId, { ticketId, version, status: "closed" })
  }
}
