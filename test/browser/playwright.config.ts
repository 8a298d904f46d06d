import { defineConfig } from "@playwright/test"
import { chromiumPath } from "../../dev/chromium"

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "./support/globalSetup.ts",
  outputDir: "../../test-results/browser",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "de-DE",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
})
