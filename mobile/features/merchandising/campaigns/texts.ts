import { TEASER_DAYS } from "@zwirn/contract/inspiration/routes"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Aktionen", en: "Campaigns" },
  add: { de: "Neue Aktion", en: "New campaign" },
  search: { de: "Titel suchen", en: "Search titles" },
  empty: { title: { de: "Noch keine Aktionen", en: "No campaigns yet" } },
  choose: { de: "Wählen Sie eine Aktion", en: "Choose a campaign" },
  hint: {
    de: "Eine Aktion ist ein Banner auf der Startseite, das zu einer Auswahl von Artikeln führt.",
    en: "A campaign is a banner on Home that leads to a choice of items.",
  },
}

export const useCampaignTexts = defineTexts("campaignEditor", {
  add: sectionTexts.add,
  coming: { de: "Geplant", en: "Scheduled" },
  running: { de: "Läuft", en: "Running" },
  ended: { de: "Beendet", en: "Ended" },
  cancelled: { de: "Abgesagt", en: "Called off" },
  pictureHint: {
    de: "Querformat, am besten 1600 × 1000, mit dem Motiv rechts. Den Titel fügt die App ein.",
    en: "Landscape, ideally 1600 × 1000, with the subject on the right. The app adds the title.",
  },
  from: { de: "Ab {{time}}", en: "From {{time}}" },
  until: { de: "bis {{time}}", en: "to {{time}}" },
  period: { de: "Laufzeit", en: "Period" },
  teaser: {
    de: `Die Startseite kündigt die Aktion schon ${TEASER_DAYS} Tage vor ihrem Beginn an.`,
    en: `Home announces the campaign from ${TEASER_DAYS} days before its start.`,
  },
  membersOnlyHint: { de: "Alle anderen sehen die Aktion nicht.", en: "Nobody else sees the campaign." },
  publish: { de: "Veröffentlichen", en: "Publish" },

  reach: { de: "Reichweite", en: "Reach" },
  people_one: { de: "1 Person", en: "1 person" },
  people_other: { de: "{{count, number}} Personen", en: "{{count, number}} people" },
  alerted_one: { de: "erhält zum Beginn eine Mitteilung.", en: "gets an alert at the start." },
  alerted_other: { de: "erhalten zum Beginn eine Mitteilung.", en: "get an alert at the start." },
  notReached: {
    de: "Ohne Mitteilung: {{people}}. Es gibt nur eine Aktions-Mitteilung am Tag, und keine für einen Beginn vor über 24 Stunden.",
    en: "Without an alert: {{people}}. There is only one campaign alert a day, and none for a start more than 24 hours ago.",
  },
  notified: {
    de: "Die Mitteilung wurde am {{time}} gesendet. Eine Änderung löst keine zweite aus.",
    en: "The alert went out on {{time}}. A change doesn't send another.",
  },

  cancel: { de: "Absagen", en: "Call off" },
  cancelTitle: { de: "Aktion absagen?", en: "Call off the campaign?" },
  cancelHint: {
    de: "Banner und Liste verschwinden sofort aus dem Shop. Das lässt sich nicht rückgängig machen.",
    en: "Its banner and its list leave the shop at once. This can't be undone.",
  },
  cancelAction: { de: "Aktion absagen", en: "Call off the campaign" },
  cancelledAt: {
    de: "Diese Aktion wurde am {{time}} abgesagt und lässt sich nicht mehr ändern.",
    en: "This campaign was called off on {{time}} and can no longer be changed.",
  },
})
