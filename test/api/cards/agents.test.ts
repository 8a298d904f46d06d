import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { cardData } from "@zwirn/server/modules/cards/personalData"
import { tellTill } from "@zwirn/server/modules/cards/tillFeed"
import { beforeAll, describe, expect, test } from "vitest"
import { addRegistryCard, BIRTH_DATE, till } from "../../support/cards"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
let agent
beforeAll(async () => void (agent = await addCustomer(shop, { role: "agent", card: "active" })))

const search = async (input) => (await shop.call(cardRoutes.search, input, agent)).items
const cardOf = async (person) => (await shop.call(cardRoutes.mine, {}, person)).card
const feed = async (after) => (await shop.call(cardRoutes.tillFeed, { after }, till)).entries
const feedEnd = async () => (await feed()).at(-1)?.position
const trailOf = (cardId) =>
  shop.db.all("SELECT actor_id, action, details FROM audit_trail WHERE subject_id = $1 ORDER BY id", [cardId])

async function recordOf({ email }) {
  const [record] = await search({ q: email })
  return { cardId: record.id, version: record.version }
}

const latest = async (cardId) => ({ cardId, version: (await shop.call(cardRoutes.record, { cardId }, agent)).version })

async function addHolder() {
  const [person, card] = [await addCustomer(shop), await addRegistryCard(shop, { tier: "premium" })]
  await shop.call(cardRoutes.link, card, person)
  return { person, card, seen: await recordOf(person) }
}

describe("an agent", () => {
  test("finds a card by the start of its number or of its holder's address", async () => {
    const { person, card } = await addHolder()
    for (const q of [
      formatEan(card.cardNumber),
      card.cardNumber.slice(0, 10),
      person.email.slice(0, 15).toUpperCase(),
    ]) {
      expect(await search({ q })).toMatchObject([{ id: card.cardId, birthDate: BIRTH_DATE, holder: { id: person.id } }])
    }
    for (const q of ["%", "_", "'", "\\"]) expect(await search({ q })).toEqual([])
    expect(await search({ q: card.cardNumber, status: "blocked" })).toEqual([])
  })

  test("pages through the registry without a gap or a repeat", async () => {
    await Promise.all(Array.from({ length: 65 }, () => addRegistryCard(shop)))
    const all = await shop.db.all("SELECT id FROM loyalty_cards WHERE card_number LIKE '290%' ORDER BY card_number")
    const seen = []
    for (let page = { nextCursor: undefined }; page.nextCursor !== null; seen.push(...page.items)) {
      page = await shop.call(cardRoutes.search, { q: "290", cursor: page.nextCursor }, agent)
    }
    expect(seen).toMatchObject(all)
  })

  test("blocks a card, and a colleague's change to the older version is refused with the newer", async () => {
    const { person, seen } = await addHolder()
    await shop.call(cardRoutes.change, { ...seen, status: "blocked", birthDate: "1988-12-04" }, agent)

    const late = await shop.send(cardRoutes.change, { ...seen, tier: "standard" }, agent)

    expect(late).toMatchObject({ status: 409, body: { current: { status: "blocked", version: seen.version + 1 } } })
    expect(await cardOf(person)).toMatchObject({ status: "blocked", tier: "premium" })
    expect(await trailOf(seen.cardId)).toEqual([
      { actor_id: agent.id, action: "change", details: { status: "blocked", newBirthDate: true } },
    ])
  })

  test("unlinks a card, so that its owner can link it", async () => {
    const { person, card, seen } = await addHolder()
    await shop.call(cardRoutes.unlink, seen, agent)
    await shop.db.transaction((tx) => cardData.erase(shop.context, tx, person.id))

    expect((await shop.call(cardRoutes.link, card, await addCustomer(shop))).card.cardNumber).toBe(card.cardNumber)
    expect(await trailOf(seen.cardId)).toMatchObject([{ action: "unlink" }])
  })

  test("replaces a lost card, and the till learns of both", async () => {
    const { person, card, seen } = await addHolder()
    const after = await feedEnd()

    const { cardNumber } = await shop.call(cardRoutes.replace, seen, agent)

    expect(await cardOf(person)).toEqual({ cardNumber, tier: "premium", status: "active" })
    expect(await feed(after)).toMatchObject([
      { event: "changed", cardNumber: card.cardNumber, status: "blocked" },
      { event: "issued", cardNumber, birthDate: BIRTH_DATE, replaces: card.cardNumber },
    ])
    expect((await shop.send(cardRoutes.replace, seen, agent)).status).toBe(409)
    expect(await trailOf(seen.cardId)).toMatchObject([{ action: "replace" }])
  })

  test("can't replace a card twice, and is told the number that took its place", async () => {
    const { seen } = await addHolder()
    const { cardNumber } = await shop.call(cardRoutes.replace, seen, agent)

    const { body } = await shop.send(cardRoutes.replace, await latest(seen.cardId), agent)

    expect(body).toMatchObject({ code: "card_replaced", message: expect.stringContaining(formatEan(cardNumber)) })
  })

  test("can't change their own card, nor one that they have lost", async () => {
    const colleague = await addCustomer(shop, { role: "agent", card: "active" })
    const lost = await recordOf(colleague)
    const { id } = await shop.call(cardRoutes.replace, lost, agent)

    for (const cardId of [id, lost.cardId]) {
      const change = { ...(await latest(cardId)), status: "active", tier: "premium" }
      expect((await shop.send(cardRoutes.change, change, colleague)).body.code).toBe("own_card")
    }
  })
})

