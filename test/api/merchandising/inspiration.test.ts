import { homeRoutes } from "@zwirn/contract/home/routes"
import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { staffCampaignRoutes, staffOutfitRoutes, staffTrendRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { mediaRoutes } from "@zwirn/contract/media/routes"
import { announceCampaigns } from "@zwirn/server/modules/alerts/campaigns"
import sharp from "sharp"
import { describe, expect, it } from "vitest"
import { addProduct, addVariant } from "../../support/goods"
import { FIRST_INSTANT } from "../../support/shopPerFile"
import { LINK, merchandisersDesk } from "./desk"

const { shop, desk, tiles } = merchandisersDesk()

const inHours = (hours) => new Date(Date.parse(FIRST_INSTANT) + hours * 3_600_000).toISOString()
const poster = (title) => ({ title, titleEn: "", image: LINK })
const campaign = (title, more = {}) => ({
  ...poster(title),
  ...{ filter: {}, startsAt: inHours(-1), endsAt: inHours(48), membersOnly: false },
  ...more,
})
const home = async () => JSON.stringify(await shop.call(homeRoutes.home, { department: "women" }))
const cancel = ({ id, version }) => desk.send(staffCampaignRoutes.cancel, { recordId: id, version })

it("an uploaded picture is served and leaves a trail, and another file is refused", async () => {
  const bytes = await sharp({ create: { width: 16, height: 10, channels: 3, background: "teal" } })
    .png()
    .toBuffer()
  const { picture } = await desk.call(mediaRoutes.upload, { content: bytes.toString("base64") })
  const hash = picture.split("/").at(-1)
  expect(await sharp(await shop.call(mediaRoutes.picture, { hash })).metadata()).toMatchObject({ width: 16 })
  expect(await desk.trail("picture", { id: hash })).toMatchObject([{ action: "created" }])
  expect((await desk.send(mediaRoutes.upload, { content: btoa("<svg/>") })).body.code).toBe("not_a_picture")
})

describe("a campaign", () => {
  it("lists what its filter names, and a stale save gets the newer version", async () => {
    await addProduct(shop, { variants: [{ colour: "Rot" }, { colour: "Marine" }] })
    const first = await desk.save(staffCampaignRoutes, campaign("Farbwochen", { filter: { colour: ["red"] } }))
    expect(await home()).toContain("Farbwochen")

    const second = await desk.save(staffCampaignRoutes, { ...first, filter: { colour: ["blue"] } })
    expect((await desk.trySave(staffCampaignRoutes, { ...first, title: "Alt" })).body.current).toEqual(second)
    expect((await cancel(first)).body.current).toEqual(second)
    expect(await tiles({ campaign: first.id })).toMatchObject([{ colour: "Marine" }])
    expect(await desk.list(staffCampaignRoutes, { q: "WOCHEN" })).toMatchObject([{ id: first.id }])
  })

  it("must end after its start, and not in the past", async () => {
    for (const times of [{ startsAt: inHours(50) }, { startsAt: inHours(-3), endsAt: inHours(-2) }]) {
      expect((await desk.trySave(staffCampaignRoutes, campaign("Falsch", times))).body.fields).toHaveProperty("endsAt")
    }
  })

  it("that is cancelled before its start loses its teaser, alerts nobody and stays cancelled", async () => {
    const coming = await desk.save(staffCampaignRoutes, campaign("Nachtverkauf", { startsAt: inHours(2) }))
    expect(await home()).toContain("Nachtverkauf")
    const { body: cancelled } = await cancel(coming)
    expect(await home()).not.toContain("Nachtverkauf")

    await announceCampaigns({ db: shop.db, clock: { now: () => new Date(inHours(3)) } })
    expect(await shop.db.all("SELECT FROM announced_campaigns WHERE campaign_id = $1", [coming.id])).toEqual([])
    const revived = await desk.trySave(staffCampaignRoutes, { ...cancelled, endsAt: inHours(9) })
    expect(revived.body.code).toBe("campaign_cancelled")
    expect(await desk.trail("campaign", coming)).toHaveLength(2)
  })
})

it("a trend shows from its date on, and goes when it becomes a draft again", async () => {
  let trend = { ...poster("Karos"), filter: { q: "karo" } }
  for (const [publishedAt, isShown] of [
    [inHours(1), false],
    [inHours(-1), true],
    [null, false],
  ]) {
    trend = await desk.save(staffTrendRoutes, { ...trend, publishedAt })
    expect((await home()).includes("Karos")).toBe(isShown)
  }
})

it("an outfit's pieces can be reordered, added and taken out, and must exist", async () => {
  const [red, blue] = [await addVariant(shop), await addVariant(shop, { colour: "Blau", stock: 0 })]
  const green = await addVariant(shop, { colour: "Grün" })
  const look = { ...poster("Büro"), department: "women", publishedAt: inHours(-1) }
  const outfit = await desk.save(staffOutfitRoutes, { ...look, pieces: [red, blue] })
  expect(outfit.pieces).toMatchObject([{ available: true }, { available: false }])

  await desk.save(staffOutfitRoutes, { ...outfit, pieces: [green, red, green] })
  const { pieces } = await shop.call(inspirationRoutes.outfit, { outfitId: outfit.id })
  expect(pieces.map(({ colourway }) => colourway.colour)).toEqual(["Grün", "Rot"])
  expect((await desk.trySave(staffOutfitRoutes, { ...look, pieces: [{ colourwayId: 0 }] })).status).toBe(404)
})
