import type { Store } from "@zwirn/contract/stores/store"

export type Position = Pick<Store, "lat" | "lng">

const EARTH_RADIUS_KILOMETRES = 6371

const radians = (degrees: number) => (degrees * Math.PI) / 180
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2

function kilometresBetween(from: Position, to: Position) {
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng)
  return 2 * EARTH_RADIUS_KILOMETRES * Math.asin(Math.sqrt(Math.min(share, 1)))
}

/** Nearest first from a position. Without one, the server's order from A to Z stays, below the shopper's own store. */
export function arrange<Entry extends { store: Store }>(
  entries: Entry[],
  position: Position | undefined,
  myStoreId: string | undefined,
): (Entry & { isMine: boolean; kilometres?: number })[] {
  const marked = entries.map((entry) => ({ ...entry, isMine: entry.store.id === myStoreId }))
  if (!position) return [...marked.filter(({ isMine }) => isMine), ...marked.filter(({ isMine }) => !isMine)]
  return marked
    .map((entry) => ({ ...entry, kilometres: kilometresBetween(position, entry.store) }))
    .sort((a, b) => a.kilometres - b.kilometres)
}
