import { Command } from "commander"
import { loadEnvFile } from "#platform/envFile"
import { runCommand } from "#platform/setupError"
import { bankCommand } from "./bank"
import { exportCommand } from "./export"
import { importCommand } from "./import"
import { migrateCommand } from "./migrate"
import { staffCommand } from "./staff"

const ops = new Command("npm run ops --").description("Runs Zwirn's operator commands on DATABASE_URL.")
for (const command of [migrateCommand, importCommand, exportCommand, bankCommand, staffCommand]) ops.addCommand(command)

loadEnvFile()
await runCommand(async () => void (await ops.parseAsync()))
