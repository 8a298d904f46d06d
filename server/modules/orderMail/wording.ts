import { RETURN_DAYS } from "@zwirn/contract/orders/order"

const de = (order: string) => ({
  greeting: (name: string) => `Guten Tag ${name},`,
  discount: "Rabatt",
  shipping: "Versand",
  total: "Gesamt inkl. MwSt.",
  address: "Lieferadresse",
  payment: "Zahlungsart",
  tracking: "Sendungsnummer",
  note: "Hinweis aus unserem Lager",
  refundFollows: (amount: string) => `Wir erstatten Ihnen ${amount} auf dem Weg, auf dem Sie bezahlt haben.`,
  nothingToPay: "Für diese Bestellung ist nichts mehr zu zahlen.",
  confirmed: {
    subject: `Ihre Bestellung ${order} bei Zwirn`,
    title: "Vielen Dank für Ihre Bestellung",
    opening: (min: number, max: number) =>
      `wir haben Ihre Bestellung ${order} erhalten. Sie ist in ${min} bis ${max} Werktagen bei Ihnen.`,
    returns: `Probieren Sie in Ruhe an: Die Rückgabe ist ${RETURN_DAYS} Tage lang ab der Zustellung kostenlos.`,
  },
  shipped: {
    subject: `Ihre Bestellung ${order} ist unterwegs`,
    title: "Ihr Paket ist unterwegs",
    opening: `wir haben Ihre Bestellung ${order} versandt. Die Rechnung finden Sie im Anhang und in der App.`,
  },
  cancelled: {
    subject: `Ihre Bestellung ${order} wurde storniert`,
    title: "Ihre Bestellung ist storniert",
    opening: `wir haben Ihre Bestellung ${order} storniert.`,
    backInCart: "Die Artikel liegen wieder in Ihrem Warenkorb.",
  },
  withdrawn: {
    subject: `Ihr Widerruf zur Bestellung ${order}`,
    title: "Ihr Widerruf ist eingegangen",
    opening: (day: string, time: string) =>
      `am ${day} um ${time} Uhr haben wir Ihre Erklärung erhalten, dass Sie den Vertrag zur Bestellung ${order} widerrufen.`,
    sendBack:
      "Bitte senden Sie die Ware innerhalb von 14 Tagen zurück. Das kostenlose Etikett finden Sie in der App bei Ihrer Bestellung.",
  },
  returnRequested: {
    subject: `Ihre Rücksendung zur Bestellung ${order}`,
    title: "Ihre Rücksendung ist angemeldet",
    opening: (code: string) =>
      `Ihre Rücksendung ${code} ist angemeldet. Das kostenlose Etikett finden Sie im Anhang, den QR-Code für die Abgabe ohne Drucker in der App bei Ihrer Bestellung.`,
    labelFollows: (code: string) =>
      `Ihre Rücksendung ${code} ist rechtzeitig angemeldet. Das kostenlose Etikett können wir gerade nicht erstellen. Wir senden es Ihnen so bald wie möglich per E-Mail.`,
    total: "Gutschrift nach Eingang",
  },
  returnReceived: {
    subject: `Ihre Rücksendung zur Bestellung ${order} ist angekommen`,
    title: "Ihre Rücksendung ist angekommen",
    opening: (code: string) =>
      `wir haben Ihre Rücksendung ${code} erhalten. Die Rechnungskorrektur finden Sie im Anhang.`,
    total: "Gutgeschrieben",
    incomplete: "Wir konnten nicht alle angemeldeten Teile zurücknehmen. Bei Fragen hilft unser Kundenservice.",
  },
  returnRejected: {
    subject: `Ihre Rücksendung zur Bestellung ${order} wurde abgelehnt`,
    title: "Wir konnten Ihre Rücksendung nicht annehmen",
    opening: (code: string) =>
      `leider konnten wir Ihre Rücksendung ${code} nicht annehmen. Bei Fragen hilft unser Kundenservice gern weiter.`,
  },
  refunded: {
    subject: `Ihre Erstattung zur Bestellung ${order}`,
    title: "Ihr Geld ist unterwegs",
    opening: (amount: string) =>
      `wir haben ${amount} zu Ihrer Bestellung ${order} erstattet, auf dem Weg, auf dem Sie bezahlt haben. Bis zur Buchung können einige Werktage vergehen.`,
  },
  debitReturned: {
    subject: `Die Lastschrift zur Bestellung ${order} kam zurück`,
    title: "Die Lastschrift kam zurück",
    opening: (amount: string) =>
      `Ihre Bank hat unsere Lastschrift über ${amount} zur Bestellung ${order} zurückgegeben. Wir buchen nicht noch einmal ab.`,
  },
  transferReversed: {
    subject: `Ihre Überweisung zur Bestellung ${order} wurde zurückgebucht`,
    title: "Ihre Überweisung wurde zurückgebucht",
    opening: (amount: string) => `die Bank hat Ihre Überweisung über ${amount} zur Bestellung ${order} zurückgebucht.`,
  },
})

