import { defineTexts } from "@/lib/i18n/defineTexts"

export const useOrderTexts = defineTexts("orders", {
  title: { de: "Bestellungen", en: "Orders" },
  none: { de: "Noch keine Bestellungen", en: "No orders yet" },
  noneHint: {
    de: "Hier verfolgen Sie später Lieferung, Zahlung und Rückgabe.",
    en: "This is where you'll follow delivery, payment and returns.",
  },
  whollyOpen: { de: "noch offen", en: "still to pay" },
  openAmount: { de: "{{amount}} offen", en: "{{amount}} to pay" },
  items: { de: "Ihre Artikel", en: "Your items" },
  material: { de: "Material: {{material}}", en: "Material: {{material}}" },
  returned: { de: "{{count}} zurückgegeben", en: "{{count}} returned" },
  delivery: { de: "Lieferung in {{min}} bis {{max}} Werktagen", en: "Delivery in {{min}} to {{max}} working days" },
  address: { de: "Lieferadresse", en: "Delivery address" },
  trackingNumber: { de: "Sendungsnummer", en: "Tracking number" },
  track: { de: "Sendung verfolgen", en: "Track the parcel" },
  stillToCome: { de: "steht aus", en: "pending" },

  returnItems: { de: "Artikel zurückgeben", en: "Return items" },
  returnUntil_one: { de: "Kostenlos bis {{day}} · noch 1 Tag", en: "Free until {{day}} · 1 day left" },
  returnUntil_other: {
    de: "Kostenlos bis {{day}} · noch {{count}} Tage",
    en: "Free until {{day}} · {{count}} days left",
  },
  returnToday: { de: "Kostenlos nur noch heute", en: "Free until the end of today" },
  returnEnded: { de: "Die Rückgabefrist endete am {{day}}.", en: "The return period ended on {{day}}." },
  invoice: { de: "Rechnung (PDF)", en: "Invoice (PDF)" },
  credit_note: { de: "Rechnungs\u00adkorrektur (PDF)", en: "Credit note (PDF)" },
  toOrder: { de: "Zur Bestellung", en: "Go to the order" },
  help: { de: "Frage zu dieser Bestellung", en: "Ask about this order" },

  cancel: { de: "Bestellung stornieren", en: "Cancel order" },
  cancelTitle: { de: "Bestellung stornieren?", en: "Cancel this order?" },
  cancelHint: {
    de: "Wir versenden sie dann nicht. Was Sie schon bezahlt haben, bekommen Sie zurück.",
    en: "We won't ship it. Anything that you have already paid is refunded.",
  },
  cancelNow: { de: "Ja, stornieren", en: "Yes, cancel it" },
  // BGB §356a prescribes the German wording of these two.
  withdraw: { de: "Vertrag widerrufen", en: "Withdraw from contract here" },
  confirmWithdrawal: { de: "Widerruf bestätigen", en: "Confirm withdrawal" },
  withdrawal: { de: "Vertrag widerrufen", en: "Withdraw from contract" },
  withdrawUnshipped: {
    de: "Sie widerrufen den Kaufvertrag über die ganze Bestellung. Da sie noch nicht versendet ist, stornieren wir sie.",
    en: "You are withdrawing from the contract for the whole order. Since it has not shipped yet, we will cancel it.",
  },
  withdrawShipped: {
    de: "Sie widerrufen den Kaufvertrag über die ganze Bestellung. Für die Rücksendung erhalten Sie ein kostenloses Etikett.",
    en: "You are withdrawing from the contract for the whole order. You will get a free return label.",
  },
  cannotWithdraw: { de: "Ein Widerruf ist nicht möglich", en: "A withdrawal is not possible" },
  cannotWithdrawHint: {
    de: "Die Bestellung ist schon storniert, widerrufen oder zurückgegeben, oder die Frist ist abgelaufen.",
    en: "The order has already been cancelled, withdrawn or returned, or the withdrawal period is over.",
  },
  name: { de: "Name", en: "Name" },
  order: { de: "Bestellung", en: "Order" },
  confirmationTo: { de: "Bestätigung an", en: "Confirmation to" },
  withdrawnAt: {
    de: "Ihr Widerruf ist am {{time}} Uhr eingegangen. Die Bestätigung senden wir per E-Mail.",
    en: "We received your withdrawal on {{time}}. We'll confirm it by e-mail.",
  },
})

