import { spawn, type StdioOptions } from "node:child_process"
import { createRequire } from "node:module"
import { fileURLToPath } from "node:url"

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli")

// Expo's dev server needs this from the second page load on, and Node 20 lacks it.
const POLYFILL = "core-js/stable/promise/with-resolvers"

// Every version is pinned in the lock file, so Expo needs nothing from the network.
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1", EXPO_NO_TELEMETRY: "1" }

interface Options {
  project: "mobile" | "dev/app"
  env?: Record<string, string>
  stdio?: StdioOptions
}

export const spawnExpo = (args: string[], { project, env, stdio = "inherit" }: Options) =>
  spawn(process.execPath, ["--require", POLYFILL, CLI, ...args], {
    cwd: fileURLToPath(new URL(`../${project}`, import.meta.url)),
    env: { ...OFFLINE, ...process.env, ...env },
    stdio,
  })
