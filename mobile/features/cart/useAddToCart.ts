import { MAX_PER_LINE, mostOrderable } from "@zwirn/contract/cart/cart"
import type { Article } from "@zwirn/contract/catalogue/product"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { linesOf, useCartState } from "@/store/cart"
import { feelSuccess } from "@/ui/feedback/haptics"
import { showToast } from "@/ui/feedback/Toast"
import { putInCart } from "./api"
import { useCartTexts } from "./texts"

/** Adds one piece and says so, or says why not. */
export function useAddToCart() {
  const t = useCartTexts()
  const common = useCommonTexts()

  return (article: Article) => {
    const held =
      linesOf(useCartState.getState()).find(({ variantId }) => variantId === article.variantId)?.quantity ?? 0
    if (article.onlineStock === 0) return showToast(common("notOnline"), "info")
    if (held >= mostOrderable(article.onlineStock)) {
      return showToast(t(held >= MAX_PER_LINE ? "lineLimit" : "allInCart"), "info")
    }
    putInCart(article, held + 1)
    feelSuccess()
    showToast(t("added"))
  }
}
