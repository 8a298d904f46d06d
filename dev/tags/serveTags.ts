import type { Queryable } from "@zwirn/server/platform/database/database"
import { listen } from "@zwirn/server/platform/http/listen"
import express from "express"
import { tagSheet, type SwingTag } from "./tagSheet"

const STRANGER: SwingTag = {
  ean: "2000000000015",
  brand: "Anderswo",
  name: "Ringelsocken",
  colour: "Rot",
  size: "39",
  price: 995,
  note: "Not in the range",
}

/** A tag for each of the first products that have a size in, or out of, online stock. */
const findTags = (db: Queryable, { isOnline, note, count }: { isOnline: boolean; note: string; count: number }) =>
  db.all<SwingTag>(
    `SELECT DISTINCT ON (p.group_key) v.ean, b.name AS brand, p.name, c.colour, v.size, v.guest_pays AS price, $2 AS note
     FROM variants v
     JOIN colourways c ON c.id = v.colourway_id
     JOIN products p ON p.id = c.product_id
     JOIN brands b ON b.id = p.brand_id
     WHERE p.active AND (v.online_stock > 0) = $1
     ORDER BY p.group_key, v.ean
     LIMIT $3`,
    [isOnline, note, count],
  )

/** Serves a printable sheet of tags from the shop as it is now, for trying the scanner. */
export function serveTags(db: Queryable, port: number) {
  const app = express().get("/", async (_request, response) => {
    const available = await findTags(db, { isOnline: true, note: "Available online", count: 8 })
    const soldOut = await findTags(db, { isOnline: false, note: "This size is sold out online", count: 3 })
    response.send(tagSheet([...available, ...soldOut, STRANGER]))
  })
  return listen(app, "127.0.0.1", port, "--port-offset")
}
