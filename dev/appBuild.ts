import { once } from "node:events"
import { text } from "node:stream/consumers"
import { listen } from "@zwirn/server/platform/http/listen"
import express from "express"
import { spawnExpo } from "./expo"

/** Bundles an Expo project into a folder. Says nothing unless it fails. */
export async function exportApp(project: "mobile" | "dev/app", folder: string, args: string[]) {
  const expo = spawnExpo(["export", "--output-dir", folder, ...args], { project, stdio: ["ignore", "pipe", "pipe"] })
  const [, ...printed] = await Promise.all([once(expo, "exit"), text(expo.stdout!), text(expo.stderr!)])
  if (expo.exitCode !== 0) throw new Error(`Exporting ${project} failed:\n${printed.join("\n")}`)
}

/** Serves a build for the browser on loopback. */
export function serveBuild(folder: string) {
  const files = express()
    .use(express.static(folder))
    .use((_request, response) => response.sendFile("index.html", { root: folder }))
  return listen(files, "127.0.0.1", 0)
}
