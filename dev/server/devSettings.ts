import { readSettings } from "@zwirn/server/platform/settings"

export const devDatabaseUrl = process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/zwirn_dev"

/** What development, tests and benchmarks run with, so that they need no .env. */
export const devEnvironment = {
  DATABASE_URL: devDatabaseUrl,
  HOST: "127.0.0.1",
  PORT: "0",
  SMTP_URL: "smtp://127.0.0.1:1025",
  APP_SECRET: "a secret for development and tests only",
  WAREHOUSE_TOKEN: "the-warehouse-token-for-development",
  WAREHOUSE_WEBHOOK_SECRET: `whsec_${btoa("the webhook secret for development")}`,
  TILL_TOKEN: "the-till-systems-token-for-development",
  LOG_LEVEL: "warn",
  RETAILER_NAME: "Zwirn Mode GmbH",
  RETAILER_STREET: "Garnweg 12",
  RETAILER_POSTCODE: "20095",
  RETAILER_CITY: "Hamburg",
  RETAILER_EMAIL: "service@zwirn.example",
  RETAILER_PHONE: "0800 000 00 00",
  RETAILER_MANAGERS: "Henrike Sander, Tobias Wendt",
  RETAILER_REGISTER: "Amtsgericht Hamburg, HRB 000000",
  RETAILER_PRIVACY_OFFICER: "datenschutz@zwirn.example",
  RETAILER_VAT_ID: "DE123456789",
  RETAILER_IBAN: "DE36000000000000000000",
  RETAILER_BIC: "BANKDEFFXXX",
  SEPA_CREDITOR_ID: "DE98ZZZ09999999999",
  RETURN_NAME: "Zwirn Retouren",
  RETURN_STREET: "Am Speicher 3",
  RETURN_POSTCODE: "21079",
  RETURN_CITY: "Hamburg",
  RETURN_CARRIER: "DHL",
  RETURN_PARCEL_NUMBERS: "531000000000-531009999999",
}

export const devSettings = (overrides: Record<string, string | undefined> = {}) =>
  readSettings({ ...devEnvironment, ...overrides })
