import { dismissNotices, useCartState } from "@/store/cart"
import { Notice } from "@/ui/feedback/Notice"
import { useCartTexts } from "./texts"

/** What the server changed in the cart. */
export function CartNotices() {
  const t = useCartTexts()
  const notices = useCartState((state) => state.notices)
  if (notices.length === 0) return null

  const message = notices.map((notice) => notice.message).join("\n")
  const isGoodNews = notices.every(({ kind }) => kind === "price_lowered")
  return (
    <Notice
      kind={isGoodNews ? "success" : "warning"}
      message={message}
      action={{ label: t("understood"), onPress: dismissNotices }}
    />
  )
}
