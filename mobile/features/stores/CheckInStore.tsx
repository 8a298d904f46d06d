import type { Variant } from "@zwirn/contract/catalogue/product"
import type { StockStatus } from "@zwirn/contract/stores/store"
import { useState } from "react"
import { View } from "react-native"
import { Unreachable } from "@/lib/api/errors"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useStockInStore } from "./api"
import { useMyStore } from "./myStore"
import { SizeQuestion } from "./SizeQuestion"
import { useStoreTexts } from "./texts"
import { inOneLine, useStoreWords } from "./useStoreWords"

const TONES = { in_stock: "success-ink", few: "warning-ink", none: "ink" } as const

interface Choice {
  productId: string
  /** The sizes of the chosen colour. */
  variants: Variant[]
  chosen?: Variant
}

/** The product page's way to the stores. It shows in place what the shopper's own store has. */
export function CheckInStore({ onChoose, ...choice }: Choice & { onChoose: (variantId: string) => void }) {
  const t = useStoreTexts()
  const go = useGo()
  const myStore = useMyStore()
  const [isAskingSize, setAskingSize] = useState(false)
  const { productId, variants, chosen } = choice

  function check(variantId: string) {
    onChoose(variantId)
    go.navigate("StoreStock", { productId, variantId })
  }
  const onPress = () => (chosen ? check(chosen.id) : setAskingSize(true))

  return (
    <>
      {myStore ? (
        <MyStoreCard {...choice} store={myStore} onPress={onPress} />
      ) : (
        <CheckCard detail={t("checkHint")} onPress={onPress} />
      )}
      {isAskingSize && <SizeQuestion variants={variants} onChoose={check} onClose={() => setAskingSize(false)} />}
    </>
  )
}

interface MyStoreProps extends Choice {
  store: { id: string; name: string }
  onPress: () => void
}

function MyStoreCard({ store, productId, variants, chosen, onPress }: MyStoreProps) {
  const t = useStoreTexts()
  const common = useCommonTexts()
  const words = useStoreWords()
  const { data, error } = useStockInStore(store.id, productId)
  if (error)
    return <CheckCard detail={error instanceof Unreachable ? common("offline") : t("checkHint")} onPress={onPress} />
  if (!data) return <CheckCard detail={`${store.name} …`} onPress={onPress} />

  const stockOf = ({ id }: Variant) => data.variants.find(({ variantId }) => variantId === id)
  const statusOf = (variant: Variant) => stockOf(variant)?.status ?? "none"
  const sizesThere = words.sizesThere(variants.filter((each) => statusOf(each) !== "none").map(({ size }) => size))
  const warning = (chosen ? [chosen] : variants).some((each) => stockOf(each)?.outdated) && t("outdated")
  if (!chosen && sizesThere)
    return <CheckCard detail={inOneLine(`${store.name}: ${sizesThere}`, warning)} onPress={onPress} />

  const status = chosen ? statusOf(chosen) : "none"
  const detail = inOneLine(t("statusAt", { store: store.name }), status === "none" && sizesThere, warning)
  return <CheckCard status={status} detail={detail} onPress={onPress} />
}

function CheckCard({ status, detail, onPress }: { status?: StockStatus; detail: string; onPress: () => void }) {
  const t = useStoreTexts()
  const lead = status ? `${t(status)} ` : ""

  return (
    <Tappable label={`${t("check")}, ${lead}${detail}`} onPress={onPress}>
      <Card padding="tight" className="flex-row items-center gap-3">
        <Icon name="map-pin" />
        <View className="flex-1">
          <Text size="small" weight="semibold">
            {t("check")}
          </Text>
          <Text size="small" tone="secondary">
            {status && (
              <Text size="small" tone={TONES[status]}>
                {lead}
              </Text>
            )}
            {detail}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} colour="secondary" />
      </Card>
    </Tappable>
  )
}
