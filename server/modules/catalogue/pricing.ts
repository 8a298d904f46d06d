import type { Pricing } from "@zwirn/contract/catalogue/product"
import type { Audience } from "#platform/http/viewer"

export interface PriceColumns {
  guestPays: number
  memberPays: number
  referencePrice: number | null
}

/** Selects `PriceColumns` from variants or listings under that alias. */
export const priceColumns = (alias: string) =>
  `${alias}.guest_pays AS "guestPays", ${alias}.member_pays AS "memberPays", ${alias}.reference_price AS "referencePrice"`

/** Turns a row's prices into those that this audience is shown. */
export function priceFor<Row extends PriceColumns>(
  { isMember }: Pick<Audience, "isMember">,
  { guestPays, memberPays, ...row }: Row,
) {
  const pricing: Pricing = {
    price: isMember ? memberPays : guestPays,
    memberPrice: memberPays < guestPays ? memberPays : null,
    referencePrice: row.referencePrice,
  }
  return Object.assign(row, pricing)
}

export type PaysColumn = "guest_pays" | "member_pays"

/** The column of variants and listings by which this audience's lists are filtered and sorted. */
export const paysColumn = ({ isMember }: Pick<Audience, "isMember">): PaysColumn =>
  isMember ? "member_pays" : "guest_pays"
