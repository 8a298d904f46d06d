import type { BankEntry } from "@zwirn/contract/banking/banking"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { useState } from "react"
import { View } from "react-native"
import { live } from "@/features/consoleKit/api"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { MAX_SEARCH_LENGTH } from "@/features/consoleKit/list/RecordList"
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

type Choice = NonNullable<ReturnType<typeof useOrderChoice>>

/** Starts with the payer's orders, those with about this amount open first. Gives nothing if none can be assigned. */
export function useOrderChoice({ name, amount, currency, cause }: BankEntry) {
  const [typed, setTyped] = useState(name ?? "")
  const [chosenId, choose] = useState<string>()
  const isAssignable = Boolean(cause) && currency === "EUR"
  const q = useSettled(typed.trim())
  const found = useRouteQuery(staffOrderRoutes.lookup, { q }, { ...live, enabled: isAssignable && q !== "" })
  if (!isAssignable) return undefined

  const misfit = ({ open, total }: { open: number; total: number }) =>
    amount < 0 ? Math.abs(total + amount) : Math.abs((open || Number.MAX_SAFE_INTEGER) - amount)
  const orders = [...(found.data?.items ?? [])].sort((a, b) => misfit(a) - misfit(b)).slice(0, SHOWN_ORDERS)
  return { typed, setTyped, found, orders, chosen: orders.find(({ id }) => id === chosenId), choose }
}

export function OrderChoice({ typed, setTyped, found, orders, chosen, choose }: Choice) {
  const t = useStatementTexts()
  const [agent, lookup, orderText, kit] = [useAgentTexts(), useStaffOrderTexts(), useOrderTexts(), useKitTexts()]
  const { money, day } = useFormats()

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
              checked={id === chosen?.id}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      )}
      {found.data && found.data.items.length > SHOWN_ORDERS && <Remark hint={kit("narrowDown")} />}
    </Panel>
  )
}
