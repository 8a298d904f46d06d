import { quoted, type Cause } from "#modules/feeds/causes"
import { Refusal } from "#platform/http/refusal"

export const unknownStore = (cell: string): Cause => ({
  code: "unknown_store",
  de: `Die Filiale ${quoted(cell)} ist unbekannt.`,
  en: `The store ${quoted(cell)} is unknown.`,
})

export const unknownVariant = (cell: string): Cause => ({
  code: "unknown_variant",
  de: `Der Artikel ${quoted(cell)} ist im Katalog unbekannt.`,
  en: `The variant ${quoted(cell)} is unknown to the catalogue.`,
})

export const ambiguousSku = (cell: string): Cause => ({
  code: "ambiguous_sku",
  de: `Mehrere Artikel haben die Nummer ${quoted(cell)}. Bitte nennen Sie die EAN.`,
  en: `Several variants have the SKU ${quoted(cell)}. Give the EAN.`,
})

export const notAnAvailability = (cell: string): Cause => ({
  code: "not_an_availability",
  de: `${quoted(cell)} ist keine Verfügbarkeit wie "auf Lager" oder "ausverkauft".`,
  en: `${quoted(cell)} is not an availability such as "in stock" or "out of stock".`,
})

export const notHours = (cell: string): Cause => ({
  code: "not_hours",
  de: `${quoted(cell)} sind keine Öffnungszeiten wie "Mo-Fr 10:00-19:00; Sa 10:00-18:00".`,
  en: `${quoted(cell)} are not opening hours such as "Mo-Fr 10:00-19:00; Sa 10:00-18:00".`,
})

export const notACoordinate = (cell: string): Cause => ({
  code: "not_a_coordinate",
  de: `${quoted(cell)} ist keine Koordinate in Grad wie 52,5200.`,
  en: `${quoted(cell)} is not a coordinate in degrees, such as 52.5200.`,
})

export const notAPostcode = (cell: string): Cause => ({
  code: "not_a_postcode",
  de: `${quoted(cell)} ist keine fünfstellige Postleitzahl.`,
  en: `${quoted(cell)} is not a postcode of five digits.`,
})

export const perhapsStoreColumn = (header: string) =>
  new Refusal(422, "perhaps_store_column", {
    de: `Nennt die Spalte "${header}" Filialen? Bitte ordnen Sie sie von Hand dem Feld Filiale (store_code) zu, oder keinem Feld, wenn die Datei den Bestand des Lagers zählt.`,
    en: `Does the column "${header}" name stores? Map it by hand to the store (store_code), or to nothing if the file is the warehouse's count.`,
  })

export const notTheWarehouses = (header: string) =>
  new Refusal(422, "names_stores", {
    de: `Die Spalte "${header}" nennt Filialen, aber hier wird nur das Lager gezählt. Nennt sie etwas anderes, übergehen Sie sie mit map=${header}=.`,
    en: `The column "${header}" names stores, but only the warehouse is counted here. If it names something else, pass it over with map=${header}=.`,
  })

export const anotherStore = (cell: string): Cause => ({
  code: "another_store",
  de: `Die Datei wurde für eine andere Filiale als ${quoted(cell)} gesendet.`,
  en: `The file was sent for another store than ${quoted(cell)}.`,
})
