import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { useConsole } from "@/features/console/kit/place"
import { RecordList } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { useRoutePages } from "@/lib/api/pages"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { polled } from "../api"
import { useAgentTexts } from "../texts"
import { EntryRecord } from "./EntryRecord"
import { StatementImport } from "./StatementImport"
import { useStatementTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

const IMPORT = "import"

export function Payments() {
  const t = useStatementTexts()
  return (
    <ListAndRecord list={<Unmatched />} placeholder={{ icon: "download", title: t("choose"), hint: t("chooseHint") }}>
      {(id) => (id === IMPORT ? <StatementImport /> : <EntryRecord entryId={id} />)}
    </ListAndRecord>
  )
}

function Unmatched() {
  const t = useStatementTexts()
  const agent = useAgentTexts()
  const wordsOf = useEntryWords()
  const { open } = useConsole()

  return (
    <RecordList
      title={agent("payments")}
      query={useRoutePages(bankingRoutes.unmatched, {}, polled)}
      filters={
        <>
          <Button size="medium" icon="file-plus" label={t("import")} onPress={() => open(IMPORT)} />
          <Text size="caption" tone="secondary" className="-mb-1">
            {t("listed")}
          </Text>
        </>
      }
      empty={{ icon: "check", title: agent("allDone"), hint: t("noneWaiting") }}
    >
      {(entry) => {
        const { payer, amount, day, text } = wordsOf(entry)
        return <RecordRow id={entry.id} title={amount} aside={day} detail={payer} note={text} />
      }}
    </RecordList>
  )
}
