import { z } from "zod"
import { saying } from "./fieldMessages"
import { parseMoney } from "./money"

/** A form's field for a whole number. Thousands may be set apart: `1.200`. */
export const typedCount = z
  .string()
  .trim()
  .refine(
    (text) => /^(\d{1,10}|\d{1,3}([., ]\d{3}){1,3})$/.test(text),
    saying({ de: "Bitte geben Sie eine ganze Zahl ein.", en: "Please enter a whole number." }),
  )
  .transform((text) => Number(text.replace(/\D/g, "")))

export const typedDegrees = z
  .string()
  .trim()
  .refine(
    (text) => /^-?\d+([.,]\d+)?°?$/.test(text),
    saying({ de: "Bitte geben Sie Grad wie 53,5511 ein.", en: "Please enter degrees, such as 53.5511." }),
  )
  .transform((text) => parseFloat(text.replace(",", ".")))

/** Lets a typed field stay empty, which gives null. */
export const orNone = <Value>(typed: z.ZodType<Value, string>) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typed.nullable())

/** A form's field that takes euros as they are typed, and gives cents. */
export const typedAmount = z
  .string()
  .refine(
    (text) => !parseMoney(text).fault,
    saying({ de: "Bitte geben Sie einen Eurobetrag wie 49,90 ein.", en: "Please enter euros, such as 49.90." }),
  )
  .transform((text) => parseMoney(text).cents ?? 0)
