import { hashKey } from "@tanstack/react-query"
import type { Sort } from "@zwirn/contract/listing/filter"
import type { Selection } from "@zwirn/contract/listing/routes"
import { useMemo, useState } from "react"
import { useFacets, useTiles } from "./api"
import type { Choice } from "./filters/choice"

export interface Opening extends Selection {
  sort?: Sort
}

/** A list starts as `opening` says, and from then on follows the shopper. */
export function useListing({ department, category, q, campaign, trend, sort: firstSort, ...firstChoice }: Opening) {
  const [scope, setScope] = useState({ department, category, q, campaign, trend })
  const [choice, setChoice] = useState<Choice>(firstChoice)
  const [sort, setSort] = useState(firstSort ?? (q ? "relevance" : "newest"))
  const narrow = (part: Pick<Selection, "department" | "category">) => setScope({ ...scope, ...part })

  const selection = { ...scope, ...choice }
  const query = useTiles(selection, sort)
  const pages = query.data?.pages
  // A price that changes between two pages can bring a tile a second time.
  const tiles = useMemo(
    () => [...new Map(pages?.flatMap(({ items }) => items).map((tile) => [tile.colourwayId, tile])).values()],
    [pages],
  )

  const isFiltered =
    scope.department !== department ||
    scope.category !== category ||
    Object.values(choice).some((value) => value !== undefined)
  function reset() {
    const subject = { brand: firstChoice.brand, sale: firstChoice.sale }
    const isBare = hashKey([selection]) === hashKey([{ ...scope, department, category, ...subject }])
    narrow({ department, category })
    // A brand's list or the sale goes back to what it is about, unless that is what came up empty.
    setChoice(isBare ? {} : subject)
  }

  const facets = useFacets(selection).data
  return { scope, choice, selection, sort, isFiltered, narrow, setChoice, setSort, reset, query, tiles, facets }
}
