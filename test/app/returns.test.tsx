import { expect, it, jest } from "@jest/globals"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { cleanup, screen, waitFor } from "@testing-library/react-native"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { forgetPerson } from "@/features/auth/api"
import { queryClient } from "@/lib/api/queryClient"
import { deliveredOrder, orderReturn } from "../stand-in/orderSamples"
import { openApp, press, standInPerTest } from "./support/app"

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }))

const standIn = standInPerTest()

async function openReturn() {
  standIn.answer(orderRoutes.order, { ...deliveredOrder, canReturn: false, returns: [orderReturn] })
  await openApp(standIn, `orders/${deliveredOrder.id}/returns/${orderReturn.id}`, { signedIn: true })
  await screen.findByLabelText("Drop-off QR code")
}

it("a return shows its refund first, needs a reason, and is sent again under the same id", async () => {
  standIn.answer(orderRoutes.order, deliveredOrder)
  standIn.refuse(returnRoutes.request, 500, { message: "Something went wrong." })
  await openApp(standIn, `orders/${deliveredOrder.id}/return`, { signedIn: true })
  await press("Return this", "checkbox")
  expect(await screen.findByText("€54.94")).toBeOnTheScreen()
  await press("Request the return")
  expect(await screen.findByText("Please give a reason for each item.")).toBeOnTheScreen()

  await press("Doesn't fit", "radio")
  await press("Request the return")
  await screen.findByText("Something went wrong.")
  await press("Request the return")
  await waitFor(() => expect(standIn.callsTo(returnRoutes.request)).toHaveLength(2))
  const [first, second] = standIn.callsTo(returnRoutes.request).map(({ body }) => body)
  expect(first).toMatchObject({ returnId: expect.any(String), items: [{ qty: 1, reason: "size" }] })
  expect(second).toEqual(first)

  // It may be accepted before its label can be issued.
  await screen.findByText("Something went wrong.")
  standIn.answer(returnRoutes.request, { ...orderReturn, id: first.returnId, status: "requested", label: null })
  await press("Request the return")
  expect(await screen.findByText(/The label will follow by e-mail/)).toBeOnTheScreen()
})

it("leaving a return with chosen items asks first", async () => {
  standIn.answer(orderRoutes.order, deliveredOrder)
  await openApp(standIn, `orders/${deliveredOrder.id}/return`, { signedIn: true })
  await press("Return this", "checkbox")
  await press("Back")
  expect(await screen.findByText("Discard your entries?")).toBeOnTheScreen()
  await press("Cancel")
})

it("the label is printed on A4 and shared as a named PDF, which goes on sign-out", async () => {
  const printed = new File(Paths.cache, "printed.pdf")
  printToFileAsync.mockImplementation(async () => {
    printed.create()
    await printed.write("%PDF")
    return { uri: printed.uri }
  })
  await openReturn()
  await press("Return label (PDF)")

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Zwirn-R-104382-1\.pdf$/), {
      mimeType: "application/pdf",
    }),
  )
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    html: expect.stringContaining("Şahin &lt;b&gt;Łukasiewicz-Groß"),
  })
  const shared = new File(shareAsync.mock.lastCall[0])
  expect([await shared.text(), printed.exists]).toEqual(["%PDF", false])
  await forgetPerson()
  expect(shared.exists).toBe(false)
})

it("the drop-off code opens offline, even when the cache is gone", async () => {
  await openReturn()
  await cleanup()
  queryClient.clear()
  await AsyncStorage.removeItem("zwirn.cache")

  standIn.fail()
  await openApp(standIn, "orders")
  await press(/^Return R-104382-1/)
  expect(await screen.findByLabelText("Drop-off QR code")).toBeOnTheScreen()
})
