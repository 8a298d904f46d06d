import { departments, type Department } from "@zwirn/contract/catalogue/department"
import { columnMapping, mappingHint } from "@zwirn/contract/imports/columnMapping"
import { Argument, Command, InvalidArgumentError } from "commander"
import { departmentsIn } from "#modules/catalogue/departmentWords"
import type { ColumnMap } from "#modules/feeds/columns"
import { importers } from "#modules/imports/importers"
import { systemClock } from "#platform/clock"
import { createDatabaseIfMissing } from "#platform/database/setup"
import { Refusal } from "#platform/http/refusal"
import { readDatabaseUrl } from "#platform/settings"
import { SetupError } from "#platform/setupError"
import { describeReport, progressPrinter } from "./importReport"
import { fromCaller, withShopDatabase } from "./terminal"

interface Flags {
  dryRun?: boolean
  full?: boolean
  json?: boolean
  department?: Department
  map?: ColumnMap
}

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
    await createDatabaseIfMissing(readDatabaseUrl(process.env))
    const options = { ...flags, path: fromCaller(file), now: systemClock.now(), onProgress: progressPrinter() }
    const report = await withShopDatabase((db) => importers[kind](db, options)).catch(forTerminal)
    console.log(json ? JSON.stringify(report) : describeReport(report))
  })
