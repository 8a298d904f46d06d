import type { Settings } from "#platform/settings"
import { contactLines, postalLines, section, type Draft } from "./draft"

/** VSBG §36 asks for this with the terms too. */
export const disputeResolution = section(
  { de: "Streitbeilegung", en: "Dispute resolution" },
  {
    de: "An Verfahren vor einer Verbraucherschlichtungsstelle nehmen wir nicht teil und sind dazu auch nicht verpflichtet.",
    en: "We do not take part in proceedings before a consumer arbitration board, and are not obliged to.",
  },
)

/** DDG §5. */
export const imprint = (settings: Settings): Draft => ({
  title: { de: "Impressum", en: "Legal notice" },
  sections: [
    section({ de: "Anbieter", en: "Provider" }, postalLines(settings)),
    section({ de: "Vertreten durch", en: "Represented by" }, settings.RETAILER_MANAGERS),
    section({ de: "Kontakt", en: "Contact" }, contactLines(settings)),
    section({ de: "Handelsregister", en: "Commercial register" }, settings.RETAILER_REGISTER),
    section({ de: "Umsatzsteuer-ID", en: "VAT ID" }, settings.RETAILER_VAT_ID),
    section(
      { de: "Unsere Filialen", en: "Our stores" },
      {
        de: "Diese App gilt nur für unseren Onlineshop und unsere eigenen Filialen, nicht für Unternehmen mit ähnlichem Namen.",
        en: "This app serves only our online shop and our own stores, not companies with a similar name.",
      },
    ),
    disputeResolution,
  ],
})
