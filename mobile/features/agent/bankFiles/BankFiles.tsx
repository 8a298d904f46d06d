import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { useConsole } from "@/features/console/kit/place"
import { RecordList } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { live } from "@/features/console/kit/staffData"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { Button } from "@/ui/primitives/Button"
import { useAgentTexts } from "../texts"
import { BankFileRecord } from "./BankFileRecord"
import { NewBankFile } from "./NewBankFile"
import { useBankFileTexts } from "./texts"

export function BankFiles() {
  const t = useBankFileTexts()
  return (
    <ListAndRecord list={<FileList />} placeholder={{ icon: "upload", title: t("choose"), hint: t("chooseHint") }}>
      {(id) => (id === "new" ? <NewBankFile /> : <BankFileRecord fileId={id} />)}
    </ListAndRecord>
  )
}

function FileList() {
  const t = useBankFileTexts()
  const title = useAgentTexts()("bankFiles")
  const { date, money } = useFormats()
  const { open } = useConsole()

  return (
    <RecordList
      title={title}
      query={useRoutePages(bankingRoutes.files, {}, live)}
      filters={<Button size="medium" icon="plus" label={t("new")} onPress={() => open("new")} />}
      empty={{ icon: "file", title: t("none") }}
    >
      {({ id, kind, count, total, createdAt, messageId }) => (
        <RecordRow
          id={id}
          title={t(kind)}
          aside={date(createdAt)}
          detail={`${money(total)} · ${t("count", { count })}`}
          note={messageId}
        />
      )}
    </RecordList>
  )
}
