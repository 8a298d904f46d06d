import { useGo } from "@/lib/navigation/useGo"
import { usePieceCount } from "@/store/cart"
import { IconButton } from "@/ui/primitives/IconButton"
import { useCartTexts } from "./texts"

export function CartButton({ onPicture }: { onPicture?: boolean }) {
  const t = useCartTexts()
  const go = useGo()
  const count = usePieceCount()
  return (
    <IconButton
      icon="shopping-bag"
      label={count > 0 ? t("titleWithCount", { count }) : t("title")}
      count={count}
      onPicture={onPicture}
      onPress={() => go.navigate("Cart", undefined, { pop: true })}
    />
  )
}
