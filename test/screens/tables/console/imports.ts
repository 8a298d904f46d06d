import { importRoutes } from "@zwirn/contract/imports/routes"
import { chooseFile } from "../../../browser/support/staff"
import { button, text } from "../../../browser/support/steps"
import { entriesOf, listOf, pressing } from "./entries"

const routes = importRoutes.merchandiser
const path = "/console/imports/new"

async function catalogue({ shop }) {
  const { ean } = await shop.db.one("SELECT ean FROM variants ORDER BY ean DESC LIMIT 1")
  return `EAN;Artikelnummer;Artikelname;Marke;Farbe;Größe;Preis;Bestand;Notiz
${ean};;Leinenhemd;Webstuhl;Weiß;M;${(100 + Math.random() * 50).toFixed(0)},95 €;3;
;00710;Leinenkleid Quirinella;Webstuhl;Blau;S;79,95 €;-4;
;00711;Leinenkleid Quirinella;Webstuhl;Blau;M;auf Anfrage;2;
4,00638E+12;00712;Leinenkleid Quirinella;Webstuhl;Blau;L;79,95 €;2;`
}

/** Steps that upload a file, wait for its dry run and then press buttons. */
const uploading =
  (fileFor, ...names) =>
  async (visit) => {
    const { page, say, state } = visit
    await chooseFile(page, say("Datei wählen", "Choose a file"), "Sommer 2027.csv", await fileFor(visit))
    if (state !== "full") return
    await button(page, say(/^(Verwerfen|Andere Datei wählen)$/, /^(Discard|Choose another file)$/)).waitFor()
    await pressing(...names)(visit)
  }

const withoutPrice = () => "Artikelname;Marke;Farbe;Größe;Kostet\nLeinenkleid Quirinella;Webstuhl;Blau;S;79,95 €"
const cards = () => "Kartennummer;Geburtsdatum;Stufe;Status\n2900000000018;17.05.1991;premium;gesperrt"

export const importScreens = entriesOf("imports", "merchandiser", [
  { name: "new", path },
  { name: "dry-run", path, steps: uploading(catalogue), calls: [routes.sendPart] },
  { name: "missing-column", path, steps: uploading(withoutPrice) },
  { name: "column", path, steps: uploading(withoutPrice, [/^Kostet/, /^Kostet/]), screenfuls: 1 },
  { name: "unreadable", path, steps: uploading(() => Buffer.from("Größe;Preis\n1;2", "latin1")) },
  { name: "cards", as: "agent", path, steps: uploading(cards) },
  {
    name: "applied",
    path,
    async steps(visit) {
      await uploading(catalogue, ["Übernehmen", "Apply"])(visit)
      await text(visit.page, visit.say("wurde übernommen", "has been applied")).waitFor()
    },
  },
  listOf("imports", routes.list),
])
