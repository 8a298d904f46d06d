import { randomUUID } from "node:crypto"
import type { Department } from "@zwirn/contract/catalogue/department"
import type { OutfitCard, OutfitPiece } from "@zwirn/contract/inspiration/routes"
import { COLOURWAY_JSON, presentColourway, type StoredColourway } from "#modules/catalogue/colourways"
import type { Visit } from "#modules/selections/visit"
import type { Context } from "#platform/context"
import { prepared, type Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"

const MAX_CARDS = 8

export interface NewOutfit {
  title: string
  titleEn?: string
  image: string
  department: Department
  /** In the order in which the pieces are shown. */
  colourwayIds: number[]
  /** Shoppers see the outfit from then on. Null for a draft. */
  publishedAt: Date | null
}

/** Adds an outfit or replaces it, and gives its id. */
export async function saveOutfit(db: Queryable, outfit: NewOutfit, id: string = randomUUID()) {
  const { title, titleEn, image, department, publishedAt, colourwayIds } = outfit
  await db.run(
    `WITH outfit AS (
       INSERT INTO outfits (id, title, title_en, image, department, published_at) VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (id) DO UPDATE SET title = $2, title_en = $3, image = $4, department = $5, published_at = $6
     ), taken_out AS (
       DELETE FROM outfit_pieces WHERE outfit_id = $1 AND colourway_id <> ALL ($7)
     )
     INSERT INTO outfit_pieces (outfit_id, colourway_id, position) SELECT $1, * FROM unnest($7::integer[]) WITH ORDINALITY
     ON CONFLICT (outfit_id, colourway_id) DO UPDATE SET position = excluded.position`,
    [id, title, titleEn || null, image, department, publishedAt, [...new Set(colourwayIds)]],
  )
  return id
}

const columns = (language: string) => `o.id, in_language(${language}, o.title, o.title_en) AS title, o.image`

const cardsWhere = (condition: string, { language, now }: Pick<Visit, "language" | "now">) => `
  SELECT ${columns(language)}, (SELECT count(*) FROM outfit_pieces WHERE outfit_id = o.id) AS "pieceCount"
  FROM outfits o WHERE o.published_at <= ${now} AND ${condition}
  ORDER BY o.published_at DESC, o.id LIMIT ${MAX_CARDS}`

export const latestOutfits = (visit: Visit) => cardsWhere(`o.department = ${visit.department}`, visit)

const WITH_PRODUCT = prepared(
  cardsWhere(
    "o.id IN (SELECT outfit_id FROM outfit_pieces JOIN colourways c ON c.id = colourway_id WHERE c.product_id = $3)",
    { language: "$1", now: "$2" },
  ),
)

export const listOutfitsWithProduct = ({ db, clock }: Context, productId: string, { language }: Audience) =>
  db.all<OutfitCard>(WITH_PRODUCT, [language, clock.now(), productId])

const OUTFIT = prepared(`
  SELECT ${columns("$1")}, to_json(ARRAY(
    SELECT json_build_object('productId', p.id, 'name', in_language($1, p.name, p.name_en), 'brand', b.name,
                             'material', p.material, 'colourway', ${COLOURWAY_JSON})
    FROM outfit_pieces piece
    JOIN colourways c ON c.id = piece.colourway_id
    JOIN products p ON p.id = c.product_id
    JOIN brands b ON b.id = p.brand_id
    WHERE piece.outfit_id = o.id ORDER BY piece.position)) AS pieces
  FROM outfits o WHERE o.published_at <= $2 AND o.id = $3`)

interface StoredOutfit extends Omit<OutfitCard, "pieceCount"> {
  pieces: (Omit<OutfitPiece, "colourway"> & { colourway: StoredColourway })[]
}

export async function readOutfit({ db, clock }: Context, outfitId: string, audience: Audience) {
  const outfit = await db.first<StoredOutfit>(OUTFIT, [audience.language, clock.now(), outfitId])
  if (!outfit) throw notFound()
  const pieces = outfit.pieces.map((piece) => ({ ...piece, colourway: presentColourway(audience, piece.colourway) }))
  return { ...outfit, pieces }
}
