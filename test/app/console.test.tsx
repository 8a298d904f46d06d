import { beforeEach, describe, expect, it, jest } from "@jest/globals"
import { act, screen, waitFor } from "@testing-library/react-native"
import { auditRoutes } from "@zwirn/contract/audit/routes"
import { MAX_STATEMENT_BYTES } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { deskRoutes } from "@zwirn/contract/desk/routes"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { refreshConsole } from "@/features/consoleKit/api"
import { queryClient } from "@/lib/api/queryClient"
import { keepOnlyAnswersFor } from "@/lib/api/storedCache"
import { goHome, rootNavigation } from "@/lib/navigation/root"
import { membership } from "../stand-in/cardSamples"
import { deliveredOrder, orderReturn } from "../stand-in/orderSamples"
import { sampleId, session, variant } from "../stand-in/samples"
import { ticket as customersTicket } from "../stand-in/ticketSamples"
import { press, standInPerTest, storedOnPhone, type } from "./support/app"
import { confirm, openConsole, pageOf, signInAs } from "./support/staff"

const standIn = standInPerTest()

const customer = {
  id: sampleId(70),
  email: "ida@kunden.example",
  firstName: "Ida",
  lastName: "Kessler",
  language: "en",
}
const ticket = { ...customersTicket, customer, statusSince: customersTicket.lastMessageAt, version: 1 }
const card = { ...membership.card, id: sampleId(71), version: 1, birthDate: "1988-04-12", holder: null, linkedAt: null }

const sentTo = (route) => standIn.callsTo(route).map(({ body }) => body)
const place = () => rootNavigation.getCurrentRoute().params
// This is what React Navigation does with Android's back button.
const goBack = () => act(async () => rootNavigation.goBack())

beforeEach(() => {
  standIn.answer(deskRoutes.waiting, { tickets: 1, claims: 0, payments: 0, bankFiles: 0 })
  standIn.answer(staffSupportRoutes.queue, { ...pageOf(ticket), openCount: 1 })
  standIn.answer(staffSupportRoutes.ticket, ticket)
  standIn.answer(cardRoutes.record, card)
  for (const route of [cardRoutes.search, bankingRoutes.unmatched, auditRoutes.agent]) standIn.answer(route, pageOf())
})

const openAs = (role, path, parts = {}) => openConsole(standIn, role, path, parts)

it("a customer is kept out, and the app asks the server nothing of the staff's", async () => {
  await openAs("customer", "console/tickets")
  expect(await screen.findByText("For staff only")).toBeOnTheScreen()
  expect(standIn.callsTo(staffSupportRoutes.queue)).toEqual([])
})

it("a merchandiser has none of the agent's sections", async () => {
  await openAs("merchandiser", `console/tickets/${ticket.id}`)
  expect(await screen.findByText("This section isn't available")).toBeOnTheScreen()
  expect(standIn.callsTo(staffSupportRoutes.ticket)).toEqual([])
})

it("signing in opens the console, and the back button leads up through it and out", async () => {
  await openAs("agent", "account")
  await press("Tickets, 1 waiting")
  await press(/^Ida Kessler/)
  await screen.findByLabelText("Your answer")

  await goBack()
  expect(place()).toEqual({ section: "tickets" })
  await goBack()
  await screen.findByRole("button", { name: "Tickets, 1 waiting" })
  await goBack()
  expect(await screen.findByRole("button", { name: /^Staff console/ })).toBeOnTheScreen()
})

describe("an unsent answer", () => {
  beforeEach(async () => {
    await openAs("agent", `console/tickets/${ticket.id}`)
    await type("Your answer", "It runs true to size.")
  })

  it.each([
    ["the back button", () => rootNavigation.goBack()],
    ["a link to another section", () => rootNavigation.navigate("Console", { section: "cards" })],
    ["the way to the shop", goHome],
  ])("is not lost by %s without a question", async (_way, leave) => {
    await act(async () => leave())
    await press("Cancel")
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("It runs true to size.")
    expect(place()).toEqual({ section: "tickets", recordId: ticket.id })

    await act(async () => leave())
    await press("Discard")
    await waitFor(() => expect(screen.queryByLabelText("Your answer")).toBeNull())
  })

  describe("when the session has ended", () => {
    beforeEach(async () => {
      standIn.refuse(staffSupportRoutes.answer, 401, { code: "session_ended", message: "Please sign in again." })
      await press("Send the answer")
      await screen.findByText("Please sign in again.")
    })

    it("is still there after signing in again, even if the ticket can't be read anew", async () => {
      standIn.fail(staffSupportRoutes.ticket)
      await signInAs(standIn, { role: "agent" })
      expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("It runs true to size.")
      expect(screen.getByText(/your session had ended/)).toBeOnTheScreen()

      await goBack()
      expect(await screen.findByText("Discard your entries?")).toBeOnTheScreen()
      await press("Cancel")
    })

    it("is not shown to a colleague who signs in instead", async () => {
      await signInAs(standIn, { role: "agent", id: sampleId(72) })
      expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("")
    })
  })

  it("is sent again under the same id, for the version that the agent had read", async () => {
    standIn.answer(staffSupportRoutes.ticket, {
      ...ticket,
      version: 2,
      messages: [...ticket.messages, { ...ticket.messages[0], position: 9 }],
    })
    await act(refreshConsole)
    standIn.fail(staffSupportRoutes.answer)
    await press("Send the answer")
    await screen.findByRole("button", { name: "Try again" })
    standIn.answer(staffSupportRoutes.answer, ticket)
    await press("Try again")

    await screen.findByText("Answer sent")
    const [first, second] = sentTo(staffSupportRoutes.answer)
    expect(second).toEqual({ text: "It runs true to size.", version: 1, messageId: first.messageId })
  })
})

