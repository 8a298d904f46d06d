import { defineConfig } from "@playwright/test"
import journeys from "../../browser/playwright.config"

export default defineConfig({
  testMatch: "tour.spec.ts",
  fullyParallel: true,
  timeout: journeys.timeout,
  expect: journeys.expect,
  reporter: "./reporter.ts",
  use: {
    ...journeys.use,
    baseURL: process.env.JOURNEY_APP_URL,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { ...journeys.use.launchOptions, args: ["--use-fake-device-for-media-stream"] },
  },
})
