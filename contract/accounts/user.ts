import { z } from "zod"
import { saying } from "../fieldMessages"
import { id, instant, line } from "../fields"
import { language } from "../language"
import { berlinToday, calendarDay } from "../typedDate"

const roles = ["customer", "agent", "merchandiser"] as const
export type Role = (typeof roles)[number]

export const MIN_PASSWORD_LENGTH = 8
export const CODE_MINUTES = 15

// A German domain may have umlauts, which the mailer encodes.
const isMailAddress = (address: string) =>
  z.regexes.html5Email.test(address.replace(/[äöüß](?!.*@)/g, "x")) && /\.[a-z][a-z\d-]+$/.test(address)

export const email = z
  .string()
  .trim()
  .normalize()
  .toLowerCase()
  .max(254, { abort: true })
  .refine(
    isMailAddress,
    saying({ de: "Bitte geben Sie eine gültige E-Mail-Adresse ein.", en: "Please enter a valid e-mail address." }),
  )

export const password = z.string().min(1).max(200)
export const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(200)
export const personName = line(60)

export const birthDate = calendarDay.refine(
  (day) => day <= berlinToday(),
  saying({ de: "Dieses Datum liegt in der Zukunft.", en: "This date is in the future." }),
)

export const mailedCode = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .refine((code) => /^\d{6}$/.test(code), saying({ de: "Der Code hat sechs Ziffern.", en: "The code has six digits." }))

export const user = z.object({
  id,
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  birthDate: calendarDay.nullable(),
  language,
  role: z.enum(roles),
  /** While it is set, the person can do nothing but withdraw the request. */
  deletionRequestedAt: instant.nullable(),
})
export type User = z.infer<typeof user>

export const session = z.object({ token: z.string(), user })
export type Session = z.infer<typeof session>
