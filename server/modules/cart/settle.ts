import {
  MAX_LINES,
  mostOrderable,
  totalsOf,
  type Cart,
  type CartLine,
  type CartNotice,
} from "@zwirn/contract/cart/cart"
import * as notice from "@zwirn/contract/cart/notices"
import type { Article } from "@zwirn/contract/catalogue/product"
import type { Language, Text } from "@zwirn/contract/language"
import { findArticles } from "#modules/catalogue/articles"
import { judgeCode } from "#modules/discounts/redeeming"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import { replaceItems, type StoredCart } from "./queries"

/** A line as the customer wants it, before stock and limits have had their say. */
export interface Wish {
  variantId: string
  quantity: number
  toldPrice?: number
}

function grant(wishes: Wish[], articles: Map<string, Article>, language: Language) {
  const lines: CartLine[] = []
  const notices: CartNotice[] = []

  for (const { variantId, quantity: wished, toldPrice } of wishes) {
    const tell = (kind: CartNotice["kind"], quantity: number, text: Text) =>
      notices.push({ kind, variantId, quantity, message: text[language] })
    const article = articles.get(variantId)

    if (!article) tell("unavailable", 0, notice.unknownArticle)
    else if (article.onlineStock === 0) tell("unavailable", 0, notice.soldOut(article))
    else if (lines.length === MAX_LINES) tell("cart_full", 0, notice.cartFull(article))
    else {
      const quantity = Math.min(wished, mostOrderable(article.onlineStock))
      lines.push({ ...article, quantity })
      if (quantity < wished) tell("reduced", quantity, notice.reduced(article, quantity))
      if (toldPrice !== undefined && toldPrice !== article.price) {
        tell(notice.kindOfPriceChange(article, toldPrice), quantity, notice.priceChanged(article, toldPrice))
      }
    }
  }
  return { lines, notices }
}

/** Holds the wishes against today's stock and prices, stores what remains, and prices it. */
export async function settleCart(
  { settings, clock }: Context,
  tx: Transaction,
  stored: StoredCart,
  audience: Audience,
  wishes: Wish[] = stored.items,
): Promise<Cart> {
  const variantIds = wishes.map(({ variantId }) => variantId)
  const { lines, notices } = grant(wishes, await findArticles(tx, variantIds, audience), audience.language)
  if (wishes !== stored.items || notices.length > 0) await replaceItems(tx, stored.id, lines)

  const shippingTerms = { standardFee: settings.SHIPPING_FEE, waivedByCard: audience.isMember }
  const { subtotal } = totalsOf(lines, shippingTerms)
  const purchase = { customerId: stored.userId, audience, subtotal, at: clock.now() }
  const discountCode = stored.discountCode ? await judgeCode(tx, stored.discountCode, purchase) : null
  return { lines, notices, shippingTerms, discountCode, ...totalsOf(lines, shippingTerms, discountCode) }
}
