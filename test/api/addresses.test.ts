import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { randomUUID } from "node:crypto"
import { expect, it } from "vitest"
import { addCustomer, ADDRESS } from "../support/people"
import { shopPerFile } from "../support/shopPerFile"

const shop = shopPerFile()

const save = (customer, more = {}) =>
  shop.send(addressRoutes.save, { ...ADDRESS, addressId: randomUUID(), ...more }, customer)
const bookOf = async (customer) => (await shop.call(addressRoutes.list, {}, customer)).addresses

it("an address book always has one default", async () => {
  const customer = await addCustomer(shop)
  await Promise.all([save(customer), save(customer)])
  expect(await bookOf(customer)).toMatchObject([{ isDefault: true, postcode: "01067" }, { isDefault: false }])

  const addressId = randomUUID()
  await save(customer, { addressId, isDefault: true })
  expect(await bookOf(customer)).toMatchObject([
    { id: addressId, isDefault: true },
    { isDefault: false },
    { isDefault: false },
  ])

  await shop.call(addressRoutes.remove, { addressId }, customer)
  expect(await bookOf(customer)).toMatchObject([{ isDefault: true }, { isDefault: false }])
})

it("an address that is saved twice exists once, and nobody else can touch it", async () => {
  const [owner, stranger] = [await addCustomer(shop), await addCustomer(shop)]
  const addressId = randomUUID()
  await Promise.all([save(owner, { addressId }), save(owner, { addressId })])
  await save(stranger, { addressId, city: "Kiel" })
  await shop.call(addressRoutes.remove, { addressId }, stranger)
  expect(await bookOf(owner)).toMatchObject([ADDRESS])
})

it("an address book holds twenty", async () => {
  const customer = await addCustomer(shop)
  const answers = await Promise.all(Array.from({ length: 21 }, () => save(customer)))
  expect(answers.filter(({ body }) => body.code === "address_book_full")).toHaveLength(1)
  expect(await bookOf(customer)).toHaveLength(20)
})
