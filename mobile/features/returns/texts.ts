import { defineTexts } from "@/lib/i18n/defineTexts"

export const useReturnTexts = defineTexts("returns", {
  title: { de: "Artikel zurückgeben", en: "Return items" },
  intro: {
    de: "Wählen Sie, was zurückgeht. Die Rücksendung ist kostenlos.",
    en: "Choose what to send back. Returns are free.",
  },
  nothingLeft: { de: "Eine Rückgabe ist nicht möglich", en: "A return is not possible" },
  nothingLeftHint: {
    de: "Die Bestellung ist noch nicht zugestellt, die Frist ist abgelaufen oder alles ist schon angemeldet.",
    en: "The order has not been delivered yet, the return period is over, or everything is already being returned.",
  },

  returnThis: { de: "Zurückgeben", en: "Return this" },
  reason: { de: "Grund", en: "Reason" },
  size: { de: "Passt nicht", en: "Doesn't fit" },
  style: { de: "Gefällt nicht", en: "Not my style" },
  quality: { de: "Qualität", en: "Quality" },
  other: { de: "Anderer Grund", en: "Another reason" },
  chooseItems: { de: "Bitte wählen Sie mindestens einen Artikel.", en: "Please choose at least one item." },
  chooseReason: { de: "Bitte wählen Sie einen Grund.", en: "Please choose a reason." },
  chooseReasons: { de: "Bitte nennen Sie zu jedem Artikel einen Grund.", en: "Please give a reason for each item." },
  refund: { de: "Erstattung", en: "Refund" },
  withShipping: { de: "Darin sind {{amount}} Versand enthalten.", en: "This includes {{amount}} for shipping." },
  refundLater: {
    de: "Sobald das Paket bei uns ist, erstatten wir den Betrag über Ihre ursprüngliche Zahlungsart.",
    en: "We'll refund your original payment method once the parcel has reached us.",
  },
  lowersOpenAmount: {
    de: "Sobald das Paket bei uns ist, verrechnen wir die Erstattung zuerst mit dem offenen Betrag.",
    en: "Once the parcel has reached us, we first deduct this from what is still to pay.",
  },
  confirm: { de: "Rückgabe anmelden", en: "Request the return" },

  dropOff: { de: "Ohne Drucker abgeben", en: "Drop off without a printer" },
  dropOffHint: {
    de: "Zeigen Sie diesen Code im Paketshop von {{carrier}}. Er öffnet sich auch ohne Netz.",
    en: "Show this code at a {{carrier}} parcel shop. It opens without a connection too.",
  },
  dropOffCode: { de: "QR-Code für die Abgabe", en: "Drop-off QR code" },
  shareLabel: { de: "Retourenetikett (PDF)", en: "Return label (PDF)" },
  stepRequested: { de: "Rückgabe angemeldet", en: "Return requested" },
  stepArrived: { de: "Paket bei uns", en: "Parcel received" },
  stepRefunded: { de: "Betrag gutgeschrieben", en: "Amount credited" },
  stepRejected: { de: "Nicht angenommen", en: "Not accepted" },
  contents: { de: "In dieser Retoure", en: "In this return" },
  pieces: { de: "{{qty}} Stück", en: "Quantity {{qty}}" },
  accepted: { de: "{{accepted}} von {{qty}} angenommen", en: "{{accepted}} of {{qty}} accepted" },
  labelFollows: {
    de: "Ihre Rückgabe ist rechtzeitig angemeldet. Das Etikett folgt per E-Mail und erscheint dann auch hier.",
    en: "Your return is registered in time. The label will follow by e-mail, and then appear here too.",
  },
})
