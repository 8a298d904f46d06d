import { defineTexts } from "@/lib/i18n/defineTexts"

export const useAddressTexts = defineTexts("addresses", {
  title: { de: "Adressen", en: "Addresses" },
  none: { de: "Noch keine Adresse", en: "No address yet" },
  noneHint: {
    de: "Mit einer gespeicherten Adresse geht es an der Kasse schneller.",
    en: "A saved address makes checkout quicker.",
  },
  add: { de: "Adresse hinzufügen", en: "Add an address" },
  new: { de: "Neue Adresse", en: "New address" },
  edit: { de: "Adresse bearbeiten", en: "Edit address" },
  default: { de: "Standard", en: "Default" },
  makeDefault: { de: "Als Standardadresse verwenden", en: "Use as my default address" },
  name: { de: "Vor- und Nachname", en: "Full name" },
  street: { de: "Straße und Hausnummer", en: "Street and number" },
  postcode: { de: "PLZ", en: "Postcode" },
  city: { de: "Ort", en: "City" },
  germanyOnly: { de: "Wir liefern innerhalb Deutschlands.", en: "We deliver within Germany." },
  saved: { de: "Die Adresse ist gespeichert.", en: "The address is saved." },
  delete: { de: "Adresse löschen", en: "Delete address" },
  deleteTitle: { de: "Adresse löschen?", en: "Delete this address?" },
  deleteHint: {
    de: "Bisherige Bestellungen bleiben davon unberührt.",
    en: "Orders that you have placed are not affected.",
  },
})
