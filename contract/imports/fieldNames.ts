import type { Text } from "../language"

const stockFields = {
  gtin: { de: "EAN", en: "EAN" },
  sku: { de: "Artikelnummer", en: "SKU" },
  quantity: { de: "Bestand", en: "Quantity" },
  availability: { de: "Verfügbarkeit", en: "Availability" },
}

const optionName = (number: number) => ({ de: `Option ${number}: Name`, en: `Option ${number}: name` })
const optionValue = (number: number) => ({ de: `Option ${number}: Wert`, en: `Option ${number}: value` })

/** The fields that a column can stand for in each kind of file, in the order in which the console offers them. */
export const fieldNames = {
  catalogue: {
    title: { de: "Produktname", en: "Product name" },
    price: { de: "Preis", en: "Price" },
    ...stockFields,
    item_group_id: { de: "Modellnummer", en: "Style number" },
    brand: { de: "Marke", en: "Brand" },
    colour: { de: "Farbe", en: "Colour" },
    size: { de: "Größe", en: "Size" },
    variant: { de: "Farbe und Größe", en: "Colour and size" },
    sale_price: { de: "Sale-Preis", en: "Sale price" },
    sale_price_effective_date: { de: "Aktionszeitraum", en: "Sale period" },
    compare_at_price: { de: "Streichpreis", en: "Compare-at price" },
    member_price: { de: "Kartenpreis", en: "Card price" },
    currency: { de: "Währung", en: "Currency" },
    gender: { de: "Abteilung", en: "Department" },
    age_group: { de: "Altersgruppe", en: "Age group" },
    product_type: { de: "Kategorie", en: "Category" },
    subcategory: { de: "Unterkategorie", en: "Subcategory" },
    google_product_category: { de: "Google-Kategorie", en: "Google category" },
    tags: { de: "Schlagwörter", en: "Tags" },
    description: { de: "Beschreibung", en: "Description" },
    title_en: { de: "Produktname (Englisch)", en: "Product name (English)" },
    description_en: { de: "Beschreibung (Englisch)", en: "Description (English)" },
    image_link: { de: "Hauptbild", en: "Main picture" },
    additional_image_link: { de: "Weitere Bilder", en: "Further pictures" },
    image_src: { de: "Bild für alle Farben", en: "Picture for all colours" },
    material: { de: "Material", en: "Material" },
    fit: { de: "Passform", en: "Fit" },
    size_type: { de: "Größentyp", en: "Size type" },
    maker_contact: { de: "Herstellerangaben", en: "Maker's contact" },
    exclusive: { de: "Exklusivmarke", en: "Exclusive brand" },
    active: { de: "Im Verkauf", en: "On sale" },
    option1_name: optionName(1),
    option1_value: optionValue(1),
    option2_name: optionName(2),
    option2_value: optionValue(2),
    option3_name: optionName(3),
    option3_value: optionValue(3),
  },
  stock: { store_code: { de: "Filiale", en: "Store" }, ...stockFields },
  stores: {
    store_code: { de: "Filialkürzel", en: "Store code" },
    name: { de: "Name", en: "Name" },
    street: { de: "Straße", en: "Street" },
    postcode: { de: "Postleitzahl", en: "Postcode" },
    city: { de: "Ort", en: "City" },
    lat: { de: "Breitengrad", en: "Latitude" },
    lng: { de: "Längengrad", en: "Longitude" },
    opening_hours: { de: "Öffnungszeiten", en: "Opening hours" },
  },
  cards: {
    card_number: { de: "Kartennummer", en: "Card number" },
    birth_date: { de: "Geburtsdatum", en: "Date of birth" },
    tier: { de: "Stufe", en: "Tier" },
    status: { de: "Status", en: "Status" },
    blocked: { de: "Gesperrt (ja/nein)", en: "Blocked (yes/no)" },
    active: { de: "Aktiv (ja/nein)", en: "Active (yes/no)" },
  },
} satisfies Record<string, Record<string, Text>>

export type ImportKind = keyof typeof fieldNames
export type FieldOf<Kind extends ImportKind> = keyof (typeof fieldNames)[Kind]
