import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { text } from "node:stream/consumers"
import { fileURLToPath } from "node:url"
import { devEnvironment } from "./devSettings"

const ENTRY = fileURLToPath(new URL("../../server/main.ts", import.meta.url))

/** Starts the production entry as a process of its own. Rejects with what it printed if it ends before it is ready. */
export async function startProductionProcess(environment: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ["--import", "tsx", ENTRY], {
    env: { PATH: process.env.PATH, ...devEnvironment, LOG_LEVEL: "info", ...environment },
    stdio: ["ignore", "pipe", "pipe"],
  })
  const ended = once(child, "exit")
  const logLines: string[] = []

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line)
      const announced = /"url":"([^"]+)"/.exec(line)?.[1]
      if (announced) resolve(announced)
    })
    void text(child.stderr).then((printed) => reject(new Error(printed)))
  })

  return {
    url,
    pid: child.pid,
    logLines,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      await ended
      return child.exitCode
    },
  }
}
