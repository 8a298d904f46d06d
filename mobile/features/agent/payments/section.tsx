import type { UnmatchedEntry } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { useWaiting } from "../useWaiting"
import { EntryRecord } from "./EntryRecord"
import { StatementImport } from "./StatementImport"
import { sectionTexts, useStatementTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

function Row({ item }: { item: UnmatchedEntry }) {
  const t = useStatementTexts()
  const { payer, amount, day, text } = useEntryWords()(item)
  return (
    <RecordRow
      id={item.id}
      title={amount}
      aside={day}
      detail={payer}
      note={text}
      badge={{ label: t("waiting"), look: "warning" }}
    />
  )
}

export const paymentsSection = defineSection({
  name: "payments",
  icon: "check-square",
  texts: sectionTexts,
  routes: { list: bankingRoutes.unmatched, read: bankingRoutes.entry },
  idField: "entryId",
  useWaiting: () => useWaiting("payments"),
  Row,
  Page: EntryRecord,
  New: StatementImport,
})
