import { withCheckDigit } from "@zwirn/contract/ean"
import { berlinDay } from "@zwirn/server/platform/berlinTime"
import { randomInt, randomUUID } from "node:crypto"
import sharp from "sharp"
import { devEnvironment } from "../../dev/server/devSettings"

export const BIRTH_DATE = "1988-04-12"

/** To pass as a call's `as`. */
export const till = { token: devEnvironment.TILL_TOKEN }

export const newCardNumber = () => withCheckDigit(`290${randomInt(1e8, 1e9)}`)

/** A card that nobody has linked. Gives its id, and what links it. */
export async function addRegistryCard({ db }, { tier = "standard", status = "active" } = {}) {
  const card = { cardNumber: newCardNumber(), birthDate: BIRTH_DATE }
  const { id } = await db.one(
    "INSERT INTO loyalty_cards (card_number, birth_date, tier, status) VALUES ($1, $2, $3, $4) RETURNING id",
    [card.cardNumber, card.birthDate, tier, status],
  )
  return { cardId: id, ...card }
}

export const addStore = ({ db }, { closed = false } = {}) =>
  db.one(
    "INSERT INTO stores (code, name, city, lat, lng, closed) VALUES ($1, 'Kiel', 'Kiel', 54, 10, $2) RETURNING id, code",
    [randomUUID().toUpperCase(), closed],
  )

/** The input that claims today's receipt from a new store. */
export const receipt = async (shop, more = {}) => ({
  storeId: (await addStore(shop)).id,
  purchaseDate: berlinDay(shop.clock.now()),
  receiptNumber: `B-${randomInt(1e9)}`,
  amount: 4990,
  ...more,
})

/** In base64. As from a phone that was held upright: it lies on its side, and says where it was taken. */
export async function photoOfReceipt(width = 120, height = 80) {
  const photo = await sharp({ create: { width, height, channels: 3, background: "ivory" } })
    .withExif({ IFD0: { Model: "Telltale 9" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "53/1 33/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  return photo.toString("base64")
}
