import { beforeEach, describe, expect, it } from "@jest/globals"
import { act, screen, waitFor } from "@testing-library/react-native"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { openURL } from "expo-linking"
import { outdate } from "@/lib/api/queries"
import { order } from "../stand-in/orderSamples"
import { sampleId } from "../stand-in/samples"
import { ticket } from "../stand-in/ticketSamples"
import { openApp, passTime, press, standInPerTest, takeOverTimers, type } from "./support/app"
import { signInAs } from "./support/staff"

const standIn = standInPerTest()

const sentTo = (route) => standIn.callsTo(route).map(({ body }) => body)

async function sendMessage(query = "") {
  await openApp(standIn, `contact/new${query}`, { signedIn: true })
  await type("Subject", "Size")
  await type("Your message", "Two\nlines")
  await press("Send message")
}

it("the call button dials the number, and names it on a device that can't", async () => {
  standIn.answer(supportRoutes.contact, { phone: "+49 (0) 800 / 12-34", email: "service@zwirn.example" })
  openURL.mockRejectedValueOnce(new Error("No app for tel:"))
  await openApp(standIn, "contact")
  await press(/^Call us/)
  expect(openURL).toHaveBeenLastCalledWith("tel:+498001234")
  expect(await screen.findByText(/can't make calls/)).toBeOnTheScreen()
})

describe("a new message", () => {
  it("has the order that its link names", async () => {
    await sendMessage(`?orderId=${order.id}`)
    await screen.findByText("Enquiry S-10001")
    expect(sentTo(supportRoutes.openTicket)).toMatchObject([{ subject: "Size", text: "Two\nlines", orderId: order.id }])
  })

  it("is sent under the same id after a time-out", async () => {
    takeOverTimers()
    standIn.slow(supportRoutes.openTicket)
    await sendMessage()
    await waitFor(() => expect(sentTo(supportRoutes.openTicket)).toHaveLength(1))
    await passTime(15_000)
    standIn.recover(supportRoutes.openTicket)
    await press("Try again")
    await screen.findByText("Enquiry S-10001")
    const [first, second] = sentTo(supportRoutes.openTicket)
    expect(first.messageId).toBeDefined()
    expect(second).toEqual(first)
  })

  it.each([403, 409, 422])("stays in the form after a %i, with the server's words", async (status) => {
    standIn.refuse(supportRoutes.openTicket, status, { message: "The server's own words." })
    await sendMessage()
    await screen.findByText("The server's own words.")
    expect(screen.getByLabelText("Your message").props.value).toBe("Two\nlines")
  })
})

it("a reply that is reworded after a failure gets a new id, so that the server doesn't drop it", async () => {
  standIn.refuse(supportRoutes.reply, 500, { message: "A fault." })
  await openApp(standIn, `tickets/${ticket.id}`, { signedIn: true })
  for (const [earlier, text] of ["Size M", "Size L"].entries()) {
    await type("Your message", text)
    await press("Send message")
    await waitFor(() => expect(sentTo(supportRoutes.reply)).toHaveLength(earlier + 1))
    await screen.findByText("A fault.")
  }
  const [first, second] = sentTo(supportRoutes.reply)
  expect(second.messageId).not.toBe(first.messageId)
})

describe.each([
  ["as it is sent", supportRoutes.reply, () => press("Send message")],
  ["as the conversation is read again", supportRoutes.ticket, () => act(() => outdate(supportRoutes.ticket))],
])("a reply whose session ends %s", (_when, route, setOff) => {
  beforeEach(async () => {
    await openApp(standIn, `tickets/${ticket.id}`, { signedIn: true })
    await type("Your message", "Size M, please")
    standIn.refuse(route, 401, { code: "session_ended", message: "Please sign in again." })
    await setOff()
    await screen.findByText("Please sign in again.")
    standIn.recover(route)
  })

  it("is still there after signing in again", async () => {
    await signInAs(standIn, {})
    expect(await screen.findByLabelText("Your message")).toHaveDisplayValue("Size M, please")
    expect(screen.queryByText("Please sign in again.")).toBeNull()
  })

  it("is not shown to someone else who signs in", async () => {
    await signInAs(standIn, { id: sampleId(61) })
    expect(await screen.findByLabelText("Your message")).toHaveDisplayValue("")
  })
})
