// What lists and counts must be, worked out variant by variant. A variant here carries its product's fields too.
import { colourFamily } from "@zwirn/contract/catalogue/colours"

const pays = ({ price, salePrice, memberPrice }, isMember) =>
  Math.min(price, salePrice ?? price, (isMember ? memberPrice : undefined) ?? price)

const among = (values, value) => !values || values.includes(value)

const meets = (variant, filter, isMember) =>
  (!filter.department || variant.department.includes(filter.department)) &&
  (!filter.category || variant.kind.path.includes(filter.category)) &&
  (!filter.q || variant.kind.foundBy.includes(filter.q)) &&
  (!filter.store || variant.inStore) &&
  (!filter.sale || variant.reduced) &&
  among(filter.brand, variant.brand) &&
  among(filter.size, variant.size) &&
  among(filter.fit, variant.fit) &&
  among(filter.colour, colourFamily(variant.colour)) &&
  pays(variant, isMember) >= (filter.minPrice ?? 0) &&
  pays(variant, isMember) <= (filter.maxPrice ?? Infinity)

const matching = (variants, filters, isMember) =>
  variants.filter((one) => one.stock > 0 && !one.withdrawn && filters.every((filter) => meets(one, filter, isMember)))

const distinct = (values) => [...new Set(values)]
const colourwaysOf = (variants) => distinct(variants.map(({ colourwayId }) => colourwayId))

const ORDERS = {
  newest: (a, b) => b.colourwayId - a.colourwayId,
  price_asc: (a, b) => a.price - b.price || a.colourwayId - b.colourwayId,
  price_desc: (a, b) => b.price - a.price || b.colourwayId - a.colourwayId,
}

export function plainTiles(variants, filters, sort, isMember) {
  const found = matching(variants, filters, isMember)
  const tiles = colourwaysOf(found).map((colourwayId) => {
    const prices = distinct(found.filter((one) => one.colourwayId === colourwayId).map((one) => pays(one, isMember)))
    return { colourwayId, price: Math.min(...prices), priceVaries: prices.length > 1 }
  })
  return tiles.sort(ORDERS[sort])
}

export function plainCounts(variants, [chosen, ...given], isMember) {
  const withChoice = (change) => matching(variants, [{ ...chosen, ...change }, ...given], isMember)
  const count = (change) => colourwaysOf(withChoice(change)).length
  const countEach = (field, valueOf = (variant) => variant[field]) =>
    Object.fromEntries(
      distinct(variants.flatMap((variant) => valueOf(variant) ?? []))
        .map((value) => [value, count({ [field]: [value] })])
        .filter(([, tiles]) => tiles > 0),
    )
  const prices = withChoice({ minPrice: undefined, maxPrice: undefined }).map((one) => pays(one, isMember))

  return {
    total: count({}),
    sale: count({ sale: true }),
    brands: countEach("brand"),
    sizes: countEach("size"),
    fits: countEach("fit"),
    colours: countEach("colour", ({ colour }) => colourFamily(colour)),
    price: prices.length > 0 ? { min: Math.min(...prices), max: Math.max(...prices) } : null,
  }
}
