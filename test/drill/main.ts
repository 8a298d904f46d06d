import { runCommand } from "@zwirn/server/platform/setupError"
import { InvalidArgumentError, program } from "commander"
import { runDrill } from "./drill"

const ORDERS_PER_ROUND = 200

const upTo = (most) => (text) => {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= most) return Number(text)
  throw new InvalidArgumentError(`Give a whole number from 1 to ${most}.`)
}

const options = program
  .description("Places orders while processes, database connections and the mail server fail, then checks the books")
  .option("--rounds <number>", `rounds of ${ORDERS_PER_ROUND} orders`, upTo(100), 10)
  .option("--seed <number>", "chooses the purchases and the moments of the faults", upTo(2 ** 31 - 1), 1)
  .parse()
  .opts()

await runCommand(async () => {
  const onRound = (orders) => console.error(`${orders} orders`)
  console.table(await runDrill({ ...options, ordersPerRound: ORDERS_PER_ROUND, onRound }))
  console.log("Nothing was lost.")
})
