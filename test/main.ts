// Runs every suite, also after one has failed, and ends with one line for all of them.
import { createDatabaseIfMissing } from "@zwirn/server/platform/database/setup"
import { runCommand } from "@zwirn/server/platform/setupError"
import { spawnSync } from "node:child_process"
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { dropDatabase, scratchDatabaseUrl } from "../dev/server/scratchDatabase"

const jestCounts = (report) => [report.numPassedTests, report.numFailedTests]

const suites = [
  {
    script: "test:node",
    args: (file) => ["--reporter=default", "--reporter=json", `--outputFile.json=${file}`],
    counts: jestCounts,
  },
  { script: "test:app", args: (file) => ["--json", `--outputFile=${file}`], counts: jestCounts },
  {
    script: "test:browser",
    args: () => ["--reporter=list,json"],
    counts: ({ stats }) => [stats.expected + stats.flaky, stats.unexpected],
  },
]

function run({ script, args, counts }) {
  const folder = mkdtempSync(join(tmpdir(), "zwirn-report-"))
  const file = join(folder, "report.json")
  const { status } = spawnSync(process.execPath, [process.env.npm_execpath, "run", script, "--", ...args(file)], {
    stdio: "inherit",
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
  })
  const [passed, failed] = existsSync(file) ? counts(JSON.parse(readFileSync(file, "utf8"))) : [0, 0]
  rmSync(folder, { recursive: true })
  // A suite that breaks outside its tests counts as a failure too.
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) }
}

await runCommand(async () => {
  // Says in one line what is wrong with PostgreSQL, before hundreds of tests do.
  const trial = scratchDatabaseUrl()
  await createDatabaseIfMissing(trial)
  await dropDatabase(trial)

  const results = suites.map(run)
  const sum = (outcome) => results.reduce((total, result) => total + result[outcome], 0)
  console.log(`\n${sum("passed")} passed, ${sum("failed")} failed`)
  process.exitCode = sum("failed") > 0 ? 1 : 0
})
