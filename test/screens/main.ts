// The screen tour: every screen in every state, language and view, checked and laid out on contact sheets.
import { InvalidArgumentError, program } from "commander"
import { spawn } from "node:child_process"
import { once } from "node:events"
import { rm } from "node:fs/promises"
import { createRequire } from "node:module"
import { join, resolve } from "node:path"
import { buildApp, setStage } from "../browser/support/stage"
import { makeContactSheets } from "./tour/contactSheets"
import { letTourSetFontScale } from "./tour/largeText"
import { LANGUAGES, STATES, VIEWS } from "./tour/variants"

const someOf = (known) => [
  `any of ${known.join(",")}`,
  (list) => {
    const chosen = list.split(",")
    if (!chosen.every((name) => known.includes(name))) throw new InvalidArgumentError(`Choose from ${known.join(",")}.`)
    return chosen
  },
  known,
]

program
  .argument("[filter]", "a regular expression for the screens' names, such as ^orders/", "")
  .option("--states <list>", ...someOf(STATES))
  .option("--languages <list>", ...someOf(LANGUAGES))
  .option("--views <list>", ...someOf(Object.keys(VIEWS)))
  .option("--out <folder>", "where the build, the pictures and the sheets go", "test-results/screens")
  .option("--reuse", "takes the build of the last run")
  .option("--workers <count>", "browsers at once", "1")
  .parse()

const { reuse, workers, ...options } = program.opts()
const out = resolve(options.out)
const clear = (folder) => rm(join(out, folder), { recursive: true, force: true })
const build = join(out, "app")

await Promise.all(["pictures", "sheets"].map(clear))
if (!reuse) {
  await clear("app")
  await buildApp(build)
  await letTourSetFontScale(build)
}

const clearStage = await setStage(build)
// The run ends by itself on Ctrl-C, and the stage still has to be cleared.
process.on("SIGINT", () => undefined).on("SIGTERM", () => playwright.kill("SIGINT"))
const cli = createRequire(import.meta.url).resolve("@playwright/test/cli")
const playwright = spawn(
  process.execPath,
  [cli, "test", "--config", join(import.meta.dirname, "tour"), "--workers", workers, "--output", join(out, "failures")],
  { stdio: "inherit", env: { ...process.env, TOUR: JSON.stringify({ ...options, out, filter: program.args[0] }) } },
)
const [exitCode] = await once(playwright, "exit")
await clearStage()

console.log((await makeContactSheets(join(out, "pictures"), join(out, "sheets"))).join("\n"))
process.exitCode = exitCode ?? 1