test("the till's feed skips no entry of a transaction that commits late", async () => {
  const [slow, mara, after] = [await addRegistryCard(shop), await addCustomer(shop), await feedEnd()]
  const waitingForFeed = () =>
    shop.db.run("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'")

  const { quick, meanwhile } = await shop.db.transaction(async (tx) => {
    await tellTill(tx, slow.cardId, "changed", shop.clock.now())
    const applying = shop.call(cardRoutes.apply, { birthDate: BIRTH_DATE }, mara)
    await expect.poll(waitingForFeed, { timeout: 20_000 }).toBeGreaterThan(0)
    return { quick: applying, meanwhile: await feed(after) }
  })
  const { card } = await quick

  expect(meanwhile).toEqual([])
  expect((await feed(after)).map(({ cardNumber }) => cardNumber)).toEqual([slow.cardNumber, card.cardNumber])
  expect(await feed(await feedEnd())).toEqual([])
})

test("erasure closes a person's present and former cards, and takes their date of birth from the feed", async () => {
  const { person, card, seen } = await addHolder()
  const after = await feedEnd()
  await shop.call(cardRoutes.replace, seen, agent)
  expect((await cardData.export(shop.context, person.id)).customerCards).toHaveLength(2)

  await shop.db.transaction((tx) => cardData.erase(shop.context, tx, person.id))

  expect((await feed(after)).map(({ event, status, birthDate }) => [event, status, birthDate])).toEqual(
    ["changed", "issued", "closed", "closed"].map((event) => [event, "closed", null]),
  )
  expect((await shop.send(cardRoutes.link, card, await addCustomer(shop))).body.code).toBe("card_mismatch")
  const reopening = { ...(await latest(seen.cardId)), status: "active" }
  expect((await shop.send(cardRoutes.change, reopening, agent)).body.code).toBe("card_closed")
})

test.each(["unlink", "replace, unlink", "unlink, replace", "replace, replace, unlink"])(
  "erasure takes an applicant's date of birth off every card after: %s",
  async (deeds) => {
    const person = await addCustomer(shop)
    await shop.call(cardRoutes.apply, { birthDate: BIRTH_DATE }, person)
    let { cardId } = await recordOf(person)
    const cardIds = new Set([cardId])
    for (const deed of deeds.split(", ")) {
      cardId = (await shop.call(cardRoutes[deed], await latest(cardId), agent)).id
      cardIds.add(cardId)
    }

    await shop.db.transaction((tx) => cardData.erase(shop.context, tx, person.id))

    for (const id of cardIds) {
      const card = await shop.call(cardRoutes.record, { cardId: id }, agent)
      expect(card).toMatchObject({ status: "closed", birthDate: null })
    }
  },
)
