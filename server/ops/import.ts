import { resolve } from "node:path"
import { departments, type Department } from "@zwirn/contract/catalogue/department"
import { columnMapping, mappingHint } from "@zwirn/contract/imports/columnMapping"
import { Argument, Command, InvalidArgumentError } from "commander"
import { departmentsIn } from "#modules/catalogue/departmentWords"
import type { ColumnMap } from "#modules/feeds/columns"
import { importers } from "#modules/imports/importers"
import { systemClock } from "#platform/clock"
import { withDatabase } from "#platform/database/database"
import { createDatabaseIfMissing, migrate } from "#platform/database/setup"
import { Refusal } from "#platform/http/refusal"
import { readDatabaseUrl } from "#platform/settings"
import { SetupError } from "#platform/setupError"
import { describeReport, progressPrinter } from "./importReport"

interface Flags {
  dryRun?: boolean
  full?: boolean
  json?: boolean
  department?: Department
  map?: ColumnMap
}

/** npm runs a script in the project's root, and tells it in INIT_CWD where it was called. */
export const fromCaller = (file: string) => resolve(process.env.INIT_CWD ?? "", file)

function readDepartment(name: string) {
  const [department, second] = departmentsIn(name)
  if (!department || second) throw new InvalidArgumentError(`Choose one of ${departments.join(", ")}.`)
  return department
}

function addMapping(pair: string, map: ColumnMap = {}): ColumnMap {
  const { data } = columnMapping.safeParse(pair)
  if (!data) throw new InvalidArgumentError(mappingHint.en)
  const [header, field] = data
  return { ...map, [header]: field }
}

function forTerminal(error: unknown): never {
  if (!(error instanceof Refusal)) throw error
  throw new SetupError(error.message.replace("by hand", 'by hand (--map "Column=field")'))
}

export const importCommand = new Command("import")
  .description("import a CSV, TSV or .xlsx file")
  .addArgument(new Argument("<kind>", "what the file holds").choices(Object.keys(importers)))
  .argument("<file>")
  .option("--dry-run", "show what would change, and change nothing")
  .option("--department <name>", `${departments.join(", ")}: for products that name none`, readDepartment)
  .option("--full", "the file names all that there is, so what it leaves out goes off sale")
  .option("--map <column=field>", "say what a column means; may be repeated", addMapping)
  .option("--json", "print the report as JSON")
  .action(async (kind: keyof typeof importers, file: string, { json, ...flags }: Flags) => {
    const url = readDatabaseUrl(process.env)
    await createDatabaseIfMissing(url)
    await migrate(url)

    const options = { ...flags, path: fromCaller(file), now: systemClock.now(), onProgress: progressPrinter() }
    const report = await withDatabase(url, (db) => importers[kind](db, options)).catch(forTerminal)
    console.log(json ? JSON.stringify(report) : describeReport(report))
  })
