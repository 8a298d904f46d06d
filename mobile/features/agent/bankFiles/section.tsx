import type { BankFile } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { useFormats } from "@/lib/i18n/formats"
import { useWaiting } from "../useWaiting"
import { BankFileRecord } from "./BankFileRecord"
import { NewBankFile } from "./NewBankFile"
import { sectionTexts, useBankFileTexts } from "./texts"

function Row({ item: { id, kind, count, total, createdAt, messageId } }: { item: BankFile }) {
  const t = useBankFileTexts()
  const { date, money } = useFormats()
  const detail = `${money(total)} · ${t("count", { count })}`
  return <RecordRow id={id} title={t(kind)} aside={date(createdAt)} detail={detail} note={messageId} />
}

export const bankFilesSection = defineSection({
  name: "bank-files",
  icon: "send",
  texts: sectionTexts,
  routes: { list: bankingRoutes.files, read: bankingRoutes.fileSummary },
  idField: "fileId",
  useWaiting: () => useWaiting("bankFiles"),
  Row,
  Page: BankFileRecord,
  New: NewBankFile,
})
