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
    screenshot: "off",
    geolocation: { latitude: 53.55, longitude: 9.99 },
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { ...journeys.use.launchOptions, args: ["--disable-gpu", "--use-fake-device-for-media-stream"] },
  },
})
