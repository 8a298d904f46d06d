import { locales } from "@zwirn/contract/language"
import type { Store } from "@zwirn/contract/stores/store"
import { prepared, type Queryable } from "#platform/database/database"

const STORES = prepared(`
  SELECT id, name, street, postcode, city, lat, lng, opening_hours AS "openingHours" FROM stores WHERE NOT closed`)

const alphabet = new Intl.Collator(locales.de, { numeric: true })

export const listStores = async (db: Queryable) =>
  (await db.all<Store>(STORES)).sort((a, b) => alphabet.compare(a.city, b.city) || alphabet.compare(a.name, b.name))
