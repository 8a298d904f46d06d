import { describe, expect, it } from "@jest/globals"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { focusManager, InfiniteQueryObserver } from "@tanstack/react-query"
import { screen, waitFor } from "@testing-library/react-native"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { setTimeout as pause } from "node:timers/promises"
import { forgetPerson } from "@/features/auth/api"
import { queryClient } from "@/lib/api/queryClient"
import { keepCacheStored, keepOnlyAnswersFor, restoreCache } from "@/lib/api/storedCache"
import { queueChange, useCartState } from "@/store/cart"
import { cart, emptyCart, product, session, variant } from "../stand-in/samples"
import { openApp, passTime, press, standInPerTest, storedOnPhone, takeOverTimers } from "./support/app"

const standIn = standInPerTest()

describe("a poor connection", () => {
  it("adds a spinner to the skeleton", async () => {
    const release = standIn.slow(listingRoutes.products)
    await openApp(standIn, "products")
    const spinners = () => screen.container.queryAll(({ type }) => type === "ActivityIndicator").length
    await waitFor(() => expect(spinners()).toBe(1))
    release()
    await waitFor(() => expect(spinners()).toBe(0))
  })

  it("that fails some calls and answers others sets off no storm of calls", async () => {
    standIn.refuse(cartRoutes.sync, 503, { message: "Overloaded." })
    await openApp(standIn, `products/${product.id}`, { signedIn: true })
    await screen.findByText(product.description)
    await pause(1_500)
    expect(standIn.callsTo(cartRoutes.sync).length).toBeLessThan(12)
  })
})

describe("the cart", () => {
  const [line] = cart.lines

  it.each([
    ["a new price", { ...cart, lines: [{ ...line, quantity: 2, price: 5999 }] }, /now costs €59.99, not €49.99/],
    ["less stock", { ...cart, lines: [{ ...line, onlineStock: 1 }] }, /only 1 left/],
    ["a line that is gone", emptyCart, /Wrap dress \(navy · M\) is no longer in your cart/],
  ])("tells of %s although the answer with the notice got lost", async (_what, settled, notice) => {
    await openApp(standIn, "cart")
    await screen.findByText("€54.94")
    standIn.fail()
    await press("Increase quantity")
    await screen.findByText(/^Offline/)
    standIn.answer(cartRoutes.sync, settled)
    standIn.recover()
    focusManager.setFocused(false)
    focusManager.setFocused(true)
    expect(await screen.findByText(notice)).toBeOnTheScreen()
  })

  it("keeps its changes over a restart, although a newer server sent a notice of an unknown kind", async () => {
    queueChange({ article: line, quantity: 2 })
    await useCartState.setState({ notices: [{ kind: "new", variantId: line.variantId, quantity: 1, message: "News" }] })
    await useCartState.persist.rehydrate()
    expect(useCartState.getState().pending).toMatchObject([{ quantity: 2 }])
  })

  it("sends a change again by itself after the server failed", async () => {
    takeOverTimers()
    standIn.refuse(cartRoutes.sync, 500, { message: "Something went wrong." })
    await openApp(standIn, `products/${product.id}?variantId=${variant.id}`)
    await press("Add to cart")
    await press("Cart, 1 item")
    await screen.findByText("Something went wrong.")
    await waitFor(() => expect(queryClient.isFetching()).toBe(0))
    standIn.recover(cartRoutes.sync)
    await passTime(30_000)
    expect(await screen.findByText("€54.94")).toBeOnTheScreen()
  })
})

describe("the stored cache", () => {
  const owner = session.user.id
  const keyOf = (route, input = {}) => [route.path, owner, input]

  async function restart() {
    await keepOnlyAnswersFor(owner)
    queryClient.clear()
    await restoreCache()
  }

  it("stays below Android's limit, and keeps Home, favourites and orders before newer answers", async () => {
    const precious = [homeRoutes.home, favouriteRoutes.list, orderRoutes.list, orderRoutes.order].map((one) =>
      keyOf(one),
    )
    const products = Array.from({ length: 100 }, (_, productId) => keyOf(catalogueRoutes.product, { productId }))
    for (const [age, key] of [...products, ...precious].entries()) {
      queryClient.setQueryData(key, "€".repeat(20_000), { updatedAt: Date.now() - age * 1_000 })
    }
    await restart()

    const isKept = (key) => queryClient.getQueryData(key) !== undefined
    expect([precious.every(isKept), isKept(products[0]), isKept(products[99])]).toEqual([true, true, false])
    expect(Buffer.byteLength(await AsyncStorage.getItem("zwirn.cache"))).toBeLessThan(2_000_000)
  })

  it("drops what another version stored", async () => {
    queryClient.setQueryData(keyOf(homeRoutes.home), "an old shape")
    await keepOnlyAnswersFor(owner)
    await AsyncStorage.mergeItem("zwirn.cache", JSON.stringify({ buster: "0" }))
    queryClient.clear()
    await restoreCache()
    expect(queryClient.getQueryCache().getAll()).toEqual([])
  })

  it("holds two pages of a long list, which is not refreshed behind the reader's back and shrinks when left", async () => {
    const asked = []
    const list = new InfiniteQueryObserver(queryClient, {
      queryKey: keyOf(listingRoutes.products),
      queryFn: async ({ pageParam }) => asked.push(pageParam) && `page ${pageParam}`,
      initialPageParam: 1,
      getNextPageParam: (_page, pages) => pages.length + 1,
      staleTime: 0,
    })
    const leave = list.subscribe(() => undefined)
    while (asked.length < 6) await list.fetchNextPage()
    queryClient.getQueryCache().onFocus()
    await keepOnlyAnswersFor(owner)
    expect([asked.length, queryClient.isFetching(), list.getCurrentResult().data.pages.length]).toEqual([6, 0, 6])
    expect((await storedOnPhone()).match(/page \d/g)).toEqual(["page 1", "page 2"])

    leave()
    await list.refetch()
    expect(asked.slice(6)).toEqual([1, 2])
  })

  it("is written when the app is left, emptied with the sign-out, and takes no late answer", async () => {
    const leaveApp = () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused))
    await keepOnlyAnswersFor(owner)
    const stop = keepCacheStored()
    queryClient.setQueryData(keyOf(orderRoutes.list), "her orders")
    leaveApp()
    await pause(0)
    expect(await storedOnPhone()).toContain("her orders")

    await forgetPerson()
    expect(await storedOnPhone()).not.toContain("her orders")
    queryClient.setQueryData(keyOf(orderRoutes.list), "her orders")
    leaveApp()
    await pause(0)
    expect(await storedOnPhone()).not.toContain("her orders")
    stop()
  })
})
