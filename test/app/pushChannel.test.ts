// The production channel and the background task, run as the system runs them: with no screen.
import { beforeEach, describe, expect, it } from "@jest/globals"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { BackgroundTaskResult } from "expo-background-task"
import { Platform } from "react-native"
import { phone } from "@/adapters/phone"
import { createApp } from "@/app/createApp"
import { collectAlerts } from "@/features/alerts/collecting"
import { forgetPerson } from "@/features/auth/api"
import { beginSession } from "@/store/session"
import { clearPersonalStates } from "@/store/storedState"
import { campaignAlert, noNews, priceAlert, shippedAlert } from "../stand-in/alertSamples"
import { sampleId, session } from "../stand-in/samples"
import { standInPerTest } from "./support/app"
import { centre, pushTokens, scheduler } from "./support/notificationCentre"

const standIn = standInPerTest()
const isAndroid = Platform.OS === "android"

const start = () => void createApp({ apiUrl: standIn.url, ...phone })
beforeEach(start)

describe("register()", () => {
  it("asks once, gives a random token, and turns to no push service", async () => {
    expect(await phone.pushChannel.permission()).toBe("unasked")
    const token = await phone.pushChannel.register()
    expect(token).toMatch(/^[\da-f-]{36}$/)
    expect(await phone.pushChannel.register()).not.toBe(token)
    expect(centre.questions).toEqual([
      isAndroid
        ? { channels: ["sales", "orders", "priceDrops", "backInStock"] }
        : { channels: [], wishes: { allowAlert: true, allowSound: true } },
    ])
    expect(pushTokens.getDevicePushTokenAsync).not.toHaveBeenCalled()
  })

  it("gives nothing when refused", async () => {
    centre.allows = false
    expect([await phone.pushChannel.register(), await phone.pushChannel.register()]).toEqual([null, null])
    expect(await phone.pushChannel.permission()).toBe("refused")
  })
})

describe("with the app closed", () => {
  const serverHas = (news) => standIn.answer(alertRoutes.news, { ...noNews, wanted: true, ...news })

  function turnWith(news) {
    serverHas(news)
    return centre.backgroundTurn()
  }

  async function restart() {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
    await clearPersonalStates()
    await AsyncStorage.multiSet(stored)
    start()
  }

  const minutesUntil = ({ id }) => Math.round((centre.scheduled.get(id).trigger.timestamp - Date.now()) / 60_000)
  const sameDay = { ...campaignAlert, id: sampleId(80), title: "Boots", at: "2027-03-26T15:00:00.000Z" }

  beforeEach(async () => {
    centre.allow()
    await beginSession(session)
    serverHas({})
    await collectAlerts()
  })

  it("a new alert shows once, across turns and restarts", async () => {
    expect([...centre.tasks.values()]).toEqual([{ minimumInterval: 15 }])
    serverHas({ due: [shippedAlert] })
    const [result] = await Promise.all([centre.backgroundTurn(), collectAlerts(), collectAlerts()])
    expect(result).toBe(BackgroundTaskResult.Success)
    await restart()
    await turnWith({ due: [priceAlert, shippedAlert] })

    expect(centre.everShown).toEqual([shippedAlert.title, priceAlert.title])
    expect(centre.tray[0]).toEqual({
      identifier: shippedAlert.id,
      content: { title: shippedAlert.title, body: shippedAlert.body, data: shippedAlert.target, sound: true },
      trigger: isAndroid ? { type: "channel", channelId: "orders" } : null,
    })
  })

  it("a campaign is scheduled by the server's clock, moved, and withdrawn", async () => {
    await turnWith({ upcoming: [campaignAlert] })
    expect(minutesUntil(campaignAlert)).toBe(60)
    expect(centre.scheduled.get(campaignAlert.id).trigger).toMatchObject({ type: "date", channelId: "sales" })
    await turnWith({ upcoming: [{ ...campaignAlert, at: "2027-03-26T11:00:00.000Z" }] })
    expect(minutesUntil(campaignAlert)).toBe(180)
    await turnWith({ upcoming: [sameDay] })
    expect([...centre.scheduled.keys()]).toEqual([sameDay.id])
    await turnWith({ due: [campaignAlert] })
    expect([centre.scheduled.size, centre.everShown]).toEqual([0, ["Coats"]])
  })

  it("a campaign that has fired shows no second time, and neither does another of its day", async () => {
    await turnWith({ upcoming: [campaignAlert] })
    centre.fire(campaignAlert.id)
    await restart()
    await turnWith({ due: [campaignAlert] })
    await turnWith({ upcoming: [sameDay] })
    expect(centre.scheduled.size).toBe(0)
    await turnWith({ due: [sameDay] })
    expect(centre.everShown).toEqual(["Coats"])
  })

  it("a campaign that the system is late with stays scheduled until it is due, and then shows in its place", async () => {
    await turnWith({ upcoming: [campaignAlert] })
    expect(await turnWith({ now: campaignAlert.at, upcoming: [campaignAlert] })).toBe(BackgroundTaskResult.Success)
    expect(centre.scheduled.size).toBe(1)
    await turnWith({ now: campaignAlert.at, due: [campaignAlert], upcoming: [campaignAlert] })
    expect([centre.scheduled.size, centre.everShown]).toEqual([0, ["Coats"]])
  })

  it("many price drops make one notification, beside the order's", async () => {
    const drops = Array.from({ length: 40 }, (_, index) => ({ ...priceAlert, id: sampleId(100 + index) }))
    await turnWith({ due: [shippedAlert, ...drops] })
    await centre.backgroundTurn()
    expect(centre.everShown).toEqual([shippedAlert.title, "Price drops"])
  })

  it("a turn that fails loses nothing", async () => {
    await turnWith({ upcoming: [campaignAlert] })
    standIn.fail()
    expect(await centre.backgroundTurn()).toBe(BackgroundTaskResult.Failed)
    expect(centre.scheduled.size).toBe(1)

    standIn.recover()
    scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed to schedule the notification"))
    expect(await turnWith({ due: [shippedAlert] })).toBe(BackgroundTaskResult.Failed)
    await centre.backgroundTurn()
    expect(centre.everShown).toEqual([shippedAlert.title])
  })

  it.each([
    ["the toggles go off", () => standIn.recover(alertRoutes.news)],
    ["the session ends", () => standIn.refuse(alertRoutes.news, 401, { message: "Please sign in." })],
  ])("everything stops when %s", async (_when, happen) => {
    await turnWith({ due: [shippedAlert], upcoming: [campaignAlert] })
    happen()
    await centre.backgroundTurn()
    expect([centre.scheduled.size, centre.tray.length, centre.tasks.size]).toEqual([0, 0, 0])
  })

  it("signing out clears all, a late answer brings nothing back, and signing in repeats nothing", async () => {
    await turnWith({ due: [shippedAlert], upcoming: [campaignAlert] })
    await Promise.all([collectAlerts(), forgetPerson()])
    expect([centre.scheduled.size, centre.tray.length, centre.tasks.size]).toEqual([0, 0, 0])

    await beginSession(session)
    await collectAlerts()
    expect([centre.scheduled.size, centre.everShown, centre.questions]).toEqual([1, [shippedAlert.title], []])
  })
})
