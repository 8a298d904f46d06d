import { z } from "zod"
import type { Text } from "../language"
import { defineRoute } from "../route"

export const legalPageNames = ["imprint", "privacy", "terms", "withdrawal", "accessibility"] as const
export const legalPageName = z.enum(legalPageNames)
export type LegalPageName = z.infer<typeof legalPageName>

/** What links to the pages say. */
export const legalPageLabels: Record<LegalPageName, Text> = {
  imprint: { de: "Impressum", en: "Legal notice" },
  privacy: { de: "Datenschutz", en: "Privacy" },
  terms: { de: "AGB", en: "Terms" },
  withdrawal: { de: "Widerrufsrecht", en: "Right of withdrawal" },
  accessibility: { de: "Barrierefreiheit", en: "Accessibility" },
}

const legalPage = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
})
export type LegalPage = z.infer<typeof legalPage>

export const legalRoutes = {
  page: defineRoute({
    method: "GET",
    path: "/legal/:page",
    access: "public",
    input: z.object({ page: legalPageName }),
    output: legalPage,
  }),
}