it("an editor keeps its version through a refresh, and then lays its changes over a colleague's", async () => {
  await openAs("agent", `console/cards/${card.id}`)
  await type("Date of birth", "4.12.1988")
  const current = { ...card, version: 2, tier: "standard" }
  standIn.answer(cardRoutes.record, current)
  await act(refreshConsole)

  standIn.refuse(cardRoutes.change, 409, { message: "Changed.", current })
  await press("Save")
  await screen.findByText(/someone else was quicker/)
  const saved = { ...current, version: 3, birthDate: "1988-12-04" }
  for (const route of [cardRoutes.change, cardRoutes.record]) standIn.answer(route, saved)
  await press("Save")

  await screen.findByText("Saved")
  expect(sentTo(cardRoutes.change)).toEqual([
    { version: 1, tier: "premium", birthDate: "1988-12-04" },
    { version: 2, tier: "standard", birthDate: "1988-12-04" },
  ])
  await waitFor(() => expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("04.12.1988"))
})

it("a button whose call got no answer offers another try, and asks again before it", async () => {
  await openAs("agent", `console/cards/${card.id}`)
  standIn.fail(cardRoutes.change)
  await press("Block the card")
  await confirm("Block the card")
  await screen.findByText("Try again")
  for (const route of [cardRoutes.change, cardRoutes.record]) standIn.answer(route, { ...card, status: "blocked" })
  await press("Try again")
  await confirm("Block the card")
  expect(await screen.findByText("Lift the block")).toBeOnTheScreen()
})

it("a late answer doesn't lead away from what was opened meanwhile", async () => {
  await openAs("agent", `console/cards/${card.id}`)
  standIn.answer(cardRoutes.replace, { ...card, id: sampleId(73) })
  await press("Issue a replacement")
  const answerRefresh = standIn.slow(cardRoutes.record)
  await confirm("Issue a replacement")
  await waitFor(() => expect(standIn.callsTo(cardRoutes.record)).toHaveLength(2))
  await act(async () => rootNavigation.navigate("Console", { section: "tickets", recordId: ticket.id }))
  await type("Your answer", "It runs true to size.")

  answerRefresh()
  await screen.findByText("Replaced by a new card")
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("It runs true to size.")
})

it("a return that is not fit for sale is accepted without going back into stock", async () => {
  const items = deliveredOrder.items.map((item) => ({ ...item, ean: variant.ean }))
  standIn.answer(staffOrderRoutes.order, { ...deliveredOrder, items, customer: null, returns: [orderReturn] })
  standIn.answer(warehouseRoutes.eventByHand, { outcome: "applied" })
  await openAs("agent", `console/orders/${deliveredOrder.id}`)
  await press("Receive")
  await press("Decrease quantity")
  await press("Accept and refund")
  await screen.findByText(/Accept at least one piece/)
  await press("Increase quantity")
  await press("Put back on sale", "checkbox")
  await press("Accept and refund")

  await screen.findByText("Booked")
  expect(sentTo(warehouseRoutes.eventByHand).map(({ data }) => data)).toEqual([
    { returnCode: orderReturn.code, restock: false },
  ])
})

it("no staff answer is stored on the phone, even if its query forgets to say so", async () => {
  await openAs("agent", `console/tickets/${ticket.id}`)
  await screen.findByLabelText("Your answer")
  for (const query of queryClient.getQueryCache().getAll()) query.setOptions({ ...query.options, meta: undefined })

  await act(() => keepOnlyAnswersFor(session.user.id))

  expect(await storedOnPhone()).toContain("queryKey")
  expect(await storedOnPhone()).not.toMatch(/Kessler|\/staff/)
})

it("a statement past the limit is refused unread, and its copy is removed", async () => {
  const file = { name: "year.xml", size: MAX_STATEMENT_BYTES + 1, read: jest.fn(), discard: jest.fn() }
  await openAs("agent", "console/payments/new", { pickFile: async () => file })
  await press("Choose a file")
  expect(await screen.findByText(/larger than \d+ MB/)).toBeOnTheScreen()
  expect(file.read).not.toHaveBeenCalled()
  expect(file.discard).toHaveBeenCalled()
})
