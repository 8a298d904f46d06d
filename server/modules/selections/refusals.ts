import { inBerlin } from "#platform/berlinTime"
import { Refusal } from "#platform/http/refusal"

export const membersOnly = () =>
  new Refusal(403, "members_only", {
    de: "Diese Aktion gibt es nur mit der Kundenkarte.",
    en: "This offer is for customer card holders only.",
  })

export function campaignNotStarted(startsAt: Date) {
  const start = inBerlin(startsAt)
  return new Refusal(403, "campaign_not_started", {
    de: `Diese Aktion beginnt am ${start.toFormat("d. MMMM 'um' HH:mm", { locale: "de" })} Uhr.`,
    en: `This offer starts on ${start.toFormat("d MMMM 'at' HH:mm", { locale: "en" })}, Berlin time.`,
  })
}

export const campaignEnded = () =>
  new Refusal(410, "campaign_ended", { de: "Diese Aktion ist beendet.", en: "This offer has ended." })
