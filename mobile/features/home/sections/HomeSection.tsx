import type { ComponentType } from "react"
import { CategoryRail } from "@/features/shop/CategoryRail"
import { Campaigns, Welcome } from "./Openers"
import type { ItemsByKind, SectionProps } from "./props"
import { ExclusiveBrands, NewIn, Outfits, RecentlyViewed, Sale, Trends } from "./Rails"

const componentsByKind: { [Kind in keyof ItemsByKind]: ComponentType<SectionProps<Kind>> } = {
  campaigns: Campaigns,
  welcome: Welcome,
  outfits: Outfits,
  categories: CategoryRail,
  trends: Trends,
  newIn: NewIn,
  sale: Sale,
  exclusiveBrands: ExclusiveBrands,
  recentlyViewed: RecentlyViewed,
}

export function HomeSection<Kind extends keyof ItemsByKind>({
  kind,
  items,
  department,
}: SectionProps<Kind> & { kind: Kind }) {
  // A newer server may send a kind that this app doesn't know.
  if (!(kind in componentsByKind)) return null
  const Component: ComponentType<SectionProps<Kind>> = componentsByKind[kind]
  return <Component items={items} department={department} />
}
