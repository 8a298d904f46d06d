// Vitest needs this to report a failure, and Node 20 lacks it.
import "core-js/stable/map/group-by.js"
import { defineConfig } from "vitest/config"

const project = (name) => ({ extends: true, test: { name, include: [`${name}/**/*.test.ts`] } })

export default defineConfig({
  resolve: { alias: { "@": `${import.meta.dirname}/../mobile` } },
  test: {
    root: import.meta.dirname,
    setupFiles: ["support/seed.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Each API test file opens up to 14 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: ["rules", "api", "scanner", "demo"].map(project),
  },
})
