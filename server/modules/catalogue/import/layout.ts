import type { FieldOf } from "@zwirn/contract/imports/fieldNames"
import type { Layout } from "#modules/feeds/columns"
import type { Row } from "#modules/feeds/row"
import type { Feed } from "#modules/feeds/runImport"

/** What a catalogue and a stock feed have in common. */
export const stockFields = {
  gtin: `ean, ean13, gtin13, variant barcode, barcode, ean code, ean nummer, ean nr, gtin ean, ean gtin, ean barcode,
    ean upc, strichcode, upc, gtin upc ean or isbn`,
  sku: `variant sku, variant id, variantennummer, artikelnummer, artikelnr, art nr, article number, article no,
    item number, item no, id, item id, itemid, offer id, product number, produktnummer, product code, item code,
    bestellnummer, ordernumber, reference, product id, artikel id, produkt id`,
  quantity: `variant inventory qty, inventory quantity, bestand, lagerbestand, filialbestand, onlinebestand, menge, qty,
    stock, stock quantity, stock level, online stock, on hand, on hand current, quantity on hand, inventory, anzahl,
    stückzahl, stück, istbestand, lagermenge, verfügbare menge, available quantity, sell on google quantity,
    quantity to sell on facebook`,
  availability: "verfügbarkeit, stock status, lagerstatus, lieferstatus, in stock, is in stock, auf lager, lieferbar",
}

const fields: Record<CatalogueField, string> = {
  ...stockFields,
  item_group_id: `handle, url handle, product handle, hauptartikelnr, hauptartikelnummer, hauptartikel, vaterartikel,
    vaterartikelnummer, vaterartikelnr, parent sku, parent id, parent, group id, mainnumber, modellnummer, modellnr,
    model number, style number, style no, style id, style code`,
  title: `titel, artikelname, produktname, product name, product title, item name, article name, name, bezeichnung,
    artikelbezeichnung, produktbezeichnung, produkttitel, title de, titel de, name de, produkt, product, artikel, item`,
  title_en: "titel en, name en, artikelname en, english title, titel englisch",
  description: `body, beschreibung, artikelbeschreibung, produktbeschreibung, product description, long description,
    langtext, description de, beschreibung de, short description, kurzbeschreibung`,
  description_en: "beschreibung en, english description, beschreibung englisch",
  brand: "marke, brand name, markenname, brands, vendor, hersteller, manufacturer, label, designer",
  exclusive: "exklusiv, exklusivmarke",
  maker_contact: "herstellerkontakt, herstelleradresse, herstellerangaben, manufacturer contact, manufacturer address",
  gender: "geschlecht, department, abteilung, zielgruppe, target gender, sex",
  age_group: "altersgruppe",
  tags: "schlagworte, schlagwörter",
  product_type: `kategorie, category, categories, kategorien, kategoriepfad, category path, produktart, produkttyp,
    warengruppe, artikelgruppe, hauptkategorie, custom product type, type, typ`,
  subcategory: "unterkategorie",
  google_product_category: "product category, produktkategorie, google produktkategorie, standardized product type",
  material: "materialzusammensetzung, zusammensetzung, obermaterial, composition, fabric, stoff",
  fit: "passform, schnitt",
  size_type: "größentyp",
  active: "aktiv, status, published, published on online store, veröffentlicht",
  colour: "color, farbe, farbname, farbbezeichnung, colour name, color name",
  size: "größe, gr, konfektionsgröße, schuhgröße, größenbezeichnung, size name",
  variant: "variante, variant title, variant name, variantenname, variation, ausführung",
  option1_name: "attribute 1 name, variationsname 1",
  option1_value: "option1, attribute 1 values, variationswertname 1",
  option2_name: "attribute 2 name, variationsname 2",
  option2_value: "option2, attribute 2 values, variationswertname 2",
  option3_name: "attribute 3 name, variationsname 3",
  option3_value: "option3, attribute 3 values, variationswertname 3",
  price: `variant price, price, preis, regular price, verkaufspreis, vk, vk preis, bruttopreis, normalpreis,
    regulärer preis, selling price, retail price, unit price, einzelpreis, ladenpreis, endpreis`,
  sale_price: `angebotspreis, aktionspreis, sonderpreis, sonderangebotspreis, sale preis, reduzierter preis,
    special price, reduced price, discounted price, discount price`,
  sale_price_effective_date: "sonderangebotszeitraum",
  compare_at_price: "variant compare at price, streichpreis, vergleichspreis, alter preis, old price, original price",
  member_price: "mitgliederpreis, mitgliedspreis, kartenpreis, kundenkartenpreis, clubpreis",
  currency: "währung, currency code, price currency",
  image_link: `variant image, variant image url, bildlink, bild, bildname, bild url, bilddatei, hauptbild, produktbild,
    artikelbild, foto, image, image url, main image, base image, picture, photo, bilder, images, image urls`,
  additional_image_link: "additional image links, additional images, zusätzlicher bildlink, weitere bilder, zusatzbild",
  /** Pictures of the product as a whole, whichever row they stand in. */
  image_src: "product image url",
}

export type CatalogueField = FieldOf<"catalogue">
export type CatalogueRow = Row<CatalogueField>
export type CatalogueFeed = Feed<CatalogueField>

export const catalogueLayout: Layout<CatalogueField> = {
  fields,
  lists: ["gender", "age_group", "product_type", "active", "image_link", "additional_image_link"],
  needs: [["title", "gtin", "sku", "item_group_id"]],
}