const en: typeof de = (order) => ({
  greeting: (name) => `Hello ${name},`,
  discount: "Discount",
  shipping: "Shipping",
  total: "Total incl. VAT",
  address: "Delivery address",
  payment: "Payment method",
  tracking: "Tracking number",
  note: "A note from our warehouse",
  refundFollows: (amount) => `We will refund ${amount} the way you paid.`,
  nothingToPay: "There is nothing left to pay for this order.",
  confirmed: {
    subject: `Your Zwirn order ${order}`,
    title: "Thank you for your order",
    opening: (min, max) => `We have received your order ${order}. It will reach you in ${min} to ${max} working days.`,
    returns: `Take your time trying things on: returns are free for ${RETURN_DAYS} days from delivery.`,
  },
  shipped: {
    subject: `Your order ${order} is on its way`,
    title: "Your parcel is on its way",
    opening: `We have shipped your order ${order}. The invoice is attached, and in the app.`,
  },
  cancelled: {
    subject: `Your order ${order} has been cancelled`,
    title: "Your order is cancelled",
    opening: `We have cancelled your order ${order}.`,
    backInCart: "The items are back in your cart.",
  },
  withdrawn: {
    subject: `Your withdrawal from order ${order}`,
    title: "We have your withdrawal",
    opening: (day, time) =>
      `On ${day} at ${time} (Berlin time) we received your statement that you withdraw from the contract for order ${order}.`,
    sendBack: "Please send the goods back within 14 days. The free label is with your order in the app.",
  },
  returnRequested: {
    subject: `Your return for order ${order}`,
    title: "Your return is registered",
    opening: (code) =>
      `Your return ${code} is registered. The free label is attached, and the QR code for a drop-off without a printer is with your order in the app.`,
    labelFollows: (code) =>
      `Your return ${code} is registered in time. We can't issue its free label right now, and will e-mail it to you as soon as we can.`,
    total: "Credit on arrival",
  },
  returnReceived: {
    subject: `Your return for order ${order} has arrived`,
    title: "Your return has arrived",
    opening: (code) => `We have received your return ${code}. The credit note is attached.`,
    total: "Credited",
    incomplete: "We could not take back all the pieces that you registered. Our customer service can tell you more.",
  },
  returnRejected: {
    subject: `Your return for order ${order} was rejected`,
    title: "We could not accept your return",
    opening: (code) =>
      `We are sorry that we could not accept your return ${code}. Our customer service is glad to help.`,
  },
  refunded: {
    subject: `Your refund for order ${order}`,
    title: "Your money is on its way",
    opening: (amount) =>
      `We have refunded ${amount} for your order ${order}, the way you paid. It can take a few working days to arrive.`,
  },
  debitReturned: {
    subject: `The debit for order ${order} was returned`,
    title: "The debit was returned",
    opening: (amount) =>
      `Your bank has returned our debit of ${amount} for order ${order}. We will not debit it again.`,
  },
  transferReversed: {
    subject: `Your transfer for order ${order} was reversed`,
    title: "Your transfer was reversed",
    opening: (amount) => `The bank has reversed your transfer of ${amount} for order ${order}.`,
  },
})

export const wording = { de, en }
export type Words = ReturnType<typeof de>
