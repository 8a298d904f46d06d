import { View } from "react-native"
import { TileRail } from "@/features/listing/ShopTile"
import { useListingTexts } from "@/features/listing/texts"
import { OutfitCarousel } from "@/features/outfits/OutfitCarousel"
import { useShopTexts } from "@/features/shop/texts"
import { useGo } from "@/lib/navigation/useGo"
import { Rail } from "@/ui/layout/Rail"
import { Section } from "@/ui/layout/Section"
import { Poster } from "@/ui/media/Poster"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useHomeTexts } from "../texts"
import type { SectionProps } from "./props"

export function Outfits({ items }: SectionProps<"outfits">) {
  return (
    <Section title={useHomeTexts()("outfits")}>
      <OutfitCarousel outfits={items} />
    </Section>
  )
}

export function Trends({ items }: SectionProps<"trends">) {
  const t = useHomeTexts()
  const go = useGo()
  return (
    <Section title={t("trends")}>
      <Rail items={items} keyOf={({ id }) => id} visible={1.7}>
        {({ id, title, image }, width) => (
          <Poster title={title} image={image} width={width} onPress={() => go.navigate("Listing", { trend: id })} />
        )}
      </Rail>
    </Section>
  )
}

export function NewIn({ items, department }: SectionProps<"newIn">) {
  const t = useListingTexts()
  const go = useGo()
  return (
    <Section title={t("newIn")} onShowAll={() => go.navigate("Listing", { department, sort: "newest" })}>
      <TileRail tiles={items} />
    </Section>
  )
}

export function Sale({ items, department }: SectionProps<"sale">) {
  const t = useHomeTexts()
  const go = useGo()
  return (
    <Section title={t("sale")} onShowAll={() => go.navigate("Listing", { department, sale: true })}>
      <TileRail tiles={items} />
    </Section>
  )
}

export function RecentlyViewed({ items }: SectionProps<"recentlyViewed">) {
  return (
    <Section title={useHomeTexts()("recentlyViewed")}>
      <TileRail tiles={items} />
    </Section>
  )
}

export function ExclusiveBrands({ items, department }: SectionProps<"exclusiveBrands">) {
  const t = useShopTexts()
  const go = useGo()
  return (
    <Section title={t("exclusiveOnly")} onShowAll={() => go.navigate("Brands")}>
      <View className="mx-4 flex-row flex-wrap justify-center gap-x-6 rounded-card bg-ground p-3">
        {items.map(({ name }) => (
          <Tappable
            key={name}
            role="link"
            label={name}
            onPress={() => go.navigate("Listing", { department, brand: name })}
            className="min-h-11 min-w-11 max-w-full justify-center"
          >
            <Text weight="extrabold" className="text-center">
              {name}
            </Text>
          </Tappable>
        ))}
      </View>
    </Section>
  )
}
