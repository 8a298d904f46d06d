import { DAYS_UNTIL_ERASURE } from "@zwirn/contract/privacy/routes"
import type { Settings } from "#platform/settings"
import { contactLines, postalLines, section, type Draft } from "./draft"

const whatIsProcessed = [
  section(
    { de: "Wenn Sie stöbern", en: "When you browse" },
    {
      de: "Die App enthält keine Werbenetzwerke und keine Analysedienste. Bei jedem Abruf erhält unser Server Ihre IP-Adresse. Wir nutzen sie, um zu antworten und Missbrauch abzuwehren; darin liegt unser berechtigtes Interesse (Art. 6 Abs. 1 lit. f DSGVO). Manche Produktbilder lädt die App direkt von einem Bildserver, der dabei ebenfalls Ihre IP-Adresse sieht.",
      en: "The app has no advertising networks and no analytics services. With each request our server gets your IP address. We use it to answer and to fend off abuse, which is our legitimate interest (GDPR article 6(1)(f)). The app loads some product pictures straight from a picture server, which then sees your IP address too.",
    },
    {
      de: "Warenkorb und Favoriten speichern wir ohne Anmeldung unter einer zufälligen Kennung Ihrer App, danach in Ihrem Konto (Art. 6 Abs. 1 lit. b DSGVO). Auf Ihrem Gerät liegen Ihre Anmeldung, Einstellungen, letzte Suchen, angesehene Artikel und Inhalte für die Nutzung ohne Netz (§ 25 Abs. 2 TDDDG). Beim Abmelden entfernt die App Ihre persönlichen Daten vom Gerät.",
      en: "We keep your cart and favourites under a random name for your app until you sign in, and then in your account (GDPR article 6(1)(b)). Your device holds your sign-in, settings, recent searches, viewed items and content for use offline (TDDDG §25(2)). Signing out removes your personal data from the device.",
    },
  ),
  section(
    { de: "Kamera, Fotos und Standort", en: "Camera, photos and location" },
    {
      de: "Die App fragt erst, wenn Sie die jeweilige Funktion nutzen. Das Foto eines Etiketts wird auf Ihrem Gerät gelesen; wir erhalten nur die Artikelnummer. Ihr Standort sortiert die Filialen und verlässt Ihr Gerät nicht. Das Foto eines Kassenbons erhalten wir nur, wenn Sie es mitsenden, und speichern es ohne Orts- und Gerätedaten.",
      en: "The app asks only when you use the feature in question. The photo of a label is read on your device; we get only the article number. Your location sorts the stores and never leaves your device. We get the photo of a receipt only if you send it, and store it without data on place and device.",
    },
  ),
  section(
    { de: "Konto, Bestellungen und Zahlung", en: "Account, orders and payment" },
    {
      de: "Für Ihr Konto speichern wir Name, E-Mail-Adresse, Sprache, einen Prüfwert Ihres Passworts und, wenn Sie es angeben, Ihr Geburtsdatum. Für Bestellungen kommen Adressen, Artikel, Zahlungen und Rücksendungen hinzu, bei Lastschrift oder Überweisung auch Kontoinhaber und IBAN. Die IBAN speichern wir verschlüsselt. Ohne diese Angaben können wir keinen Vertrag mit Ihnen schließen und erfüllen (Art. 6 Abs. 1 lit. b DSGVO).",
      en: "For your account we store your name, e-mail address, language, a hash of your password and, if you give it, your date of birth. Orders add addresses, items, payments and returns, and a direct debit or transfer adds the account holder and IBAN. We store the IBAN encrypted. Without these details we can't make and fulfil a contract with you (GDPR article 6(1)(b)).",
    },
    {
      de: "Wir fragen keine Auskunftei und bilden keine Profile. Ob Sie auf Rechnung kaufen können, richtet sich nach Ihren offenen Beträgen bei uns.",
      en: "We ask no credit agency and build no profiles. Whether you can buy on invoice depends on your open amounts with us.",
    },
  ),
  section(
    { de: "Kundenkarte und Kundenservice", en: "Customer card and customer service" },
    {
      de: "Zur Kundenkarte speichern wir Nummer, Geburtsdatum, Stufe, Ersparnis und nachgetragene Kassenbons. Neue Karten und anerkannte Bons geben wir an unser Kassensystem weiter. Ihre Nachrichten an den Kundenservice speichern wir mit unseren Antworten in Ihrem Konto (jeweils Art. 6 Abs. 1 lit. b DSGVO).",
      en: "For the customer card we store its number, your date of birth, tier, savings and the receipts that you add. We pass new cards and approved receipts on to our till system. We keep your messages to customer service in your account, with our answers (each GDPR article 6(1)(b)).",
    },
  ),
  section(
    { de: "Mitteilungen", en: "Notifications" },
    {
      de: "Über Aktionen und Preissenkungen informieren wir Sie nur, wenn Sie das einschalten (Art. 6 Abs. 1 lit. a DSGVO). Wir speichern den Zeitpunkt Ihrer Einwilligung, eine zufällige Kennung Ihres Geräts, Ihre Mitteilungen, auch die zu Bestellungen, und die ausverkauften Größen, auf die Sie warten. Mit demselben Schalter widerrufen Sie die Einwilligung jederzeit für die Zukunft. Die App holt Mitteilungen von unserem eigenen Server; ein Push-Dienstleister ist nicht beteiligt.",
      en: "We tell you about campaigns and price drops only if you turn that on (GDPR article 6(1)(a)). We store the time of your consent, a random name for your device, your notifications, those about orders included, and the sold-out sizes that you are waiting for. The same switch withdraws your consent for the future at any time. The app fetches notifications from our own server; no push provider is involved.",
    },
  ),
  section(
    { de: "Wer Daten erhält", en: "Who receives data" },
    {
      de: "Unser Lager und der Paketdienst erhalten, was sie für Lieferung und Rücksendung brauchen, unsere Bank die Angaben für Lastschriften und Erstattungen. Soweit Dienstleister unsere Server oder den E-Mail-Versand betreiben, handeln sie in unserem Auftrag. Wir verkaufen keine Daten.",
      en: "Our warehouse and the carrier get what they need for deliveries and returns, and our bank the details for direct debits and refunds. Where providers run our servers or send our e-mail, they act on our behalf. We sell no data.",
    },
  ),
  section(
    { de: "Wie lange wir speichern", en: "How long we keep data" },
    {
      de: `Warenkorb und Favoriten ohne Konto löschen wir spätestens ein Jahr nach der letzten Nutzung. Alles andere bleibt, solange Ihr Konto besteht. Wählen Sie „Mein Konto löschen“, löschen wir Ihre Daten nach ${DAYS_UNTIL_ERASURE} Tagen; bis dahin können Sie den Auftrag zurücknehmen. Bestellungen bleiben ohne Namen und Anschrift erhalten, von einem nachgetragenen Kassenbon nur ein Prüfwert seiner Nummer. Rechnungen, Bankdateien und offene Beträge bewahren wir getrennt für die gesetzliche Frist von bis zu zehn Jahren auf (Art. 6 Abs. 1 lit. c DSGVO, § 147 AO, § 257 HGB).`,
      en: `We erase a cart and favourites without an account at the latest a year after their last use. All else stays for as long as your account does. If you choose “Delete my account”, we erase your data after ${DAYS_UNTIL_ERASURE} days; until then you can withdraw the request. Orders remain without name and address, and of a receipt that you added only a hash of its number. We keep invoices, bank files and open amounts apart for the legal term of up to ten years (GDPR article 6(1)(c), AO §147, HGB §257).`,
    },
  ),
  section(
    { de: "Ihre Rechte", en: "Your rights" },
    {
      de: "Sie haben das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung der Verarbeitung und Datenübertragbarkeit. Unter „Mein Konto“ können Sie Ihre Daten selbst ändern, als Datei exportieren und löschen lassen. Sie können sich außerdem bei jeder Datenschutz-Aufsichtsbehörde beschweren.",
      en: "You have the right of access, rectification, erasure, restriction of processing and data portability. Under “My account” you can change your data, export it as a file and have it erased. You can also complain to any data protection authority.",
    },
  ),
  section(
    { de: "Ihr Widerspruchsrecht", en: "Your right to object" },
    {
      de: "Einer Verarbeitung aus berechtigtem Interesse können Sie aus Gründen Ihrer besonderen Situation widersprechen, Direktwerbung jederzeit und ohne Grund (Art. 21 DSGVO).",
      en: "You can object to processing for a legitimate interest on grounds of your particular situation, and to direct marketing at any time without a reason (GDPR article 21).",
    },
  ),
]

/** GDPR article 13. */
export const privacy = (settings: Settings): Draft => ({
  title: { de: "Datenschutzerklärung", en: "Privacy policy" },
  sections: [
    section({ de: "Verantwortlich", en: "Controller" }, postalLines(settings), contactLines(settings)),
    ...(settings.RETAILER_PRIVACY_OFFICER
      ? [
          section(
            { de: "Datenschutzbeauftragte Person", en: "Data protection officer" },
            settings.RETAILER_PRIVACY_OFFICER,
          ),
        ]
      : []),
    ...whatIsProcessed,
  ],
})
