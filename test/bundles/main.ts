// Exports the production app for iOS and Android, and fails if a bundle holds anything that is not the product.
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { exportApp } from "../../dev/appBuild"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"

const NOT_FOR_PHONES = /^\/?(dev|test|bench|server)\/|\/react-native-web\//
const TEST_LOGINS = [DEMO_PASSWORD, ...Object.values(demoLogins).map(({ email }) => email)]

async function faultsIn(folder) {
  const name = (await readdir(folder)).find((file) => file.endsWith(".js"))
  const code = await readFile(join(folder, name), "utf8")
  const { sections } = JSON.parse(await readFile(join(folder, `${name}.map`), "utf8"))
  const sources = sections.flatMap(({ map }) => map.sources)
  console.log(`  ${sources.length} modules, ${(code.length / 1e6).toFixed(1)} MB`)

  return [
    // Without this, a change in how sources are named would let everything through.
    ...(sources.includes("/mobile/index.ts") ? [] : ["no production entry"]),
    ...sources.filter((source) => NOT_FOR_PHONES.test(source)),
    ...TEST_LOGINS.filter((login) => code.includes(login)),
  ]
}

const directory = await mkdtemp(join(tmpdir(), "zwirn-bundles-"))
for (const platform of ["ios", "android"]) {
  console.log(`Exporting the ${platform} bundle`)
  await exportApp("mobile", directory, ["--platform", platform, "--source-maps", "--no-bytecode"])
  for (const fault of await faultsIn(join(directory, "_expo/static/js", platform))) {
    console.error(`  It holds ${fault}`)
    process.exitCode = 1
  }
}
await rm(directory, { recursive: true })
