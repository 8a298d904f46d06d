import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { text } from "node:stream/consumers"
import { fileURLToPath } from "node:url"
import { settingNames } from "@zwirn/server/platform/settings"
import root from "../../package.json" with { type: "json" }
import { devEnvironment } from "./devSettings"

const ROOT = fileURLToPath(new URL("../..", import.meta.url))

// An empty setting takes its default, so a .env beside the code, which may be a live shop's, has no say.
const UNSET = Object.fromEntries(settingNames.map((name) => [name, ""]))

/**
 * Starts what `npm start` does, with no npm in between to swallow a SIGKILL. Rejects with what the process printed if it
 * ends before it is ready. An address that it doesn't listen on is empty.
 */
export async function startProductionProcess(environment: Record<string, string | undefined>, only?: "api" | "worker") {
  const child = spawn("sh", ["-c", `${root.scripts.start} ${only ?? ""}`], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...UNSET, ...devEnvironment, LOG_LEVEL: "info", ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  })
  const ended = once(child, "exit")
  const printed = text(child.stderr)
  const logLines: string[] = []

  const announcement = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line)
      if (line.includes("Zwirn is ready")) resolve(line)
    })
    void printed.then((lines) => reject(new Error(lines)))
  })

  const { url = "", metricsUrl = "" } = JSON.parse(announcement) as { url?: string; metricsUrl?: string }

  return {
    url,
    metricsUrl,
    pid: child.pid,
    logLines,
    /** What it wrote to standard error, once it has ended. */
    printed,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      await ended
      return child.exitCode
    },
  }
}
