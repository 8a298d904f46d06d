import { useFocusEffect } from "@react-navigation/native"
import type { CartLine } from "@zwirn/contract/cart/cart"
import { useCallback, useState } from "react"
import { linesOf, useCartState } from "@/store/cart"
import { Notice } from "@/ui/feedback/Notice"
import { useAnnouncement } from "@/ui/feedback/useAnnouncement"
import { putInCart, setQuantity } from "./api"
import { useCartTexts } from "./texts"

/** Removes lines. The last one leaves a notice in its place, with the way back, until the screen is left. */
export function useRemoval() {
  const t = useCartTexts()
  const [removed, setRemoved] = useState<{ line: CartLine; place: number }>()
  const message = removed && t("removed", { name: removed.line.name })
  useAnnouncement(message)
  useFocusEffect(useCallback(() => () => setRemoved(undefined), []))

  const remove = useCallback((line: CartLine) => {
    const place = linesOf(useCartState.getState()).findIndex(({ variantId }) => variantId === line.variantId)
    setRemoved({ line, place })
    setQuantity(line, 0)
  }, [])

  function undo() {
    if (removed) putInCart(removed.line, removed.line.quantity)
    setRemoved(undefined)
  }

  const notice = message ? (
    <Notice key="removed" kind="info" icon="trash-2" message={message} action={{ label: t("undo"), onPress: undo }} />
  ) : null
  return { remove, notice, place: removed?.place ?? 0 }
}

export type Removal = ReturnType<typeof useRemoval>
