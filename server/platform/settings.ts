import { email } from "@zwirn/contract/accounts/user"
import { parseMoney } from "@zwirn/contract/money"
import { iban } from "@zwirn/contract/payments/iban"
import { validateCreditorID } from "sepa"
import { z } from "zod"
import { SetupError } from "./setupError"

type Environment = Record<string, string | undefined>

const text = z.string().trim().min(1)
const wholeNumber = (min: number, max: number) => z.coerce.number<string>().int().min(min).max(max)
const euros = z
  .string()
  .transform((amount) => parseMoney(amount).cents)
  .pipe(z.int())
const listOf = (entry: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entry))

const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)
const proxy = z.union([z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
const dayRange = z
  .string()
  .transform((range) => range.split("-").map(Number))
  .pipe(z.tuple([z.int().min(1), z.int().max(60)]))
  .refine(([min, max]) => min < max)
  .transform(([min, max]) => ({ min, max }))

const parcelRange = z
  .string()
  .transform((range) => range.replace(/\s/g, "").split("-"))
  .pipe(z.tuple([z.string().regex(/^\d{10,29}$/), z.string().regex(/^\d+$/)]))
  .refine(([first, last]) => first.length === last.length && first <= last)
  .transform(([first, last]) => ({ first, last }))
const compact = z.string().overwrite((code) => code.replace(/\s/g, "").toUpperCase())

// Each description completes the sentence "Set it to …".
const partnerToken = z
  .string()
  .regex(/^\S{32,}$/)
  .optional()
  .describe("32 or more random characters without spaces")

const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//)

const databaseSettings = z.object({
  DATABASE_URL: databaseUrl.describe("PostgreSQL's address, such as postgres://user:password@host:5432/zwirn"),
})

const serverSettings = databaseSettings.extend({
  DATABASE_POOL_SIZE: wholeNumber(2, 500).prefault("10").describe("a number of connections from 2 to 500"),
  DATABASE_WAIT_SECONDS: wholeNumber(0, 3600).prefault("10").describe("a number of seconds up to 3600"),
  DATABASE_REPLICA_URL: databaseUrl.optional().describe("a streaming replica's address, written like DATABASE_URL"),
  HOST: text.prefault("127.0.0.1").describe("the address to listen on"),
  PORT: wholeNumber(0, 65_535).prefault("3000").describe("a port number"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe("the mail server's address, such as smtps://user:password@host"),
  APP_SECRET: z.string().min(32).describe("32 or more random characters, such as from `openssl rand -hex 32`"),
  ALLOWED_ORIGINS: listOf(origin).prefault("").describe("browser origins between commas, such as https://shop.example"),
  TRUSTED_PROXIES: listOf(proxy).prefault("loopback").describe("addresses or subnets between commas, or loopback"),
  CALLS_PER_MINUTE: wholeNumber(60, 1e9).prefault("3000").describe("a number of calls, 60 or more"),
  CALLS_AT_ONCE: wholeNumber(1, 100_000).prefault("400").describe("a number of calls from 1 to 100000"),
  METRICS_HOST: text.prefault("127.0.0.1").describe("the address to offer metrics on"),
  METRICS_PORT: wholeNumber(0, 65_535).optional().describe("a port number"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .prefault("info")
    .describe("debug, info, warn, error or silent"),
  WAREHOUSE_TOKEN: partnerToken,
  WAREHOUSE_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/)
    .optional()
    .describe("whsec_ followed by the output of `openssl rand -base64 32`"),
  TILL_TOKEN: partnerToken,
  CARD_PREFIX: text
    .regex(/^\d{1,5}$/)
    .prefault("299")
    .describe("one to five digits that no printed card starts with"),
  SHIPPING_FEE: euros.prefault("4.95").describe("an amount in euros, such as 4.95"),
  INVOICE_LIMIT: euros.prefault("2000").describe("an amount in euros, such as 2000"),
  DELIVERY_DAYS: dayRange.prefault("2-4").describe("a range of working days, such as 2-4"),
  RETAILER_NAME: text.describe("the retailer's legal name"),
  RETAILER_STREET: text.describe("the retailer's street and number"),
  RETAILER_POSTCODE: text.regex(/^\d{5}$/).describe("the retailer's five-digit postcode"),
  RETAILER_CITY: text.describe("the retailer's city"),
  RETAILER_EMAIL: email.describe("the address that mail is sent from"),
  RETAILER_PHONE: text.regex(/^\+?[\d\s()/-]{5,}$/).describe("the customer service's phone number"),
  RETAILER_MANAGERS: text.describe("the names of those who represent the retailer, such as its managing directors"),
  RETAILER_REGISTER: text.describe("the retailer's register court and number, such as Amtsgericht Hamburg, HRB 000000"),
  RETAILER_PRIVACY_OFFICER: text.optional().describe("how to reach the data protection officer"),
  RETAILER_VAT_ID: compact.regex(/^DE\d{9}$/).describe("the retailer's VAT identification number, such as DE123456789"),
  RETAILER_IBAN: iban.startsWith("DE").describe("the IBAN of the German account that customers pay into"),
  RETAILER_BIC: compact.regex(/^[A-Z\d]{4}DE[A-Z\d]{2}([A-Z\d]{3})?$/).describe("the BIC of that account's bank"),
  SEPA_CREDITOR_ID: compact
    .regex(/^[A-Z]{2}\d{2}[A-Z\d]{4,31}$/)
    .refine(validateCreditorID)
    .describe("the retailer's creditor identifier, such as DE98ZZZ09999999999"),
  RETURN_NAME: text.max(120).describe("the name that returns are addressed to"),
  RETURN_STREET: text.max(120).describe("the street and number that returns go to"),
  RETURN_POSTCODE: text.regex(/^\d{5}$/).describe("the five-digit postcode that returns go to"),
  RETURN_CITY: text.max(80).describe("the city that returns go to"),
  RETURN_CARRIER: text.describe("the name of the carrier that brings returns"),
  RETURN_PARCEL_NUMBERS: parcelRange.describe("the carrier's range, such as 53100000000-53100999999"),
  RETURN_CHECK_DIGIT: z.enum(["none", "identcode", "gs1"]).prefault("none").describe("none, identcode or gs1"),
})

export type Settings = z.output<typeof serverSettings>

export const settingNames = Object.keys(serverSettings.shape)

function read<Shape extends Record<string, z.ZodType>>(schema: z.ZodObject<Shape>, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()))
  const result = schema.safeParse(given)
  if (result.success) return result.data

  // The value stays out of the message, since it may be a secret.
  const faulty = new Set(result.error.issues.map((issue) => String(issue.path[0])))
  const advice = [...faulty].map(
    (name) => `${name} is ${name in given ? "wrong" : "missing"}: set it to ${schema.shape[name]?.description}.`,
  )
  throw new SetupError(advice.join(" "))
}

export const readSettings = (environment: Environment): Settings => read(serverSettings, environment)

export const readDatabaseUrl = (environment: Environment) => read(databaseSettings, environment).DATABASE_URL
