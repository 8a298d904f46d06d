import { keepPreviousData } from "@tanstack/react-query"
import { departmentNames } from "@zwirn/contract/catalogue/department"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useTiles } from "@/features/listing/api"
import { TileRail } from "@/features/listing/ShopTile"
import { useListingTexts } from "@/features/listing/texts"
import { BrandRow } from "@/features/shop/BrandRow"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Heading, Text } from "@/ui/primitives/Text"
import { PricesNote } from "@/ui/product/PricesNote"
import { useSearchTexts } from "./texts"

const PREVIEWED_TILES = 6

function Group({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="px-4 pt-4">
      <Heading level={2} size="small" tone="muted">
        {title}
      </Heading>
      {children}
    </View>
  )
}

export function Suggestions({ q }: { q: string }) {
  const t = useSearchTexts()
  const listing = useListingTexts()
  const language = useLanguage()
  const go = useGo()
  const { data } = useRouteQuery(listingRoutes.suggestions, { q }, { ...fleeting, placeholderData: keepPreviousData })
  // The same query as the list of all results, which therefore opens at once.
  const results = useTiles({ q }, "relevance")
  const { categories = [], brands = [] } = data ?? {}
  const tiles = results.data?.pages[0]?.items.slice(0, PREVIEWED_TILES) ?? []

  return (
    <>
      {brands.length > 0 && (
        <Group title={t("brands")}>
          {brands.map((brand) => (
            <BrandRow key={brand.name} brand={brand} />
          ))}
        </Group>
      )}
      {categories.length > 0 && (
        <Group title={t("categories")}>
          {categories.map(({ slug, name, department }) => (
            <LinkRow
              key={department + slug}
              label={`${name} · ${departmentNames[department][language]}`}
              onPress={() => go.navigate("Listing", { department, category: slug })}
            />
          ))}
        </Group>
      )}
      {tiles.length > 0 && (
        <View className="gap-3">
          <Group title={t("items")} />
          <TileRail tiles={tiles} />
        </View>
      )}
      {results.isPending && <Spinner />}
      <View className="p-4">
        {results.data && tiles.length + brands.length + categories.length === 0 && (
          <Text tone="secondary">{`${listing("nothingFound")}. ${listing("nothingFoundHint")}`}</Text>
        )}
        {tiles.length > 0 && <PricesNote />}
        <FailureNotice error={!results.data && results.error} onRetry={() => void results.refetch()} />
      </View>
    </>
  )
}
