import { departmentNames } from "@zwirn/contract/catalogue/department"
import { sorts, type Sort } from "@zwirn/contract/listing/filter"
import type { Facets, Selection } from "@zwirn/contract/listing/routes"
import { useMemo, useState } from "react"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { usePreferences } from "@/store/preferences"
import { Loaded } from "@/ui/feedback/Loaded"
import { IconButton } from "@/ui/primitives/IconButton"
import { Heading, Text } from "@/ui/primitives/Text"
import { useFacets, useTiles } from "./api"
import type { Choice } from "./filters/choice"
import { FilterBar } from "./filters/FilterBar"
import { SortChip } from "./filters/SortChip"
import { NoTiles } from "./NoTiles"
import { useListingTexts } from "./texts"
import { TileGrid, TileGridSkeleton } from "./TileGrid"

export interface Opening extends Selection {
  sort?: Sort
}

function useTitle({ q, brand, sale, sort, department, category }: Opening, facets: Facets | undefined) {
  const t = useListingTexts()
  const language = useLanguage()
  if (q) return t("quoted", { query: q })
  if (facets?.category) return facets.category.name
  if (brand) return brand.join(", ")
  if (sale) return t("sale")
  if (sort === "newest") return t("newIn")
  if (category && !facets) return undefined
  return department ? departmentNames[department][language] : t("everything")
}

/** A list with its filters. It starts as `opening` says, and from then on follows the shopper. */
export function Listing({ opening, title }: { opening: Opening; title?: string }) {
  const t = useListingTexts()
  const common = useCommonTexts()
  const { department, category, q, campaign, trend, sort: firstSort, ...firstChoice } = opening
  const scope = { department, category, q, campaign, trend }
  const [choice, setChoice] = useState<Choice>(firstChoice)
  const [sort, setSort] = useState(firstSort ?? (q ? "relevance" : "newest"))

  const query = useTiles({ ...scope, ...choice }, sort)
  const { data: facets } = useFacets({ ...scope, ...choice })
  const ownTitle = useTitle(
    { ...opening, brand: opening.brand && choice.brand, sale: opening.sale && choice.sale },
    facets,
  )
  const pages = query.data?.pages
  // A price that changes between two pages can bring a tile a second time.
  const tiles = useMemo(
    () => [...new Map(pages?.flatMap(({ items }) => items).map((tile) => [tile.colourwayId, tile])).values()],
    [pages],
  )
  const corrected = pages?.[0]?.correctedQuery

  return (
    <View className="flex-1">
      <View className="w-full max-w-shop self-center">
        <View className="flex-row items-center pl-4 pr-1.5 pt-1">
          <View className="min-h-[46px] flex-1 justify-end">
            {(title ?? ownTitle) ? <Heading numberOfLines={2}>{title ?? ownTitle}</Heading> : null}
            {corrected ? <Text size="small">{t("corrected", { query: corrected })}</Text> : null}
            <Text size="caption" tone="muted">
              {[facets && common("items", { count: facets.total }), common("priceNote")].filter(Boolean).join(" · ")}
            </Text>
          </View>
          <TileSizeButton />
        </View>
        <FilterBar
          scope={scope}
          choice={choice}
          onChoose={setChoice}
          sortChip={
            <SortChip options={sorts.filter((option) => q || option !== "relevance")} sort={sort} onSort={setSort} />
          }
        />
      </View>
      <Loaded query={query} skeleton={<TileGridSkeleton />}>
        {() =>
          tiles.length > 0 ? (
            // The key starts another list at its top.
            <TileGrid key={JSON.stringify([choice, sort])} tiles={tiles} query={query} />
          ) : (
            <NoTiles choice={choice} isSearch={Boolean(q)} onReset={() => setChoice({})} />
          )
        }
      </Loaded>
    </View>
  )
}

function TileSizeButton() {
  const t = useListingTexts()
  const isLarge = usePreferences((state) => state.largeTiles)
  return (
    <IconButton
      icon={isLarge ? "grid" : "maximize-2"}
      iconSize={18}
      label={t(isLarge ? "smallTiles" : "largeTiles")}
      onPress={() => void usePreferences.setState({ largeTiles: !isLarge })}
    />
  )
}
