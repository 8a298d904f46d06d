import type { StaffTicket } from "@zwirn/contract/support/staffRoutes"
import type { Letter } from "#platform/mail/letter"

export function answerLetter({ number, subject, customer }: StaffTicket, agentName: string, answer: string): Letter {
  const words = {
    de: {
      title: `Antwort auf Ihre Anfrage ${number}`,
      subject: "Ihr Betreff",
      from: `${agentName} vom Kundenservice schreibt`,
      howToReply: "Sie möchten antworten? Das ganze Gespräch finden Sie in der App unter „Hilfe & Kontakt“.",
    },
    en: {
      title: `An answer to your enquiry ${number}`,
      subject: "Your subject",
      from: `${agentName} from customer service writes`,
      howToReply: "Would you like to reply? The whole conversation is in the app under “Help & contact”.",
    },
  }[customer.language]

  return {
    subject: `Zwirn: ${words.title}`,
    title: words.title,
    blocks: [
      { heading: words.subject, lines: [subject] },
      { heading: words.from, lines: [answer] },
      { paragraph: words.howToReply },
    ],
  }
}
