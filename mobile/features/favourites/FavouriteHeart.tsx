import { Heart, type HeartLook } from "@/ui/product/Heart"
import { useFavourites, useSetFavourite, type FavouriteTarget } from "./api"
import { useFavouriteTexts } from "./texts"

interface Props extends FavouriteTarget {
  name: string
  look?: HeartLook
}

/** Without a variant it stands for the colour in any size. */
export function FavouriteHeart({ name, look, colourwayId, variantId }: Props) {
  const t = useFavouriteTexts()
  const change = useSetFavourite()
  const { data: saved } = useFavourites((favourites) =>
    favourites.find(
      (favourite) =>
        favourite.colourwayId === colourwayId &&
        (!variantId || !favourite.sizeChosen || favourite.variantId === variantId),
    ),
  )
  // A list reuses this component for other tiles, while a change may still be under way.
  const isChanging = change.isPending && change.variables.colourwayId === colourwayId
  const filled = isChanging ? change.variables.wanted : saved !== undefined

  const toggle = () =>
    change.mutate({
      wanted: !filled,
      colourwayId,
      variantId: variantId && filled ? (saved?.variantId ?? variantId) : variantId,
    })

  return <Heart label={t("heart", { name })} filled={filled} look={look} onPress={toggle} />
}
