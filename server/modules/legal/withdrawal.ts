import { RETURN_DAYS } from "@zwirn/contract/orders/order"
import type { Settings } from "#platform/settings"
import { contactLines, postalLines, section, type Draft } from "./draft"

const toFillIn = (...labels: string[]) => labels.map((label) => `${label}: __________`).join("\n")

/** With the parts of annex 2 to EGBGB article 246a. */
function withdrawalForm(settings: Settings) {
  const addressee = `${postalLines(settings)}\n${settings.RETAILER_EMAIL}`
  return section(
    { de: "Muster-Widerrufsformular", en: "Model withdrawal form" },
    {
      de: "Dieses Formular brauchen Sie nur für einen Widerruf. Tragen Sie dann Ihre Angaben ein und schicken Sie es uns.",
      en: "You need this form only for a withdrawal. In that case, enter your details and send it to us.",
    },
    { de: `An:\n${addressee}`, en: `To:\n${addressee}` },
    {
      de: toFillIn(
        "Ich widerrufe / Wir widerrufen (*) hiermit den Kaufvertrag über diese Waren",
        "Tag der Bestellung / des Erhalts (*)",
        "Name aller Widerrufenden",
        "Anschrift aller Widerrufenden",
        "Unterschrift aller Widerrufenden (nur auf Papier nötig)",
        "Datum",
      ),
      en: toFillIn(
        "I / We (*) hereby withdraw from the contract of sale for these goods",
        "Day of the order / of receipt (*)",
        "Name of all who withdraw",
        "Address of all who withdraw",
        "Signature of all who withdraw (needed on paper only)",
        "Date",
      ),
    },
    { de: "(*) Bitte streichen Sie, was nicht zutrifft.", en: "(*) Please cross out what does not apply." },
  )
}

/** BGB §§355 to 357a, and EGBGB article 246a. */
export const withdrawal = (settings: Settings): Draft => ({
  title: { de: "Widerrufsbelehrung", en: "Right of withdrawal" },
  sections: [
    section(
      { de: "Ihr Widerrufsrecht", en: "Your right" },
      {
        de: "Sie können Ihren Kauf binnen 14 Tagen widerrufen, ohne Gründe zu nennen. Die Frist beginnt an dem Tag, an dem Sie die letzte Ware Ihrer Bestellung erhalten haben. Das gilt auch, wenn eine von Ihnen benannte Person, die nicht der Zusteller ist, sie angenommen hat. Sie können auch schon vor der Lieferung widerrufen, und wir nehmen keine Ware davon aus.",
        en: "You can withdraw from your purchase within 14 days without giving a reason. The period starts on the day on which you received the last item of your order. The same holds if a person named by you, other than the carrier, took delivery. You can also withdraw before the delivery, and we exclude no goods from this.",
      },
    ),
    section(
      { de: "So widerrufen Sie", en: "How to withdraw" },
      {
        de: "Öffnen Sie in der App unter „Mein Konto“ Ihre Bestellung, wählen Sie „Vertrag widerrufen“ und dann „Widerruf bestätigen“. Sie erhalten dann unverzüglich eine E-Mail zum Aufbewahren. Sie gibt den Inhalt Ihrer Erklärung wieder und nennt Tag und Uhrzeit ihres Eingangs.",
        en: "Open your order in the app under “My account”, choose “Withdraw from contract here” and then “Confirm withdrawal”. You then get an e-mail to keep, without delay. It repeats what you have declared, and gives the day and time at which it reached us.",
      },
      {
        de: "Ebenso genügt jede andere eindeutige Erklärung, etwa per Brief oder E-Mail. Das Formular unten dürfen Sie verwenden, müssen es aber nicht. Die Frist ist gewahrt, wenn Sie die Erklärung vor ihrem Ablauf absenden an:",
        en: "Any other clear statement will do as well, such as a letter or an e-mail. You may use the form below, but don't have to. You are in time if you send your statement before the period ends, to:",
      },
      postalLines(settings),
      contactLines(settings),
    ),
    section(
      { de: "Folgen des Widerrufs", en: "What happens then" },
      {
        de: "Wir zahlen Ihnen alles zurück, was Sie für die Bestellung gezahlt haben, auch die Lieferkosten: unverzüglich, spätestens 14 Tage nach Eingang Ihres Widerrufs. Dafür nutzen wir dasselbe Zahlungsmittel wie Sie, sofern wir nicht ausdrücklich etwas anderes vereinbaren, und berechnen nichts. Wir dürfen mit der Rückzahlung warten, bis die Ware wieder bei uns ist oder Sie die Rücksendung nachgewiesen haben, je nachdem, was früher geschieht.",
        en: "We refund all that you paid for the order, delivery included: without delay, and at the latest 14 days after your withdrawal reached us. We use the means of payment that you used, unless we expressly agree on another, and charge nothing for it. We may hold the refund until the goods are back with us or you have shown that you sent them, whichever comes first.",
      },
      {
        de: "Bitte senden oder übergeben Sie uns die Ware unverzüglich, spätestens 14 Tage nach Ihrem Widerruf. Es genügt, sie vor Ablauf dieser Frist abzusenden. Die Kosten der Rücksendung tragen wir. Außer an unserer Anschrift nehmen wir die Ware hier entgegen:",
        en: "Please send or hand the goods back to us without delay, and at the latest 14 days after your withdrawal. It is enough to send them before that period ends. We bear the cost of returning them. Besides our own address, we take goods back here:",
      },
      `${settings.RETURN_NAME}\n${settings.RETURN_STREET}\n${settings.RETURN_POSTCODE} ${settings.RETURN_CITY}`,
      {
        de: "Für einen Wertverlust kommen Sie nur auf, wenn Sie mit der Ware anders umgegangen sind, als es zur Prüfung ihrer Beschaffenheit, Eigenschaften und Funktionsweise nötig war. Anprobieren dürfen Sie selbstverständlich.",
        en: "You pay for a loss in value only if you handled the goods beyond what was needed to check their nature, characteristics and functioning. You may of course try them on.",
      },
    ),
    withdrawalForm(settings),
    section(
      { de: `Außerdem: ${RETURN_DAYS} Tage Rückgabe`, en: `In addition: ${RETURN_DAYS} days to return` },
      {
        de: `Unabhängig vom Widerrufsrecht nehmen wir Artikel bis ${RETURN_DAYS} Tage nach der Zustellung kostenlos zurück. Ihre gesetzlichen Rechte bleiben davon unberührt.`,
        en: `Apart from the right of withdrawal, we take items back free of charge for ${RETURN_DAYS} days after delivery. Your statutory rights are not affected.`,
      },
    ),
  ],
})
