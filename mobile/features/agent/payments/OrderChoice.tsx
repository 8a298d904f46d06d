import type { BankEntry } from "@zwirn/contract/banking/banking"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { useState } from "react"
import { View } from "react-native"
import { live } from "@/features/consoleKit/api"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { MAX_SEARCH_LENGTH } from "@/features/consoleKit/list/RecordList"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useKitTexts } from "@/features/consoleKit/texts"
import { useOrderTexts } from "@/features/orders/texts"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { useSettled } from "@/lib/useSettled"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { SearchField } from "@/ui/forms/SearchField"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useStaffOrderTexts } from "../orders/texts"
import { useAgentTexts } from "../texts"
import { useStatementTexts } from "./texts"

const SHOWN_ORDERS = 4

interface Props {
  entry: BankEntry
  onAssign: (orderId: string) => Promise<unknown>
}

/** Starts with the payer's orders. Those on which about this amount is open come first. */
export function OrderChoice({ entry, onAssign }: Props) {
  const t = useStatementTexts()
  const [agent, lookup, orderText] = [useAgentTexts(), useStaffOrderTexts(), useOrderTexts()]
  const kit = useKitTexts()
  const { money, day } = useFormats()
  const [typed, setTyped] = useState(entry.name ?? "")
  const [chosenId, setChosenId] = useState<string>()
  const q = useSettled(typed.trim())
  const found = useRouteQuery(staffOrderRoutes.lookup, { q }, { ...live, enabled: q !== "" })

  const misfit = ({ open, total }: { open: number; total: number }) =>
    entry.amount < 0 ? Math.abs(total + entry.amount) : Math.abs((open || Number.MAX_SAFE_INTEGER) - entry.amount)
  const orders = [...(found.data?.items ?? [])].sort((a, b) => misfit(a) - misfit(b)).slice(0, SHOWN_ORDERS)
  const chosen = orders.find(({ id }) => id === chosenId)

  function outcome(open: number) {
    const left = open - entry.amount
    if (entry.amount < 0) return t("reopens")
    return left === 0 ? t("settles") : t(left > 0 ? "leavesOpen" : "leavesRefund", { amount: money(Math.abs(left)) })
  }

  return (
    <Panel title={t("findOrder")}>
      <SearchField label={lookup("search")} value={typed} maxLength={MAX_SEARCH_LENGTH} onChangeText={setTyped} />
      {found.isLoading && <Spinner />}
      <FailureNotice error={found.error} onRetry={() => void found.refetch()} />
      {found.data?.items.length === 0 && <Notice kind="info" icon="search" message={kit("noMatches")} />}
      {orders.length === 0 && <Remark hint={lookup("searchHint")} />}
      {orders.length > 0 && (
        <View role="radiogroup" aria-label={t("findOrder")}>
          {orders.map(({ id, number, customer, placedAt, total, open }) => (
            <ChoiceRow
              key={id}
              role="radio"
              label={`${number} · ${open > 0 ? orderText("openAmount", { amount: money(open) }) : t("nothingOpen")}`}
              detail={`${customer?.name ?? agent("erased")} · ${t("placed", { total: money(total), day: day(placedAt) })}`}
              checked={id === chosenId}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      )}
      {found.data && found.data.items.length > SHOWN_ORDERS && <Remark hint={kit("narrowDown")} />}
      {chosen && (
        <>
          <Notice kind={chosen.open === entry.amount ? "success" : "warning"} message={outcome(chosen.open)} />
          <ActionButton label={t("assign", { number: chosen.number })} action={() => onAssign(chosen.id)} />
        </>
      )}
    </Panel>
  )
}
