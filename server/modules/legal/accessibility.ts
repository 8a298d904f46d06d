import type { Settings } from "#platform/settings"
import { contactLines, section, type Draft } from "./draft"

/** BFSG §14 and its annex 3. */
export const accessibility = (settings: Settings): Draft => ({
  title: { de: "Barrierefreiheit", en: "Accessibility" },
  sections: [
    section(
      { de: "Unser Angebot", en: "Our service" },
      {
        de: `Mit dieser App der ${settings.RETAILER_NAME} suchen und bestellen Sie Mode, prüfen den Bestand der Filialen und nutzen Ihre Kundenkarte. Sie wählen einen Artikel und eine Größe, legen ihn in den Warenkorb und bestellen an der Kasse. Bestellungen und Rücksendungen finden Sie unter „Mein Konto“.`,
        en: `With this app from ${settings.RETAILER_NAME} you find and order fashion, check the stores' stock and use your customer card. You choose an item and a size, put it in the cart and order at the checkout. Orders and returns are under “My account”.`,
      },
    ),
    section(
      { de: "Was wir dafür tun", en: "What we do for it" },
      {
        de: "Wir richten uns nach dem Barrierefreiheitsstärkungsgesetz und den WCAG 2.2, Stufe AA. Bedienelemente sind für Screenreader beschriftet, und Fehler stehen als Text neben dem Feld. Die App folgt der Schriftgröße und der Einstellung „Bewegung reduzieren“ Ihres Geräts. Nichts wird allein durch Farbe mitgeteilt. Statt ein Etikett zu fotografieren, können Sie seine Nummer eintippen, und statt anzurufen, können Sie uns schreiben.",
        en: "We follow the German Accessibility Strengthening Act (BFSG) and WCAG 2.2, level AA. Controls are labelled for screen readers, and errors stand as text beside their field. The app follows your device's text size and its “reduce motion” setting. Nothing is told by colour alone. You can type a label's number instead of photographing it, and write to us instead of calling.",
      },
    ),
    section(
      { de: "Bekannte Einschränkungen", en: "Known limits" },
      {
        de: "Produktbilder haben keine eigene Bildbeschreibung; Name, Farbe und Material stehen als Text daneben. Rechnungen und Rücksendeetiketten sind PDF-Dateien ohne Struktur für Screenreader; ihre Beträge und Nummern stehen auch in der App. Inhalte in Leichter Sprache oder Gebärdensprache gibt es nicht.",
        en: "Product pictures have no description of their own; name, colour and material stand beside them as text. Invoices and return labels are PDF files without structure for screen readers; their amounts and numbers are in the app too. There is no content in easy language or sign language.",
      },
    ),
    section(
      { de: "Eine Barriere melden", en: "Report a barrier" },
      {
        de: "Sie kommen an einer Stelle nicht weiter? Sagen Sie es uns unter „Hilfe & Kontakt“ oder direkt:",
        en: "Are you stuck somewhere? Tell us under “Help & contact”, or directly:",
      },
      contactLines(settings),
    ),
    section(
      { de: "Zuständige Behörde", en: "Competent authority" },
      "Marktüberwachungsstelle der Länder für die Barrierefreiheit von Produkten und Dienstleistungen (MLBF), Magdeburg",
    ),
  ],
})
