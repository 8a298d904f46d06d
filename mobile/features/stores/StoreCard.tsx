import type { StockInStore } from "@zwirn/contract/stores/routes"
import type { Store } from "@zwirn/contract/stores/store"
import { Card } from "@/ui/layout/Card"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Badge } from "@/ui/primitives/Badge"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useStoreTexts } from "./texts"
import { addressOf, inOneLine, useStoreWords } from "./useStoreWords"

const BADGES = { in_stock: "success", few: "warning", none: "neutral" } as const

export interface StoreEntry {
  store: Store
  stock?: StockInStore
}

interface Props extends StoreEntry {
  isMine: boolean
  kilometres?: number
  now: Date
  onPress: () => void
}

export function StoreCard({ store, stock, isMine, kilometres, now, onPress }: Props) {
  const t = useStoreTexts()
  const words = useStoreWords()
  const visit = inOneLine(kilometres !== undefined && words.distance(kilometres), words.today(store, now))
  const instead = stock?.status === "none" && words.sizesThere(stock.otherSizes)
  const counted = stock && inOneLine(words.updated(stock, now), instead)
  const warning = stock?.outdated && stock.updatedAt !== null && t("outdated")
  const spoken = [isMine && t("mine"), store.name, stock ? t(stock.status) : addressOf(store), visit, counted, warning]

  return (
    <Tappable label={spoken.filter(Boolean).join(", ")} onPress={onPress}>
      <Card className="gap-1">
        {isMine && (
          <Text size="caption" weight="semibold" tone="accent">
            {t("mine")}
          </Text>
        )}
        <SpreadRow className="mb-0.5">
          <Text weight="semibold" className={stock ? "shrink" : "flex-1"}>
            {store.name}
          </Text>
          {stock ? (
            <Badge look={BADGES[stock.status]} label={t(stock.status)} />
          ) : (
            <Icon name="chevron-right" size={18} colour="secondary" />
          )}
        </SpreadRow>
        <Text size="small" tone="secondary">
          {stock ? visit : `${addressOf(store)}\n${visit}`}
        </Text>
        {stock && (
          <Text size="caption" tone="secondary">
            {counted}
            {warning ? (
              <Text size="caption" weight="semibold" tone="warning-ink">
                {` · ${warning}`}
              </Text>
            ) : null}
          </Text>
        )}
      </Card>
    </Tappable>
  )
}
