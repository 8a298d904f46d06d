import { z } from "zod"
import { saying } from "../fieldMessages"

const PAIR = /^(.+)=(.*)$/

export const mappingHint = {
  de: 'Bitte schreiben Sie "Spalte=feld", oder "Spalte=", um eine Spalte zu übergehen.',
  en: 'Write it as "Column=field", or as "Column=" to pass a column over.',
}

/** `Column=field`, as a command line or a query has it. */
export const columnMapping = z
  .string()
  .refine((pair) => PAIR.test(pair), saying(mappingHint))
  .transform((pair) => {
    const [, header = "", field = ""] = PAIR.exec(pair) ?? []
    return [header, field.trim()] as const
  })
