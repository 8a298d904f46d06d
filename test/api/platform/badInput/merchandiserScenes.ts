import { staffBrandRoutes, staffColourRoutes, staffProductRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { staffDiscountRoutes } from "@zwirn/contract/discounts/routes"
import { importRoutes, stockFeedRoutes } from "@zwirn/contract/imports/routes"
import { staffCampaignRoutes, staffOutfitRoutes, staffTrendRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { staffStoreRoutes } from "@zwirn/contract/stores/staffRoutes"
import { stringify } from "csv-stringify/sync"
import { randomUUID } from "node:crypto"
import { BIRTH_DATE, newCardNumber } from "../../../support/cards"
import { addProduct, addVariant } from "../../../support/goods"
import { newCode } from "../../../support/orders"
import { staffAtConsole } from "../../imports/uploading"

/** Two scenes: the save of a new record, and of one that exists. */
const saves = ({ save }, draft = () => ({})) => [
  [save, draft],
  [save, (world) => savedOnce(world, save, draft(world))],
]

async function savedOnce(world, save, draft = {}) {
  const input = { ...world.sample(save), ...draft }
  return { ...input, version: (await world.call(save, input, world.merchandiser)).version }
}

function productDraft({ known }) {
  const prices = { price: 5000, salePrice: 4000, memberPrice: 3000 }
  const variant = { size: "M", ean: null, sku: randomUUID(), ...prices, stock: 3, seenStock: 3 }
  return {
    withdrawn: false,
    colourways: { red: { id: null, colour: "Rot", images: [known.image], variants: { [randomUUID()]: variant } } },
  }
}

async function savedProduct(world) {
  const input = await savedOnce(world, staffProductRoutes.save, productDraft(world))
  const { colourways } = await world.call(staffProductRoutes.read, { recordId: input.recordId }, world.merchandiser)
  input.colourways.red.id = colourways[0].id
  return input
}

async function unknownColour(world) {
  const { id } = await addProduct(world, { variants: [{ colour: randomUUID() }] })
  const { colourways } = await world.call(staffProductRoutes.read, { recordId: id }, world.merchandiser)
  const recordId = colourways[0].colourId
  return { recordId, version: (await world.call(staffColourRoutes.read, { recordId }, world.merchandiser)).version }
}

async function runningCampaign(world) {
  const { recordId, version } = await savedOnce(world, staffCampaignRoutes.save)
  return { recordId, version }
}

/** The second row of each file is refused. */
function importScenes(role, kind, content) {
  const routes = importRoutes[role]
  const begun = async (world) => {
    const file = { importId: randomUUID(), kind, fileName: "datei.csv", size: content.length }
    return { importId: (await world.call(routes.begin, file, world[role])).id }
  }
  const uploaded = async (world) => {
    const { importId } = await begun(world)
    await world.call(routes.sendPart, { importId, number: 0, part: Buffer.from(content) }, world[role])
    return { importId }
  }
  const checked = async (world) => (await staffAtConsole(world, role)).dryRun(kind, content)
  return [
    [routes.begin, () => ({ size: content.length })],
    [routes.sendPart, async (world) => ({ ...(await begun(world)), number: 0, part: content })],
    [routes.check, async (world) => ({ ...(await uploaded(world)), choices: { map: { note: "" }, full: false } })],
    [routes.apply, (world) => checked(world).then(({ id, version }) => ({ importId: id, version }))],
    [routes.refusedRows, async (world) => ({ importId: (await checked(world)).id })],
    [routes.read, uploaded],
    [routes.discard, uploaded],
  ]
}

const stockFeed = async (world) => ({
  file: [(await addVariant(world)).ean, "3", "geprüft"],
  writeFile: (cells) => stringify([["gtin", "quantity", "note"], cells]),
  map: ["note="],
  dryRun: false,
  full: undefined,
})

export const merchandiserScenes = [
  [staffProductRoutes.save, productDraft],
  [staffProductRoutes.save, savedProduct],
  [staffColourRoutes.read, async (world) => ({ recordId: (await unknownColour(world)).recordId })],
  [staffColourRoutes.save, unknownColour],
  ...saves(staffBrandRoutes, () => ({ name: randomUUID() })),
  ...saves(staffDiscountRoutes, ({ known }) => newCode({ endsAt: known.endsAt })),
  ...saves(staffStoreRoutes, () => ({ code: randomUUID(), openingHours: Array(7).fill("10-19") })),
  ...[staffCampaignRoutes, staffOutfitRoutes, staffTrendRoutes].flatMap((routes) => saves(routes)),
  [staffCampaignRoutes.cancel, runningCampaign],

  ...importScenes("merchandiser", "catalogue", "sku,title,price,note\nK,Kleid,100,\nH,Hut,viel,\n"),
  ...importScenes("agent", "cards", `card_number,birth_date,note\n${newCardNumber()},${BIRTH_DATE},\n1,,\n`),
  [stockFeedRoutes.warehouse, stockFeed],
  [stockFeedRoutes.till, async (world) => ({ ...(await stockFeed(world)), store: world.store.code })],
]
