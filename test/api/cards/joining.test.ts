import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan, readEan } from "@zwirn/contract/ean"
import { findCardOf, issueCard, retireCard } from "@zwirn/server/modules/cards/cards"
import { alreadyHasCard } from "@zwirn/server/modules/cards/refusals"
import { describe, expect, test } from "vitest"
import { addRegistryCard, BIRTH_DATE, newCardNumber } from "../../support/cards"
import { change, sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { overtaken } from "../../support/locks"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const link = (card, person) => shop.send(cardRoutes.link, card, person)
const unknownCard = () => ({ cardNumber: newCardNumber(), birthDate: BIRTH_DATE })
const withWrongDate = (card) => ({ ...card, birthDate: "1988-12-04" })
const times = (count, work) => Promise.all(Array.from({ length: count }, work))
const statuses = (answers) => answers.map(({ status }) => status).sort()

describe("linking", () => {
  test("gives member prices and free shipping, and is safe to repeat", async () => {
    const [mara, card] = [await addCustomer(shop), await addRegistryCard(shop, { tier: "premium" })]
    const coat = await addVariant(shop, { price: 8000, memberPrice: 7200 })
    expect(await sync(shop, mara, change(coat, 1))).toMatchObject({ subtotal: 8000, shipping: 495 })

    const answers = await times(2, () => link({ ...card, cardNumber: formatEan(card.cardNumber) }, mara))

    for (const { body } of answers) {
      expect(body.card).toEqual({ cardNumber: card.cardNumber, tier: "premium", status: "active" })
    }
    expect(await sync(shop, mara)).toMatchObject({ subtotal: 7200, shipping: 0 })
  })

  test("answers the same for an unknown number and a wrong date, whatever state the card is in", async () => {
    const [free, taken] = await times(2, () => addRegistryCard(shop))
    const blocked = await addRegistryCard(shop, { status: "blocked" })
    await link(taken, await addCustomer(shop))
    const mara = await addCustomer(shop)

    const { status, body } = await link(unknownCard(), mara)
    expect([status, body.code]).toEqual([422, "card_mismatch"])
    for (const card of [free, taken, blocked])
      expect(await link(withWrongDate(card), mara)).toMatchObject({ status, body })
  })

  test("names a short number and a wrong check digit, and counts neither as a guess", async () => {
    const [mara, card] = [await addCustomer(shop, { language: "en" }), await addRegistryCard(shop)]
    const [short] = await times(5, () => link({ ...card, cardNumber: "290000123456" }, mara))
    const [typo] = await times(5, () => link({ ...card, cardNumber: "2900001234567" }, mara))

    expect(short.body.fields.cardNumber).toMatch(/13 digits/)
    expect(typo.body.fields.cardNumber).toMatch(/typo/)
    expect((await link(card, mara)).status).toBe(200)
  })

  test("a card goes to one of several people, and a person gets one of several cards", async () => {
    const card = await addRegistryCard(shop)
    const rivals = await times(4, async () => link(card, await addCustomer(shop)))
    const mara = await addCustomer(shop)
    const cards = await times(3, async () => link(await addRegistryCard(shop), mara))

    expect(rivals.map(({ body }) => body.code).sort()).toEqual([...Array(3).fill("card_taken"), undefined])
    expect(cards.map(({ body }) => body.code).sort()).toEqual([...Array(2).fill("already_has_card"), undefined])
  })
})

describe("the lock", () => {
  test("holds an account for one hour from its fifth failure", async () => {
    const [mara, card] = [await addCustomer(shop), await addRegistryCard(shop)]
    await times(4, () => link(unknownCard(), mara))
    shop.clock.advance({ minutes: 90 })
    expect((await link(unknownCard(), mara)).status).toBe(422)

    shop.clock.advance({ minutes: 58 })
    expect(await link(card, mara)).toMatchObject({ status: 429, body: { message: expect.stringMatching("2 Minuten") } })
    shop.clock.advance({ minutes: 2 })
    expect((await link(unknownCard(), mara)).status).toBe(422)
    expect((await link(card, mara)).status).toBe(200)
  })

  test.each(["known", "unknown"])("holds a number, %s, that many accounts guess at once", async (kind) => {
    const card = kind === "known" ? await addRegistryCard(shop) : unknownCard()
    const guessers = await times(12, () => addCustomer(shop))

    const answers = await Promise.all(guessers.map((guesser) => link(withWrongDate(card), guesser)))

    expect(statuses(answers)).toEqual([...Array(5).fill(422), ...Array(7).fill(429)])
    expect((await link(card, await addCustomer(shop))).status).toBe(429)
  })

  test("lets only five of one account's simultaneous guesses through", async () => {
    const mara = await addCustomer(shop)
    const answers = await times(30, () => link(unknownCard(), mara))
    expect(statuses(answers)).toEqual([...Array(5).fill(422), ...Array(25).fill(429)])
  })
})

describe("applying", () => {
  const apply = (person, birthDate = BIRTH_DATE) => shop.send(cardRoutes.apply, { birthDate }, person)

  test("gives one valid card, however often it is tapped", async () => {
    const mara = await addCustomer(shop)
    const numbers = (await times(3, () => apply(mara))).map(({ body }) => body.card.cardNumber)
    expect(new Set(numbers).size).toBe(1)
    expect(readEan(numbers[0]).ean).toMatch(/^299/)
  })

  test("is open from the 16th birthday in Berlin", async () => {
    shop.clock.set("2027-03-01T00:30:00+01:00")
    const mara = await addCustomer(shop)
    expect((await apply(mara, "2011-03-02")).body.fields).toEqual({
      birthDate: "Die Kundenkarte gibt es ab 16 Jahren.",
    })
    expect((await apply(mara, "0000-01-01")).status).toBe(422)
    expect((await apply(mara, "2011-03-01")).status).toBe(201)
  })
})

describe("a blocked card", () => {
  test("gives no member prices and no free shipping", async () => {
    const mara = await addCustomer(shop, { card: "blocked" })
    const coat = await addVariant(shop, { price: 8000, memberPrice: 7200 })
    expect(await sync(shop, mara, change(coat, 1))).toMatchObject({ subtotal: 8000, shipping: 495 })
  })

  test("can't be linked or dodged by applying, but gives way to a replacement from a store", async () => {
    const mara = await addCustomer(shop, { card: "blocked" })
    expect((await link(await addRegistryCard(shop, { status: "blocked" }), mara)).body.code).toBe("card_blocked")
    expect((await shop.send(cardRoutes.apply, { birthDate: BIRTH_DATE }, mara)).body.code).toBe("card_blocked")
    expect((await link(await addRegistryCard(shop), mara)).body.card.status).toBe("active")
  })

  test("that an agent replaces just then leaves no room for another", async () => {
    const [mara, card] = [await addCustomer(shop, { card: "blocked" }), await addRegistryCard(shop)]
    async function replace(tx) {
      await retireCard(tx, (await findCardOf(tx, mara.id)).id)
      await issueCard(shop.context, tx, { holderId: mara.id, ownerId: null, birthDate: BIRTH_DATE, tier: "standard" })
    }
    expect((await overtaken(shop, replace, () => link(card, mara))).body.code).toBe(alreadyHasCard().code)
  })
})
