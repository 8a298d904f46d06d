import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { statementOf } from "../../../api/banking/bank"
import { chooseFile } from "../../../browser/support/staff"
import { entriesOf, listOf, recordIn } from "./entries"

const payment = recordIn("payments", "finance_statement_entries WHERE unmatched_cause = 'no_order'")

const STATEMENT = statementOf([
  { amount: 12_990, name: "IDA MUELLER", text: "Kleid" },
  { amount: -450, text: "Entgelt" },
])

export const bankScreens = entriesOf("bank", "agent", [
  listOf("payments", bankingRoutes.unmatched),
  { name: "payment", path: payment, calls: [staffOrderRoutes.lookup] },
  { name: "payment-order", path: payment, steps: ({ page }) => page.getByRole("radio").first().click() },
  { name: "payment-fee", path: recordIn("payments", "finance_statement_entries WHERE unmatched_cause = 'outgoing'") },
  { name: "statement", path: "/console/payments/new" },
  {
    name: "statement-preview",
    path: "/console/payments/new",
    steps: ({ page, say }) => chooseFile(page, say("Datei wählen", "Choose a file"), "auszug.xml", STATEMENT),
    calls: [bankingRoutes.importStatement],
  },

  listOf("bank-files", bankingRoutes.files),
  { name: "bank-file", path: recordIn("bank-files", "finance_bank_files") },
  { name: "bank-file-new", path: "/console/bank-files/new", calls: [bankingRoutes.waiting] },
])
