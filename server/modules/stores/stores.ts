import { locales } from "@zwirn/contract/language"
import type { Store } from "@zwirn/contract/stores/store"
import { prepared, type Queryable } from "#platform/database/database"

export const STORE_COLUMNS = `id, name, street, postcode, city, lat, lng, opening_hours AS "openingHours"`

const STORES = prepared(`SELECT ${STORE_COLUMNS} FROM stores WHERE NOT closed`)

const alphabet = new Intl.Collator(locales.de, { numeric: true })

export const byCityAndName = (a: Store, b: Store) =>
  alphabet.compare(a.city, b.city) || alphabet.compare(a.name, b.name)

export const listStores = async (db: Queryable) => (await db.all<Store>(STORES)).sort(byCityAndName)
