import { orderRoutes } from "@zwirn/contract/orders/routes"
import { useState } from "react"
import { View } from "react-native"
import { loadMore, usePages } from "@/lib/api/pages"
import { useRouteQuery } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { AnyPage } from "@/ui/feedback/NextPage"
import { PickerField } from "@/ui/forms/PickerField"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Text } from "@/ui/primitives/Text"
import { useContactTexts } from "./texts"

interface Props {
  orderId: string | undefined
  onChoose: (orderId: string | undefined) => void
}

export function OrderChoice({ orderId, onChoose }: Props) {
  const t = useContactTexts()
  const [isOpen, setOpen] = useState(false)
  // The order that a link names may be older than the list's first page.
  const chosen = useRouteQuery(orderRoutes.order, { orderId: orderId ?? "" }, { enabled: Boolean(orderId) }).data

  function choose(choice: string | undefined) {
    onChoose(choice)
    setOpen(false)
  }

  return (
    <>
      <PickerField
        label={t("order")}
        value={chosen ? t("orderNumbered", { number: chosen.number }) : orderId && t("chosenOrder")}
        placeholder={t("noOrder")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("whichOrder")} onClose={() => setOpen(false)}>
          <Orders orderId={orderId} onChoose={choose} />
        </Sheet>
      )}
    </>
  )
}

function Orders({ orderId, onChoose }: Props) {
  const t = useContactTexts()
  const common = useCommonTexts()
  const formats = useFormats()
  const query = usePages(orderRoutes.list)
  const orders = query.data?.pages.flatMap((page) => page.items)

  return (
    <>
      <View role="radiogroup" aria-label={t("whichOrder")}>
        <ChoiceRow role="radio" label={t("noOrder")} checked={!orderId} onPress={() => onChoose(undefined)} />
        {orders?.map(({ id, number, placedAt, pieces, total }) => (
          <ChoiceRow
            key={id}
            role="radio"
            label={t("orderNumbered", { number })}
            detail={`${formats.day(placedAt)} · ${common("items", { count: pieces })} · ${formats.money(total)}`}
            checked={id === orderId}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
      {orders?.length === 0 && (
        <Text size="small" tone="secondary">
          {t("noOrdersYet")}
        </Text>
      )}
      <AnyPage pages={query} />
      {query.hasNextPage && <Button variant="outline" label={t("olderOrders")} onPress={() => loadMore(query)} />}
    </>
  )
}
