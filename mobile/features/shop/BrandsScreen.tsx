import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { fold, includesLoosely } from "@zwirn/contract/fold"
import { listingRoutes, type Brand } from "@zwirn/contract/listing/routes"
import { useRef, useState } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useListingTexts } from "@/features/listing/texts"
import { useRouteQuery } from "@/lib/api/queries"
import { space } from "@/theme/tokens"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Loaded } from "@/ui/feedback/Loaded"
import { RowsSkeleton } from "@/ui/feedback/Skeleton"
import { SearchField } from "@/ui/forms/SearchField"
import { Button } from "@/ui/primitives/Button"
import { Chip, ToggleChip } from "@/ui/primitives/Chip"
import { Heading } from "@/ui/primitives/Text"
import { BrandRow } from "./BrandRow"
import { useShopTexts } from "./texts"

/** A brand, or the letter that heads the next ones. */
type Row = Brand | string

const initialOf = ({ name }: Brand) => /^[a-z]/.exec(fold(name))?.[0].toUpperCase() ?? "#"

function underInitials(brands: Brand[]): Row[] {
  const groups = new Map<string, Brand[]>()
  for (const brand of brands) groups.set(initialOf(brand), [...(groups.get(initialOf(brand)) ?? []), brand])
  return [...groups].flat(2)
}

export function BrandsScreen() {
  return (
    <Loaded query={useRouteQuery(listingRoutes.brands, {})} skeleton={<RowsSkeleton />}>
      {({ brands }) => <BrandIndex brands={brands} />}
    </Loaded>
  )
}

function BrandIndex({ brands }: { brands: Brand[] }) {
  const t = useShopTexts()
  const listing = useListingTexts()
  const { bottom } = useSafeAreaInsets()
  const list = useRef<FlashListRef<Row>>(null)
  const [typed, setTyped] = useState("")
  const [exclusiveOnly, setExclusiveOnly] = useState(false)
  const rows = underInitials(
    brands.filter(({ name, exclusive }) => (exclusive || !exclusiveOnly) && includesLoosely(name, typed)),
  )

  function showAll() {
    setTyped("")
    setExclusiveOnly(false)
  }

  return (
    <View className="w-full max-w-form flex-1 self-center">
      <View className="gap-3 px-4 pt-2">
        <Heading>{t("brands")}</Heading>
        <SearchField label={listing("searchBrands")} value={typed} onChangeText={setTyped} />
      </View>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 py-3"
        >
          <ToggleChip
            label={t("exclusiveOnly")}
            checked={exclusiveOnly}
            onPress={() => setExclusiveOnly(!exclusiveOnly)}
          />
          {rows.map(
            (letter, index) =>
              typeof letter === "string" && (
                <Chip
                  key={letter}
                  label={letter}
                  spokenLabel={t("jumpTo", { letter })}
                  onPress={() => void list.current?.scrollToIndex({ index })}
                />
              ),
          )}
        </ScrollView>
      </View>
      <FlashList
        ref={list}
        data={rows}
        getItemType={(row) => typeof row}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.page, paddingBottom: space.page * 3 + bottom }}
        ListEmptyComponent={
          <EmptyState icon="tag" title={t("noBrand")}>
            <Button variant="outline" label={t("allBrands")} onPress={showAll} />
          </EmptyState>
        }
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <Heading level={2} tone="accent" className="pb-1 pt-3">
              {item}
            </Heading>
          ) : (
            <BrandRow brand={item} />
          )
        }
      />
    </View>
  )
}
