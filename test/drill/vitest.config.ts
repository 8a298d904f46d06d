import { defineConfig } from "vitest/config"

// These need PostgreSQL's own programs, so `npm test` leaves them out.
export default defineConfig({
  test: { root: import.meta.dirname, include: ["*.drill.ts"], testTimeout: 300_000, hookTimeout: 300_000 },
})
