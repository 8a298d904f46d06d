import { z } from "zod"

export const languages = ["de", "en"] as const
export const language = z.enum(languages)
export type Language = z.infer<typeof language>

/** One text in every language of the shop. */
export type Text = Record<Language, string>

export const locales: Record<Language, string> = { de: "de-DE", en: "en-GB" }
