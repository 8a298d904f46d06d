import { mostOrderable, type Cart, type CartLine, type CartNotice } from "@zwirn/contract/cart/cart"
import { gone, kindOfPriceChange, priceChanged, reduced } from "@zwirn/contract/cart/notices"
import type { Text } from "@zwirn/contract/language"
import { currentLanguage } from "@/lib/i18n/language"

/**
 * The server tells a change once, and that answer may get lost or reach another device. It also can't know a price
 * that was shown offline. So these are notices for whatever else differs from the lines that the customer saw.
 */
export const surprisesIn = (cart: Cart, seen: CartLine[]) =>
  seen.flatMap((before) => {
    const { variantId } = before
    if (cart.notices.some((notice) => notice.variantId === variantId)) return []
    const line = cart.lines.find((held) => held.variantId === variantId)
    const notice = (kind: CartNotice["kind"], text: Text): CartNotice[] => [
      { kind, variantId, quantity: line?.quantity ?? 0, message: text[currentLanguage()] },
    ]
    if (!line) return notice("unavailable", gone(before))

    const isCapped = line.quantity < before.quantity && line.quantity === mostOrderable(line.onlineStock)
    return [
      ...(isCapped ? notice("reduced", reduced(line, line.quantity)) : []),
      ...(line.price === before.price
        ? []
        : notice(kindOfPriceChange(line, before.price), priceChanged(line, before.price))),
    ]
  })
