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

export const campaignCancelled = () =>
  new Refusal(409, "campaign_cancelled", {
    de: "Diese Aktion wurde abgesagt und lässt sich nicht mehr ändern.",
    en: "This campaign has been cancelled and can no longer be changed.",
  })

export const endsInThePast = () =>
  new Refusal(
    422,
    "ends_in_the_past",
    { de: "Das Ende liegt in der Vergangenheit.", en: "The end lies in the past." },
    { field: "endsAt" },
  )
