import { formatMoney } from "@zwirn/contract/money"
import { RETURN_DAYS } from "@zwirn/contract/orders/order"
import { CLAIM_DAYS } from "@zwirn/contract/receipts/claim"
import { INVOICE_DAYS } from "#modules/finance/howToPay"
import type { Settings } from "#platform/settings"
import { contactLines, postalLines, section, type Draft } from "./draft"
import { disputeResolution } from "./imprint"

export function terms(settings: Settings): Draft {
  const { SHIPPING_FEE, DELIVERY_DAYS } = settings
  return {
    title: { de: "Allgemeine Geschäftsbedingungen", en: "Terms and conditions" },
    sections: [
      section(
        { de: "Ihr Vertragspartner", en: "Who you buy from" },
        {
          de: "Diese Bedingungen gelten für alle Bestellungen, die Sie in dieser App aufgeben bei:",
          en: "These terms apply to all orders that you place in this app with:",
        },
        postalLines(settings),
        contactLines(settings),
      ),
      section(
        { de: "Bestellung und Vertrag", en: "Order and contract" },
        {
          de: "Sie legen Artikel in den Warenkorb, melden sich an und wählen Adresse und Zahlungsart. An der Kasse sehen Sie alle Angaben und können sie dort oder im Warenkorb berichtigen. Erst mit „Zahlungspflichtig bestellen“ geben Sie ein verbindliches Angebot ab. Der Vertrag kommt mit unserer Bestellbestätigung per E-Mail zustande.",
          en: "You put items in the cart, sign in, and choose an address and a payment method. The checkout shows all entries, and you can correct them there or in the cart. Only the checkout's order button makes a binding offer. The contract is made when we confirm the order by e-mail.",
        },
        {
          de: "Sie können auf Deutsch oder Englisch bestellen. Wir speichern Ihre Bestellung; Sie finden sie unter „Mein Konto“.",
          en: "You can order in German or English. We store your order; you will find it under “My account”.",
        },
      ),
      section(
        { de: "Preise und Lieferung", en: "Prices and delivery" },
        {
          de: `Alle Preise sind in Euro angegeben und enthalten die Mehrwertsteuer. Der Versand kostet ${formatMoney(SHIPPING_FEE, "de")} je Bestellung, mit aktiver Kundenkarte nichts. Wir liefern innerhalb Deutschlands in ${DELIVERY_DAYS.min} bis ${DELIVERY_DAYS.max} Werktagen.`,
          en: `All prices are in euros and include VAT. Shipping costs ${formatMoney(SHIPPING_FEE, "en")} per order, and nothing with an active customer card. We deliver within Germany in ${DELIVERY_DAYS.min} to ${DELIVERY_DAYS.max} working days.`,
        },
        {
          de: "Je Bestellung gilt ein Rabattcode. Der Rabatt verteilt sich anteilig auf die Artikel und wird nicht ausgezahlt.",
          en: "One discount code applies per order. The discount is spread over the items in proportion, and is not paid out.",
        },
      ),
      section(
        { de: "Zahlung", en: "Payment" },
        {
          de: `Eine Rechnung ist ${INVOICE_DAYS} Tage nach dem Versand fällig. Kauf auf Rechnung ist bis zu einem Höchstbetrag offener Rechnungen möglich. Eine SEPA-Lastschrift ziehen wir erst nach dem Versand ein, abzüglich der Artikel, die bis dahin wieder bei uns sind. Bis zur vollständigen Zahlung bleibt die Ware unser Eigentum.`,
          en: `An invoice is due ${INVOICE_DAYS} days after shipping. You can buy on invoice up to a limit of open amounts. We collect a SEPA direct debit only after shipping, less the items that are back with us by then. The goods remain our property until they are paid in full.`,
        },
      ),
      section(
        { de: "Stornierung, Widerruf und Rückgabe", en: "Cancelling, withdrawing and returning" },
        {
          de: `Bis zum Versand können Sie eine Bestellung in der App stornieren. Sie haben außerdem das gesetzliche Widerrufsrecht, das die Widerrufsbelehrung erklärt. Darüber hinaus können Sie bis ${RETURN_DAYS} Tage nach der Zustellung in der App eine kostenlose Rücksendung anmelden.`,
          en: `You can cancel an order in the app until it ships. You also have the statutory right of withdrawal, which its own page explains. Beyond that, you can ask for a free return in the app for ${RETURN_DAYS} days after delivery.`,
        },
        {
          de: "Sobald wir die Artikel angenommen haben, erstatten wir auf dem ursprünglichen Zahlungsweg, was Sie für sie gezahlt haben, oder senken den offenen Betrag. Geht die ganze Bestellung zurück, erstatten wir auch den Versand.",
          en: "Once we have accepted the items, we refund what you paid for them by the way you paid, or lower the open amount. If the whole order comes back, we refund the shipping too.",
        },
      ),
      section(
        { de: "Kundenkarte", en: "Customer card" },
        {
          de: `Die Kundenkarte ist kostenlos und gehört zu genau einem Konto. Solange sie aktiv ist, erhalten Sie Kartenpreise und kostenlosen Versand. Einen Einkauf in einer unserer Filialen können Sie bis zu ${CLAIM_DAYS} Tage später mit dem Kassenbon nachtragen; wir prüfen jeden Nachtrag.`,
          en: `The customer card is free and belongs to exactly one account. While it is active, you get card prices and free shipping. You can add a purchase from one of our stores with its receipt up to ${CLAIM_DAYS} days later; we check each one.`,
        },
      ),
      section(
        { de: "Mängel", en: "Faulty goods" },
        {
          de: "Für alle Waren gilt das gesetzliche Mängelhaftungsrecht. Stimmt etwas nicht, wenden Sie sich bitte an unseren Kundenservice.",
          en: "The statutory liability for defects applies to all goods. If something is wrong, please contact our customer service.",
        },
      ),
      disputeResolution,
    ],
  }
}
