import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { memo } from "react"
import { TileRail } from "@/features/listing/ShopTile"
import { OutfitCarousel } from "@/features/outfits/OutfitCarousel"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { Section } from "@/ui/layout/Section"
import { useProductTexts } from "./texts"

/** An extra: the page is whole without it, so it has no loading or error state. */
export const Related = memo(function Related({ productId }: { productId: string }) {
  const t = useProductTexts()
  const { outfits = [], similar = [] } = useRouteQuery(inspirationRoutes.related, { productId }, fleeting).data ?? {}
  return (
    <>
      {outfits.length > 0 && (
        <Section title={t("outfits")}>
          <OutfitCarousel outfits={outfits} />
        </Section>
      )}
      {similar.length > 0 && (
        <Section title={t("similar")}>
          <TileRail tiles={similar} />
        </Section>
      )}
    </>
  )
})
