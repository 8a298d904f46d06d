import { answerTicket, setTicketStatus } from "@zwirn/server/modules/support/agentTickets"
import { markRead, openTicket } from "@zwirn/server/modules/support/customerTickets"
import { later } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import { demoLogins } from "./logins"

const conversations = [
  {
    from: demoLogins.cardHolder,
    hoursAgo: 400,
    subject: "Kundenkarte in der Filiale",
    text: "Reicht an der Kasse die Karte in der App, oder brauche ich weiterhin die Plastikkarte?",
    answer: "Guten Tag Herr Albrecht,\n\ndie App genügt, auch ohne Empfang. Zeigen Sie einfach den Strichcode vor.",
    isSettled: true,
  },
  {
    from: demoLogins.cardHolder,
    hoursAgo: 26,
    subject: "Welche Größe beim Wollmantel?",
    text: "Ich trage Sakkos in 50 und möchte den Mantel darüber anziehen. Soll ich ihn eine Nummer größer nehmen?",
    answer:
      "Guten Tag Herr Albrecht,\n\nunsere Mäntel sind so geschnitten, dass ein Sakko darunter passt. Bleiben Sie also bei 50. Falls er doch nicht sitzt, ist die Rücksendung kostenlos.",
  },
  {
    from: demoLogins.customer,
    hoursAgo: 3,
    subject: "Plisseerock waschen",
    text: "Bleiben die Falten erhalten, wenn ich den Rock in der Maschine wasche?",
  },
]

export async function fillTickets(context: Context) {
  const idOf = async ({ email }: { email: string }) =>
    (await context.db.one<{ id: string }>("SELECT id FROM users WHERE email = $1", [email])).id
  // The past sends no mail.
  const earlier = (hours: number): Context => ({
    ...context,
    clock: { now: () => later(context.clock.now(), { hours: -hours }) },
    jobs: { ...context.jobs, enqueue: () => Promise.resolve() },
  })
  const agentId = await idOf(demoLogins.agent)

  for (const { from, hoursAgo, answer, isSettled, ...question } of conversations) {
    const userId = await idOf(from)
    const { id: ticketId } = await openTicket(earlier(hoursAgo), userId, question)
    if (!answer) continue
    const soonAfter = earlier(hoursAgo - 1.4)
    const { version, messages } = await answerTicket(soonAfter, agentId, { ticketId, version: 1, text: answer })
    if (!isSettled) continue
    await markRead(context.db, userId, ticketId, messages.length)
    await setTicketStatus(soonAfter, agentId, { ticketId, version, status: "closed" })
  }
}
