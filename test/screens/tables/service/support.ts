import { button } from "../../../browser/support/steps"
import { newEmail } from "../../../support/people"

/** A whole `newEmail` would count as a raw id wherever it shows, the console's lists included. */
export const shortEmail = () => newEmail().slice(28)

/** A step that presses the button with this German or English label. */
export const press =
  (de, en) =>
  ({ page, say }) =>
    button(page, say(de, en)).first().click()

export const inTurn =
  (...steps) =>
  async (visit) => {
    for (const step of steps) await step(visit)
  }

/** The demo's best-stocked variants that have a size, each of another product. */
export const demoVariants = ({ db }, count) =>
  db.all(
    `SELECT * FROM (
       SELECT DISTINCT ON (c.product_id) v.id, v.ean, v.online_stock AS stock, c.product_id AS "productId"
       FROM variants v JOIN colourways c ON c.id = v.colourway_id
       WHERE v.size = 'M' AND v.price < 15000 ORDER BY c.product_id, v.online_stock DESC, v.ean
     ) best ORDER BY stock DESC, ean LIMIT $1`,
    [count],
  )
