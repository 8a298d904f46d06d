import { brandKey } from "#modules/catalogue/brandKey"
import type { Context } from "#platform/context"

/** A filter holds brands by name, so a campaign or a trend would lose a brand that has been renamed. */
export const followRenamedBrand = ({ db }: Context, { brandId, formerKey }: { brandId: string; formerKey: string }) =>
  db.transaction(async (tx) => {
    const { name } = await tx.one<{ name: string }>("SELECT name FROM brands WHERE id = $1", [brandId])
    const isFormer = (brand: string) => brandKey(brand) === formerKey

    for (const table of ["campaigns", "trends"]) {
      const rows = await tx.all<{ id: string; brands: string[] }>(
        `SELECT id, filter -> 'brand' AS brands FROM ${table} WHERE filter ? 'brand' ORDER BY id FOR NO KEY UPDATE`,
      )
      for (const { id, brands } of rows.filter((row) => row.brands.some(isFormer))) {
        const brand = brands.map((one) => (isFormer(one) ? name : one))
        await tx.run(`UPDATE ${table} SET filter = filter || $2 WHERE id = $1`, [id, { brand }])
      }
    }
  })
