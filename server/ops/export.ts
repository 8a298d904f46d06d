import { open } from "node:fs/promises"
import { Argument, Command } from "commander"
import { exportCatalogue } from "#modules/catalogue/import/exportCatalogue"
import { SetupError } from "#platform/setupError"
import { fromCaller, withShopDatabase } from "./terminal"

async function newFile(path: string) {
  const file = await open(path, "wx").catch((error: Error) => {
    throw new SetupError(`The file can't be made (${error.message}). Name one that doesn't exist yet.`)
  })
  return file.createWriteStream()
}

export const exportCommand = new Command("export")
  .description("write the catalogue as a CSV file that can be edited and imported again")
  .addArgument(new Argument("<kind>", "what to export").choices(["catalogue"]))
  .argument("[file]", "a new file; without it, standard output")
  .action(async (_kind: string, file: string | undefined) => {
    const count = await withShopDatabase(async (db) =>
      exportCatalogue(db, file === undefined ? process.stdout : await newFile(fromCaller(file))),
    )
    console.error(`Exported ${count} variants.`)
  })
