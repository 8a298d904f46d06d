import type { StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import { isAwaited, type OrderReturn } from "@zwirn/contract/returns/return"
import { useState } from "react"
import { ButtonRow } from "@/features/consoleKit/record/ButtonRow"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useStatusTexts } from "@/features/orders/texts"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import { useReturnTexts } from "@/features/returns/texts"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { FactRow } from "@/ui/layout/FactRow"
import { Button } from "@/ui/primitives/Button"
import { ReturnedLine } from "./ReturnedLine"
import { ReceiptForm, RejectionForm } from "./ReturnForms"
import { useStaffOrderTexts } from "./texts"

export function ReturnCard({ sentBack, items }: { sentBack: OrderReturn; items: StaffOrder["items"] }) {
  const t = useStaffOrderTexts()
  const returnText = useReturnTexts()
  const statusText = useStatusTexts()
  const badgeOf = useStatusBadge()
  const { money } = useFormats()
  const [chosen, choose] = useState<"receive" | "reject">()
  const { code, status, note, refund } = sentBack
  const verdict = isAwaited(status) ? chosen : undefined
  const lines = sentBack.items.flatMap((line) =>
    items.filter(({ id }) => id === line.orderItemId).map((item) => ({ ...line, item })),
  )
  const cancel = () => choose(undefined)

  return (
    <Panel title={statusText("return", { code })} badge={badgeOf(status)}>
      {verdict === "receive" ? (
        <ReceiptForm returnCode={code} lines={lines} refund={money(refund.total)} onCancel={cancel} />
      ) : (
        lines.map((line, index) => <ReturnedLine key={index} line={line} />)
      )}
      {verdict === "reject" && <RejectionForm returnCode={code} onCancel={cancel} />}
      {note ? <Notice kind="info" icon="message-circle" message={note} /> : null}
      {!verdict && status !== "rejected" && (
        <FactRow label={isAwaited(status) ? t("expectedRefund") : returnText("refund")} value={money(refund.total)} />
      )}
      {isAwaited(status) && !verdict && (
        <ButtonRow>
          <Button variant="outline" size="medium" label={t("reject")} onPress={() => choose("reject")} />
          <Button size="medium" label={t("receive")} onPress={() => choose("receive")} />
        </ButtonRow>
      )}
    </Panel>
  )
}
