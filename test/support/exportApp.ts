import { once } from "node:events"
import { text } from "node:stream/consumers"
import { spawnExpo } from "../../dev/expo"

/** Bundles an Expo project into a folder. Says nothing unless it fails. */
export async function exportApp(project, directory, args) {
  const expo = spawnExpo(["export", "--output-dir", directory, ...args], { project, stdio: ["ignore", "pipe", "pipe"] })
  const [[code], ...printed] = await Promise.all([once(expo, "exit"), text(expo.stdout), text(expo.stderr)])
  if (code !== 0) throw new Error(`Exporting ${project} failed:\n${printed.join("\n")}`)
}
