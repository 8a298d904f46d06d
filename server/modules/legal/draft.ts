import type { Language, Text } from "@zwirn/contract/language"
import type { LegalPage } from "@zwirn/contract/legal/routes"
import type { Settings } from "#platform/settings"

/** A plain string reads the same in both languages. */
type Paragraph = Text | string

/** A legal page in both languages. */
export interface Draft {
  title: Text
  sections: { heading: Text; paragraphs: Paragraph[] }[]
}

export const section = (heading: Text, ...paragraphs: Paragraph[]) => ({ heading, paragraphs })

export const inLanguage = ({ title, sections }: Draft, language: Language): LegalPage => ({
  title: title[language],
  sections: sections.map(({ heading, paragraphs }) => ({
    heading: heading[language],
    paragraphs: paragraphs.map((paragraph) => (typeof paragraph === "string" ? paragraph : paragraph[language])),
  })),
})

export const postalLines = (settings: Settings) =>
  `${settings.RETAILER_NAME}\n${settings.RETAILER_STREET}\n${settings.RETAILER_POSTCODE} ${settings.RETAILER_CITY}`

export const contactLines = ({ RETAILER_PHONE, RETAILER_EMAIL }: Settings): Text => ({
  de: `Telefon: ${RETAILER_PHONE}\nE-Mail: ${RETAILER_EMAIL}`,
  en: `Phone: ${RETAILER_PHONE}\nE-mail: ${RETAILER_EMAIL}`,
})
