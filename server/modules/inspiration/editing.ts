import type { OutfitDraft, OutfitRow, StaffPiece } from "@zwirn/contract/inspiration/staffRoutes"
import { factsNamed, type RecordKind } from "#modules/audit/editedRecords"
import { notInRange } from "#modules/catalogue/products"
import { requirePictures } from "#modules/media/pictures"
import { POSTER_COLUMNS, posterList } from "#modules/selections/posters"
import { asInstant } from "#platform/database/instants"
import { saveOutfit } from "./outfits"

const OUTFITS = `${POSTER_COLUMNS}, department, ${asInstant("published_at")} AS "publishedAt" FROM outfits`

export const listOutfits = posterList<OutfitRow>(OUTFITS)

const WITH_PIECES = `
  SELECT to_json(ARRAY(
    SELECT json_build_object('colourwayId', c.id, 'name', p.name, 'brand', b.name, 'colour', c.colour,
                             'image', c.images[1], 'available', EXISTS (SELECT FROM listings WHERE colourway_id = c.id))
    FROM outfit_pieces, colourways c, products p, brands b
    WHERE outfit_id = outfits.id AND c.id = colourway_id AND p.id = c.product_id AND b.id = p.brand_id
    ORDER BY position)) AS pieces, ${OUTFITS} WHERE id = $1`

const ownFactsOf = factsNamed<OutfitRow>("title", "titleEn", "image", "department", "publishedAt")
const idsOf = (pieces: { colourwayId: number }[]) => [...new Set(pieces.map(({ colourwayId }) => colourwayId))]

export const outfitRecords: RecordKind<OutfitRow & { pieces: StaffPiece[] }, OutfitDraft> = {
  kind: "outfit",
  find: (db, id) => db.first(WITH_PIECES, [id]),
  factsOf: (outfit) => ({ ...ownFactsOf(outfit), pieces: { field: "pieces", value: idsOf(outfit.pieces) } }),

  async write({ tx, id, draft: { pieces, publishedAt, ...outfit } }) {
    const colourwayIds = idsOf(pieces)
    const known = await tx.run("SELECT FROM colourways WHERE id = ANY ($1)", [colourwayIds])
    if (known < colourwayIds.length) throw notInRange()
    await requirePictures(tx, [outfit.image])
    await saveOutfit(tx, { ...outfit, colourwayIds, publishedAt: publishedAt ? new Date(publishedAt) : null }, id)
  },
}
