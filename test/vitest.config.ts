import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    root: import.meta.dirname,
    projects: [
      { test: { name: "rules", include: ["rules/**/*.test.ts"] } },
      { test: { name: "scanner", include: ["scanner/**/*.test.ts"], testTimeout: 120_000 } },
      { test: { name: "demo", include: ["demo/**/*.test.ts"], testTimeout: 120_000 } },
    ],
  },
})
