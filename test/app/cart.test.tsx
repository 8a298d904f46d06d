import { expect, it } from "@jest/globals"
import { screen, waitFor } from "@testing-library/react-native"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { cart, largerVariant, product, variant } from "../stand-in/samples"
import { openApp, passTime, press, standInPerTest, storedOnPhone, takeOverTimers } from "./support/app"

const standIn = standInPerTest()

const PLACE_ORDER = "Place order and pay"

it("the cart takes no more than is in stock, and sends each change under one id until it is confirmed", async () => {
  standIn.fail(cartRoutes.sync)
  await openApp(standIn, `products/${product.id}?variantId=${variant.id}`)
  await press("Size L", "radio")
  for (let taps = 0; taps < 4; taps++) await press("Add to cart")
  expect(await screen.findByText("All that we have is already in your cart.")).toBeOnTheScreen()

  const sent = () => standIn.callsTo(cartRoutes.sync).map(({ body }) => body.changes)
  await waitFor(() =>
    expect(sent().at(-1)).toMatchObject([1, 2, 3].map((quantity) => ({ variantId: largerVariant.id, quantity }))),
  )
  expect(
    new Set(
      sent()
        .flat()
        .map(({ id }) => id),
    ).size,
  ).toBe(3)
})

it("a removed line can be brought back", async () => {
  await openApp(standIn, "cart")
  await screen.findByText("€54.94")
  standIn.fail()
  await press("Remove Wrap dress")
  await screen.findByText("Your cart is empty")
  await press("Undo")
  await screen.findByText("€54.94")
  await waitFor(() => {
    const { changes } = standIn.callsTo(cartRoutes.sync).at(-1).body
    expect(changes.map(({ quantity, onlyIfHeld }) => [quantity, onlyIfHeld])).toEqual([
      [0, true],
      [1, undefined],
    ])
  })
})

it("an account's cart is not called empty before the server has said so", async () => {
  standIn.fail()
  await openApp(standIn, "cart", { signedIn: true })
  expect(await screen.findByText("You're offline")).toBeOnTheScreen()
})

it("an order is sent again after a time-out under the key that was stored before", async () => {
  takeOverTimers()
  standIn.slow(orderRoutes.place)
  await openApp(standIn, "checkout", { signedIn: true })
  await press(PLACE_ORDER)
  await press(PLACE_ORDER)
  const keys = () => standIn.callsTo(orderRoutes.place).map(({ headers }) => headers["idempotency-key"])
  await waitFor(() => expect(keys()).toHaveLength(1))
  expect(await storedOnPhone()).toContain(keys()[0])

  await passTime(15_000)
  standIn.recover(orderRoutes.place)
  await press("Try again")
  expect(await screen.findByText("Thank you for your order")).toBeOnTheScreen()
  expect(keys()).toEqual([keys()[0], keys()[0]])
  expect(standIn.callsTo(orderRoutes.place)[1].body.expectedTotal).toBe(cart.total)
})

it("a total that has changed since a failed try can be ordered only with the binding button", async () => {
  takeOverTimers()
  await openApp(standIn, "checkout", { signedIn: true })
  await screen.findByText("€54.94")
  standIn.fail()
  await press(PLACE_ORDER)
  await screen.findByText("Try again")

  standIn.recover()
  standIn.answer(cartRoutes.sync, { ...cart, shipping: cart.shipping + 100, total: cart.total + 100 })
  await passTime(5_000)
  await screen.findByText("€55.94")
  expect(screen.queryByText("Try again")).toBeNull()
})

it("a declined payment shows its reason and keeps the cart", async () => {
  standIn.refuse(orderRoutes.place, 422, { code: "payment_declined", message: "The limit is reached." })
  await openApp(standIn, "checkout", { signedIn: true })
  await press(PLACE_ORDER)
  expect(await screen.findByText("The limit is reached.")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Cart, 1 item" })).toBeOnTheScreen()
})
