import { MAX_PER_LINE, mostOrderable, type CartLine } from "@zwirn/contract/cart/cart"
import { memo } from "react"
import { View } from "react-native"
import { shallow } from "zustand/shallow"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { RemoveButton } from "@/ui/primitives/RemoveButton"
import { Stepper } from "@/ui/primitives/Stepper"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { setQuantity } from "./api"
import { useCartTexts } from "./texts"

interface Props {
  line: CartLine
  /** Must not change between renders. */
  onRemove: (line: CartLine) => void
}

// Every sync brings new objects, so lines are compared by their content.
const isSameLine = (before: Props, after: Props) => shallow(before.line, after.line)

export const CartLineCard = memo(function CartLineCard({ line, onRemove }: Props) {
  const t = useCartTexts()
  const common = useCommonTexts()
  const go = useGo()
  const { money } = useFormats()
  const { name, productId, variantId, price, quantity } = line

  return (
    <Card padding="tight">
      <ArticleRow
        size="large"
        article={line}
        onOpen={() => go.push("Product", { productId, variantId })}
        corner={<RemoveButton name={name} onPress={() => onRemove(line)} />}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Stepper
            name={name}
            value={quantity}
            max={mostOrderable(line.onlineStock)}
            onChange={(next) => setQuantity(line, next)}
          />
          <View className="grow items-end">
            <Text weight="bold">{money(price * quantity)}</Text>
            {quantity > 1 && (
              <Text size="caption" tone="muted">
                {t("each", { price: money(price) })}
              </Text>
            )}
            {line.memberPrice === price && (
              <Text size="caption" tone="success-ink">
                {common("yourCardPrice")}
              </Text>
            )}
          </View>
        </View>
        {quantity >= line.onlineStock && quantity < MAX_PER_LINE && (
          <Text size="caption" tone="warning-ink">
            {t("noMore")}
          </Text>
        )}
      </ArticleRow>
    </Card>
  )
}, isSameLine)
