import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Kassenbons", en: "Receipts" },
  search: { de: "Bon, Karte oder E-Mail", en: "Receipt, card or e-mail" },
  searchHint: {
    de: "Suchen Sie nach dem Anfang einer Bonnummer, Kartennummer oder E-Mail-Adresse.",
    en: "Search by the start of a receipt number, a card number or an e-mail address.",
  },
  empty: { title: { de: "Keine Kassenbons", en: "No receipts" } },
  choose: { de: "Wählen Sie einen Kassenbon", en: "Choose a receipt" },
  hint: { de: "Vergleichen Sie die Angaben mit dem Foto.", en: "Compare what was entered with the photo." },
}

export const statusNames = {
  submitted: { de: "Offen", en: "Open" },
  approved: { de: "Genehmigt", en: "Approved" },
  rejected: { de: "Abgelehnt", en: "Rejected" },
}

export const useClaimTexts = defineTexts("agent-claims", {
  ...statusNames,

  submittedAt: { de: "Eingereicht am {{time}}", en: "Submitted on {{time}}" },
  enlarge: { de: "Foto vergrößern", en: "Enlarge the photo" },
  noPhoto: {
    de: "Dieser Bon wurde ohne Foto eingereicht. Bitte prüfen Sie ihn im Kassensystem.",
    en: "This receipt came without a photo. Please check it in the till system.",
  },
  cardNotActive: {
    de: "Die Karte, mit der dieser Bon eingereicht wurde, gilt nicht mehr.",
    en: "The card with which this receipt was submitted is no longer valid.",
  },
  note: { de: "Hinweis an {{name}}", en: "Note to {{name}}" },
  noteHint: { de: "Bei einer Ablehnung nötig.", en: "Needed for a rejection." },
  approve: { de: "Genehmigen", en: "Approve" },
  reject: { de: "Ablehnen", en: "Reject" },
})
