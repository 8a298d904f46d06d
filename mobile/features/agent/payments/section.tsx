import type { UnmatchedEntry } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { useWaiting } from "../useWaiting"
import { EntryRecord } from "./EntryRecord"
import { StatementImport } from "./StatementImport"
import { sectionTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

function Row({ item }: { item: UnmatchedEntry }) {
  const { payer, amount, day, text } = useEntryWords()(item)
  return <RecordRow id={item.id} title={amount} aside={day} detail={payer} note={text} />
}

export const paymentsSection = defineSection({
  name: "payments",
  icon: "download",
  texts: sectionTexts,
  routes: { list: bankingRoutes.unmatched, read: bankingRoutes.entry },
  idField: "entryId",
  useWaiting: () => useWaiting("payments"),
  Row,
  Page: EntryRecord,
  New: StatementImport,
})
