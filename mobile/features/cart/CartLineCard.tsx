import { mostOrderable, type CartLine } from "@zwirn/contract/cart/cart"
import { memo } from "react"
import { View } from "react-native"
import { shallow } from "zustand/shallow"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { showToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { IconButton } from "@/ui/primitives/IconButton"
import { Stepper } from "@/ui/primitives/Stepper"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { setQuantity } from "./api"
import { useCartTexts } from "./texts"

function Line({ line }: { line: CartLine }) {
  const t = useCartTexts()
  const common = useCommonTexts()
  const go = useGo()
  const { money } = useFormats()
  const { name, productId, variantId, price, quantity } = line

  const remove = () => {
    setQuantity(line, 0)
    showToast(t("removed", { name }), "trash-2")
  }

  return (
    <Card padding="tight">
      <ArticleRow
        size="large"
        article={line}
        onOpen={() => go.push("Product", { productId, variantId })}
        aside={
          <IconButton
            icon="trash-2"
            iconSize={18}
            colour="secondary"
            label={common("removeNamed", { name })}
            onPress={remove}
            className="-mr-2.5 -mt-2.5"
          />
        }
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
      </ArticleRow>
    </Card>
  )
}

// Every sync brings new objects, so lines are compared by their content.
export const CartLineCard = memo(Line, (before, after) => shallow(before.line, after.line))
