const de = {
  invoice: "Rechnung",
  // In UStG §14 a "Gutschrift" is an invoice that the buyer issues.
  credit_note: "Rechnungskorrektur",
  number: "Nummer",
  issuedOn: "Datum",
  shippedOn: "Lieferdatum",
  orderNumber: "Bestellung",
  thanks: "Vielen Dank für Ihren Einkauf bei Zwirn.",
  corrects: (number: string, day: string) =>
    `Zur Rechnung ${number} vom ${day}: Für Ihre Rücksendung schreiben wir Ihnen diese Beträge gut.`,
  item: "Artikel",
  quantity: "Menge",
  unitPrice: "Einzelpreis",
  amount: "Betrag",
  subtotal: "Zwischensumme",
  discount: "Rabatt",
  shipping: "Versand",
  total: "Gesamtbetrag",
  net: "Nettobetrag",
  vat: (percent: number) => `Umsatzsteuer ${percent} %`,
  nothingToPay: "Die Rechnung ist beglichen. Sie müssen nichts weiter tun.",
  scan: "Mit der Banking-App scannen",
  refund:
    "Was Sie bereits bezahlt haben, erstatten wir auf demselben Weg. Ist die Rechnung noch offen, verringert sie sich um diesen Betrag.",
  vatId: "USt-IdNr.",
  managers: "Geschäftsführung",
  page: (page: number, pages: number) => `Seite ${page} von ${pages}`,
}

const en: typeof de = {
  invoice: "Invoice",
  credit_note: "Credit note",
  number: "Number",
  issuedOn: "Date",
  shippedOn: "Date of supply",
  orderNumber: "Order",
  thanks: "Thank you for shopping at Zwirn.",
  corrects: (number, day) => `This corrects invoice ${number} of ${day}. We credit these amounts for your return.`,
  item: "Item",
  quantity: "Quantity",
  unitPrice: "Unit price",
  amount: "Amount",
  subtotal: "Subtotal",
  discount: "Discount",
  shipping: "Shipping",
  total: "Total",
  net: "Net amount",
  vat: (percent) => `VAT at ${percent}%`,
  nothingToPay: "This invoice is settled. There is nothing more to do.",
  scan: "Scan with your banking app",
  refund:
    "What you have already paid is refunded the way it came. If the invoice is still open, it is reduced by this amount.",
  vatId: "VAT ID",
  managers: "Managing directors",
  page: (page, pages) => `Page ${page} of ${pages}`,
}

export const wording = { de, en }
