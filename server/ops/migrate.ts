import { Command } from "commander"
import { createDatabaseIfMissing, migrate } from "#platform/database/setup"
import { readDatabaseUrl } from "#platform/settings"

export const migrateCommand = new Command("migrate")
  .description("create the database if need be, and bring it up to date")
  .action(async () => {
    const url = readDatabaseUrl(process.env)
    if (await createDatabaseIfMissing(url)) console.log("Created the database.")
    const applied = await migrate(url)
    console.log(applied.length > 0 ? `Applied ${applied.join(", ")}.` : "The database is up to date.")
  })
