import type { TrailEntry } from "@zwirn/contract/audit/routes"
import type { BankEntry } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { change, live } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { ActionBar } from "@/features/consoleKit/record/ButtonRow"
import { Panel, PanelLinks } from "@/features/consoleKit/record/Panel"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { NextInQueue } from "../NextInQueue"
import { OrderChoice, useOrderChoice } from "./OrderChoice"
import { useStatementTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

export function EntryRecord({ record: entry }: { record: BankEntry }) {
  const t = useStatementTexts()
  const { open } = useConsole()
  const { payer, amount, day, text } = useEntryWords()(entry)
  const queue = useRoutePages(bankingRoutes.unmatched, {}, live)
  const choice = useOrderChoice(entry)
  const chosen = choice?.chosen
  const { id, cause, maskedIban, order } = entry

  const assignTo = (orderId: string | null) => change(bankingRoutes.assign, { entryId: id, orderId })
  const describe = ({ details: { number } }: TrailEntry) =>
    typeof number === "string" ? t("assigned", { number }) : t("wasSetAside")

  return (
    <RecordPage
      title={amount}
      subtitle={t("bookedOn", { day })}
      badge={cause ? { label: t("waiting"), look: "warning" } : { label: t("dealtWith"), look: "success" }}
      actions={
        cause && (
          <ActionButton
            variant="outline"
            size="small"
            label={t("setAside")}
            question={{ message: t("setAsideHint") }}
            action={() => assignTo(null)}
            className="shrink"
          />
        )
      }
      side={<AuditTrail kind="bank_entry" id={id} describe={describe} />}
      footer={
        chosen && (
          <>
            <Outcome amount={entry.amount} open={chosen.open} />
            <ActionBar>
              <ActionButton
                key={chosen.id}
                label={t("assign", { number: chosen.number })}
                action={() => assignTo(chosen.id)}
              />
            </ActionBar>
          </>
        )
      }
    >
      <Panel title={payer}>
        <Text selectable size="small" tone="secondary" className="-mt-2">
          {maskedIban ? `${maskedIban}\n${text}` : text}
        </Text>
        {cause && <Notice kind="info" message={t(cause)} />}
        {order && (
          <PanelLinks>
            <LinkRow icon="package" label={t("order", order)} onPress={() => open(order.id, "orders")} />
          </PanelLinks>
        )}
      </Panel>
      {choice && <OrderChoice {...choice} />}
      {!cause && <NextInQueue queue={queue} />}
    </RecordPage>
  )
}

/** What an entry's amount would do to an order on which `open` is still to pay. */
function Outcome({ amount, open }: { amount: number; open: number }) {
  const t = useStatementTexts()
  const { money } = useFormats()
  if (amount === open) return <Notice kind="success" message={t("settles")} />
  const outcome = amount < 0 ? "reopens" : amount < open ? "leavesOpen" : "leavesRefund"
  return <Notice kind="warning" message={t(outcome, { amount: money(Math.abs(open - amount)) })} />
}
