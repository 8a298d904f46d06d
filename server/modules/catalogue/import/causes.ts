import { quoted, type Cause } from "#modules/feeds/causes"

export const repeatsGtin = (row: string): Cause => ({
  code: "repeated_gtin",
  de: `Die EAN ist ein Duplikat der EAN in Zeile ${row}. Die erste zählt.`,
  en: `The row repeats the GTIN of row ${row}. Of duplicates, the first counts.`,
})

export const zeroPrice: Cause = {
  code: "zero_price",
  de: "Der Preis ist 0.",
  en: "The price is 0.",
}

export const newWithoutPrice: Cause = {
  code: "new_without_price",
  de: "Der Shop kennt diesen Artikel nicht, und für einen neuen fehlt der Preis.",
  en: "This variant is unknown to the shop, and the price for a new one is missing.",
}

export const newWithoutTitle: Cause = {
  code: "new_without_title",
  de: "Der Shop kennt dieses Produkt nicht, und für ein neues fehlt der Name.",
  en: "This product is unknown to the shop, and the title for a new one is missing.",
}

export const notAPeriod = (cell: string): Cause => ({
  code: "not_a_period",
  de: `${quoted(cell)} ist kein Zeitraum wie 2027-03-01T00:00+01:00/2027-03-14T23:59+01:00.`,
  en: `${quoted(cell)} is not a period such as 2027-03-01T00:00+01:00/2027-03-14T23:59+01:00.`,
})

export const sizeIsDate = (cell: string): Cause => ({
  code: "size_is_date",
  de: `Eine Tabellenkalkulation hat aus der Größe das Datum ${quoted(cell)} gemacht. Bitte formatieren Sie die Spalte als Text.`,
  en: `A spreadsheet turned the size into the date ${quoted(cell)}. Format the column as text.`,
})

// The rest are warnings.

export const saleNotRunning: Cause = {
  code: "sale_not_running",
  de: "Der Angebotspreis gilt heute nicht und wurde übergangen.",
  en: "The sale price is not in effect today, and was passed over.",
}

export const notAGtin = (cell: string): Cause => ({
  code: "not_a_gtin",
  de: `${quoted(cell)} ist keine EAN mit 12 bis 14 Ziffern.`,
  en: `${quoted(cell)} is not a GTIN of 12 to 14 digits.`,
})

export const sameOptions = (row: string): Cause => ({
  code: "same_options",
  de: `Produkt, Farbe und Größe sind dieselben wie in Zeile ${row}; Kunden können die beiden nicht unterscheiden.`,
  en: `Product, colour and size are those of row ${row}, so shoppers can't tell the two apart.`,
})

export const noDepartment: Cause = {
  code: "no_department",
  de: "Das Produkt nennt keine Abteilung und bleibt inaktiv. Sie können für den Import eine wählen.",
  en: "The product names no department, and stays inactive. You can choose one for the import.",
}

export const noBrand = (standIn: string): Cause => ({
  code: "no_brand",
  de: `Das Produkt nennt keine Marke und steht unter "${standIn}".`,
  en: `The product names no brand, and is listed under "${standIn}".`,
})

export const noQuantity: Cause = {
  code: "no_quantity",
  de: "Die Zeile nennt keine Menge. Bis ein Bestand gemeldet wird, gilt 1 Stück, wenn sie „auf Lager“ sagt, sonst 0.",
  en: 'The row gives no quantity. Until a stock feed does, it has 1 piece if it says "in stock", and otherwise none.',
}

export const insecureLink: Cause = {
  code: "insecure_link",
  de: "Telefone laden keine Bilder über http. Der Link wurde auf https umgestellt.",
  en: "Phones load no pictures over http. The link was changed to https.",
}

export const missingPicture = (name: string): Cause => ({
  code: "missing_picture",
  de: `Das Bild ${quoted(name)} liegt nicht im Ordner der Datei.`,
  en: `The picture ${quoted(name)} is not in the file's folder.`,
})

export const pictureNotUploaded = (name: string): Cause => ({
  code: "picture_not_uploaded",
  de: `Das Bild ${quoted(name)} ist kein Link. Bitte nennen Sie einen https-Link oder laden Sie es beim Produkt hoch.`,
  en: `The picture ${quoted(name)} is not a link. Give an https link, or upload it to the product.`,
})
