import { sorts } from "@zwirn/contract/listing/filter"
import { View } from "react-native"
import { Loaded } from "@/ui/feedback/Loaded"
import { useCategories } from "./api"
import { CategoryChip } from "./filters/CategoryChip"
import { DepartmentChip } from "./filters/DepartmentChip"
import { FilterBar } from "./filters/FilterBar"
import { SortChip } from "./filters/SortChip"
import { ListingTitle, useTitle } from "./ListingTitle"
import { NoTiles } from "./NoTiles"
import { TileGrid, TileGridSkeleton } from "./TileGrid"
import { useListing, type Opening } from "./useListing"

/** A list with its filters. A campaign or a trend brings its own `title`. */
export function Listing({ opening, title }: { opening: Opening; title?: string }) {
  const { selection, query, tiles, facets, ...list } = useListing(opening)
  const { q, department, brand, sale } = opening
  const categories = useCategories(department)
  const ownTitle = useTitle(
    { ...opening, brand: brand && selection.brand, sale: sale && selection.sale },
    // The counts name it too, but they are not stored for offline use.
    categories?.find(({ slug }) => slug === selection.category) ?? (query.error ? null : facets?.category),
  )
  // A search, a brand or a campaign has something in only a few of them.
  const spansCategories = !q && !brand && !title
  const canFilter = !query.data || tiles.length > 0 || list.isFiltered

  return (
    <View className="flex-1">
      <View className="w-full max-w-shop self-center">
        <ListingTitle
          title={title ?? ownTitle}
          total={facets?.total}
          corrected={query.data?.pages[0]?.correctedQuery}
        />
        {canFilter && (
          <FilterBar scope={list.scope} choice={list.choice} onChoose={list.setChoice}>
            {!department && (
              <DepartmentChip selection={selection} onChoose={(chosen) => list.narrow({ department: chosen })} />
            )}
            {categories && spansCategories && (
              <CategoryChip
                categories={categories}
                root={opening.category}
                chosen={selection.category}
                onChoose={(category) => list.narrow({ category })}
              />
            )}
            <SortChip
              options={sorts.filter((sort) => q || sort !== "relevance")}
              sort={list.sort}
              onSort={list.setSort}
            />
          </FilterBar>
        )}
      </View>
      <Loaded query={query} skeleton={<TileGridSkeleton />}>
        {() =>
          tiles.length > 0 ? (
            // The key starts another list at its top.
            <TileGrid key={JSON.stringify([selection, list.sort])} tiles={tiles} query={query} />
          ) : (
            <NoTiles isFiltered={list.isFiltered} isSearch={Boolean(q)} onReset={list.reset} />
          )
        }
      </Loaded>
    </View>
  )
}

/** Stands in while a campaign or a trend is looked up, and has its list on the way meanwhile. */
export function ListingAhead({ opening }: { opening: Opening }) {
  useListing(opening)
  // The padding is the room for the title and the filters.
  return (
    <View className="flex-1 pt-[106px]">
      <TileGridSkeleton />
    </View>
  )
}
