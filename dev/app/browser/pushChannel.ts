import { randomUUID } from "expo-crypto"
import { z } from "zod"
import type { BackgroundTask } from "@/lib/device/backgroundTask"
import type { PushChannel, PushMessage } from "@/lib/device/pushChannel"
import { currentLanguage } from "@/lib/i18n/language"

const PERMISSION = "dev.notifications"
const QUESTION = { de: "Darf Zwirn Ihnen Mitteilungen senden?", en: "Allow Zwirn to send you notifications?" }

type Handler = (message: PushMessage) => void
const [receivers, openers] = [new Set<Handler>(), new Set<Handler>()]
const timers = new Map<string, number>()

const listenWith = (handlers: Set<Handler>) => (handler: Handler) => {
  handlers.add(handler)
  return () => void handlers.delete(handler)
}

const element = (tag: string, className: string, textContent = "") =>
  Object.assign(document.createElement(tag), { className, textContent })

const tray = element("div", "fixed inset-x-2 top-2 z-50 mx-auto flex max-w-form flex-col gap-2")
tray.role = "log"

function drawBanner(message: PushMessage) {
  const banner = element("button", "flex flex-col rounded-sheet bg-ink px-4 py-3 text-left text-small text-surface")
  banner.append(element("span", "font-semibold", message.title), element("span", "font-regular", message.body))
  banner.onclick = () => {
    banner.remove()
    openers.forEach((open) => open(message))
  }
  tray.prepend(banner)
  document.body.append(tray)
  timers.delete(message.id)
  receivers.forEach((receive) => receive(message))
}

function withdraw(id: string) {
  clearTimeout(timers.get(id))
  timers.delete(id)
  return Promise.resolve()
}

const permission = () =>
  Promise.resolve(z.enum(["granted", "unasked", "refused"]).catch("unasked").parse(localStorage.getItem(PERMISSION)))

/** Draws banners over the page where a phone would show notifications. What is scheduled lasts while the page does. */
export const bannerPushChannel: PushChannel = {
  async register() {
    if ((await permission()) === "unasked") {
      localStorage.setItem(PERMISSION, confirm(QUESTION[currentLanguage()]) ? "granted" : "refused")
    }
    return (await permission()) === "granted" ? randomUUID() : null
  },
  onReceive: listenWith(receivers),
  onOpen: listenWith(openers),
  permission,
  async show(message, at) {
    await withdraw(message.id)
    if (at) timers.set(message.id, window.setTimeout(drawBanner, at - Date.now(), message))
    else drawBanner(message)
  },
  scheduledIds: () => Promise.resolve([...timers.keys()]),
  withdraw,
  async clear() {
    await Promise.all([...timers.keys()].map(withdraw))
    tray.replaceChildren()
  },
}

/** A closed page does nothing. */
export const noBackgroundTask: BackgroundTask = {
  define: () => undefined,
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
}
