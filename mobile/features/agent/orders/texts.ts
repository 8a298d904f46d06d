import { defineTexts } from "@/lib/i18n/defineTexts"

const searchHint = {
  de: "Suchen Sie nach Vor- oder Nachname, E-Mail-Adresse oder der Nummer von Bestellung, Rechnung, Retoure oder Retourenpaket.",
  en: "Search by first or last name, e-mail address, or the number of an order, invoice, return or return parcel.",
}

export const sectionTexts = {
  title: { de: "Bestellungen", en: "Orders" },
  search: { de: "Nummer, Name, E-Mail", en: "Number, name, e-mail" },
  searchHint,
  empty: { title: { de: "Noch keine Bestellungen", en: "No orders yet" } },
  choose: { de: "Wählen Sie eine Bestellung", en: "Choose an order" },
  hint: {
    de: "Hier sehen Sie Verlauf und Zahlung und erfassen Versand, Zustellung und Retouren.",
    en: "See its timeline and payment, and enter its shipment, delivery and returns.",
  },
}

export const viewTexts = {
  shipment: {
    label: { de: "Zu versenden", en: "To ship" },
    empty: { title: { de: "Alles ist versendet", en: "Everything has shipped" } },
  },
  return: {
    label: { de: "Retouren", en: "Returns" },
    empty: { title: { de: "Keine Retoure wird erwartet", en: "No return is awaited" } },
  },
}

export const useStaffOrderTexts = defineTexts("agent-orders", {
  search: sectionTexts.search,
  searchHint,
  items: { de: "Artikel", en: "Items" },
  discountCode: { de: "Rabattcode", en: "Discount code" },
  returnUntil: { de: "Rückgabe möglich bis {{day}}", en: "Can be returned until {{day}}" },
  payment: { de: "Zahlung", en: "Payment" },
  method: { de: "Zahlart", en: "Method" },
  refundDue: { de: "Zu erstatten", en: "To refund" },
  dueOn: { de: "Fällig am", en: "Due on" },
  overdue: { de: "Die Zahlung ist überfällig.", en: "The payment is overdue." },
  cancelHint: {
    de: "Die Bestellung wird nicht versendet, und die Artikel gehen zurück in den Verkauf. Bezahltes wird erstattet.",
    en: "The order won't be shipped, and its items go back on sale. Anything paid is refunded.",
  },

  ship: { de: "Versand erfassen", en: "Enter the shipment" },
  deliver: { de: "Zustellung erfassen", en: "Enter the delivery" },
  receive: { de: "Eingang erfassen", en: "Receive" },
  reject: { de: "Ablehnen", en: "Reject" },
  shippedOn: { de: "Versendet am", en: "Shipped on" },
  deliveredOn: { de: "Zugestellt am", en: "Delivered on" },
  dayOutOfRange: {
    de: "Bitte wählen Sie einen Tag zwischen dem {{day}} und heute.",
    en: "Please choose a day between {{day}} and today.",
  },
  carrier: { de: "Paketdienst (optional)", en: "Carrier (optional)" },
  trackingNumber: { de: "Sendungsnummer (optional)", en: "Tracking number (optional)" },
  numberNeeded: {
    de: "Der Paketdienst wird nur mit einer Sendungsnummer gespeichert.",
    en: "The carrier is saved only with a tracking number.",
  },
  startsReturnWindow: { de: "Ab diesem Tag läuft die Rückgabefrist.", en: "The return period runs from this day." },
  bookShipment: { de: "Als versendet buchen", en: "Book as shipped" },
  bookDelivery: { de: "Als zugestellt buchen", en: "Book as delivered" },
  bookReceipt: { de: "Annehmen und erstatten", en: "Accept and refund" },
  bookRejection: { de: "Retoure ablehnen", en: "Reject the return" },
  accepted: { de: "Angenommen", en: "Accepted" },
  acceptSome: {
    de: "Nehmen Sie mindestens ein Stück an, oder lehnen Sie die Retoure ab.",
    en: "Accept at least one piece, or reject the return.",
  },
  restock: { de: "Wieder in den Verkauf nehmen", en: "Put back on sale" },
  reason: { de: "Grund der Ablehnung", en: "Reason for rejecting" },
  reasonNeeded: {
    de: "Bitte nennen Sie den Grund, aus dem nicht alles angenommen wird.",
    en: "Please say why not everything is accepted.",
  },
  reasonHint: {
    de: "Die Kundin oder der Kunde sieht ihn bei der Retoure.",
    en: "The customer sees it beside the return.",
  },
  expectedRefund: { de: "Erwartete Erstattung", en: "Expected refund" },
  applied: { de: "Gebucht", en: "Booked" },
  repeated: { de: "Das war schon gebucht", en: "That had been booked already" },

  didReceive: { de: "Retoure {{code}} angenommen", en: "Return {{code}} accepted" },
  didReject: { de: "Retoure {{code}} abgelehnt", en: "Return {{code}} rejected" },
  didAssign: { de: "Buchung über {{amount}} zugeordnet", en: "Bank entry of {{amount}} assigned" },
})
