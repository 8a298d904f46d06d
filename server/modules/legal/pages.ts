import type { Language } from "@zwirn/contract/language"
import type { LegalPageName } from "@zwirn/contract/legal/routes"
import type { Settings } from "#platform/settings"
import { accessibility } from "./accessibility"
import { inLanguage } from "./draft"
import { imprint } from "./imprint"
import { privacy } from "./privacy"
import { terms } from "./terms"
import { withdrawal } from "./withdrawal"

const drafts = { imprint, privacy, terms, withdrawal, accessibility }

export const legalPage = (name: LegalPageName, settings: Settings, language: Language) =>
  inLanguage(drafts[name](settings), language)

/** The files that go with an order's confirmation, since BGB §312f wants these texts in a form that lasts. */
export const contractFiles = (settings: Settings, language: Language) =>
  (["terms", "withdrawal"] as const).map((name) => {
    const { title, sections } = legalPage(name, settings, language)
    const text = [title, ...sections.flatMap(({ heading, paragraphs }) => [`\n${heading}`, ...paragraphs])].join("\n\n")
    // The byte order mark tells editors that it is UTF-8.
    return { name: `${title}.txt`, bytes: Buffer.from(`\uFEFF${text}\n`) }
  })
