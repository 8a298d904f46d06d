import { defineTexts } from "@/lib/i18n/defineTexts"

const fieldNames = {
  name: { de: "Name", en: "Name" },
  nameEn: { de: "Name auf Englisch", en: "Name in English" },
  brand: { de: "Marke", en: "Brand" },
  departments: { de: "Abteilungen", en: "Departments" },
  category: { de: "Kategorie", en: "Category" },
  fit: { de: "Passform", en: "Fit" },
  material: { de: "Material", en: "Material" },
  makerContact: { de: "Herstellerangaben", en: "Maker's contact" },
  description: { de: "Beschreibung", en: "Description" },
  descriptionEn: { de: "Beschreibung auf Englisch", en: "Description in English" },
  withdrawn: { de: "Ausgelistet", en: "Withdrawn" },
  colour: { de: "Name der Farbe", en: "Name of the colour" },
  images: { de: "Bilder", en: "Pictures" },
  size: { de: "Größe", en: "Size" },
  ean: { de: "EAN", en: "EAN" },
  sku: { de: "Artikelnummer", en: "SKU" },
  price: { de: "Preis", en: "Price" },
  salePrice: { de: "Sale-Preis", en: "Sale price" },
  memberPrice: { de: "Kartenpreis", en: "Card price" },
  stock: { de: "Bestand", en: "Stock" },
  exclusive: { de: "Nur bei uns", en: "Only at Zwirn" },
  family: { de: "Farbfamilie", en: "Colour family" },

  title: { de: "Titel", en: "Title" },
  titleEn: { de: "Titel auf Englisch", en: "Title in English" },
  image: { de: "Bild", en: "Picture" },
  filter: { de: "Auswahl der Artikel", en: "Choice of items" },
  startsAt: { de: "Beginn", en: "Start" },
  endsAt: { de: "Ende", en: "End" },
  membersOnly: { de: "Nur mit Kundenkarte", en: "Card holders only" },
  cancelled: { de: "Abgesagt", en: "Called off" },
  publishedAt: { de: "Sichtbar ab", en: "Shown from" },
  department: { de: "Abteilung", en: "Department" },
  pieces: { de: "Teile", en: "Pieces" },

  percent: { de: "Rabatt in %", en: "Discount in %" },
  amount: { de: "Rabatt in €", en: "Discount in €" },
  minSubtotal: { de: "Mindestwert in €", en: "Minimum spend in €" },
  active: { de: "Einlösbar", en: "Can be redeemed" },
  maxUses: { de: "Limit insgesamt", en: "Total limit" },
  maxUsesPerCustomer: { de: "Limit je Konto", en: "Limit per account" },

  code: { de: "Filialkürzel", en: "Store code" },
  street: { de: "Straße und Hausnummer", en: "Street and number" },
  postcode: { de: "Postleitzahl", en: "Postcode" },
  city: { de: "Stadt", en: "City" },
  lat: { de: "Breitengrad", en: "Latitude" },
  lng: { de: "Längengrad", en: "Longitude" },
  openingHours: { de: "Öffnungszeiten", en: "Opening hours" },
  closed: { de: "Dauerhaft geschlossen", en: "Closed for good" },
}

export const isFieldName = (name: string): name is keyof typeof fieldNames => name in fieldNames

/** What the editors and the audit trail call a record's fields. */
export const useFieldNames = defineTexts("fieldNames", fieldNames)