export const useStatusTexts = defineTexts("order-statuses", {
  pending_payment: { de: "Zahlung ausstehend", en: "Awaiting payment" },
  paid: { de: "In Vorbereitung", en: "Being prepared" },
  shipped: { de: "Unterwegs", en: "On its way" },
  delivered: { de: "Zugestellt", en: "Delivered" },
  cancelled: { de: "Storniert", en: "Cancelled" },
  requested: { de: "Angemeldet", en: "Requested" },
  label_issued: { de: "Etikett erstellt", en: "Label issued" },
  received: { de: "Eingegangen", en: "Received" },
  refunded: { de: "Erstattet", en: "Refunded" },
  rejected: { de: "Abgelehnt", en: "Rejected" },
  return: { de: "Retoure {{code}}", en: "Return {{code}}" },
  returnIs: { de: "Retoure: {{status}}", en: "Return: {{status}}" },
})

export const useEventTexts = defineTexts("order-events", {
  placed: { de: "Bestellt", en: "Ordered" },
  paid: { de: "Bestätigt", en: "Confirmed" },
  payment_declined: { de: "Zahlung abgelehnt", en: "Payment declined" },
  expired: { de: "Ohne Zahlung verfallen", en: "Lapsed without payment" },
  cancelled: { de: "Storniert", en: "Cancelled" },
  shipped: { de: "Versendet", en: "Shipped" },
  delivered: { de: "Zugestellt", en: "Delivered" },
  withdrawn: { de: "Widerrufen", en: "Withdrawn" },
  return_requested: { de: "Retoure angemeldet", en: "Return requested" },
  return_received: { de: "Retoure eingegangen", en: "Return received" },
  return_rejected: { de: "Retoure abgelehnt", en: "Return rejected" },
  payment_received: { de: "Zahlung eingegangen", en: "Payment received" },
  debit_returned: { de: "Lastschrift zurückgegeben", en: "Direct debit returned" },
  transfer_reversed: { de: "Überweisung zurückgebucht", en: "Transfer reversed" },
  refunded: { de: "Erstattet", en: "Refunded" },
})

export const usePaymentTexts = defineTexts("order-payment", {
  title: { de: "Zahlung: {{method}}", en: "Payment: {{method}}" },
  open: { de: "Offen", en: "Open" },
  settled: { de: "Bezahlt", en: "Paid" },
  returned: { de: "Lastschrift zurückgegeben", en: "Debit returned" },
  partly_refunded: { de: "Teilweise erstattet", en: "Partly refunded" },
  refunded: { de: "Erstattet", en: "Refunded" },
  void: { de: "Nichts zu zahlen", en: "Nothing to pay" },
  credited: { de: "Retouren und Stornos", en: "Returned or cancelled" },
  received: { de: "Zahlungseingang", en: "Payments received" },
  refundDue: { de: "Wir erstatten Ihnen", en: "We will refund" },
  toPay: { de: "Noch zu zahlen", en: "Still to pay" },
  transferBy: { de: "Bitte überweisen Sie bis zum {{day}}.", en: "Please pay by {{day}}." },
  overdue: {
    de: "Der Betrag war am {{day}} fällig. Bitte überweisen Sie ihn jetzt.",
    en: "The amount was due on {{day}}. Please transfer it now.",
  },
  debitFrom: {
    de: "Wir ziehen den Betrag frühestens am {{day}} ein.",
    en: "We will debit the amount on or after {{day}}.",
  },
  recipient: { de: "Empfänger", en: "Recipient" },
  reference: { de: "Verwendungszweck", en: "Payment reference" },
  giroCode: { de: "GiroCode für Ihre Banking-App", en: "QR code for your banking app" },
  account: { de: "Konto", en: "Account" },
  mandate: { de: "Mandatsreferenz", en: "Mandate reference" },
  creditor: { de: "Gläubiger-ID", en: "Creditor ID" },
  copy: { de: "Kopieren: {{label}}", en: "Copy: {{label}}" },
  copied: { de: "Kopiert", en: "Copied" },
})
