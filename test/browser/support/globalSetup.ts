import { rm } from "node:fs/promises"
import { fileURLToPath } from "node:url"
import { buildApp, setStage } from "./stage"

export default async function globalSetup() {
  const build = fileURLToPath(new URL(`../../../dev/app/dist/${process.pid}`, import.meta.url))
  await buildApp(build)
  const clearStage = await setStage(build)

  return async () => {
    await clearStage()
    await rm(build, { recursive: true })
  }
}
