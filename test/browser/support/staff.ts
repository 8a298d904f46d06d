import { readFile } from "node:fs/promises"
import { DEMO_PASSWORD, demoLogins } from "../../../dev/demo/logins"
import { button, openAs } from "./steps"

export const TABLET = { width: 1180, height: 820 }

export const openConsole = (page, role, path) => openAs(page, demoLogins[role].email, `/console/${path}`, DEMO_PASSWORD)

/** Answers the question that the app asks before something that can't be undone. */
export const confirm = (page, action) => button(page.getByRole("dialog"), action).click()

export async function chooseFile(page, label, name, content, mimeType = "application/octet-stream") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()])
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) })
}

export async function downloaded(page, label) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, label).click()])
  return readFile(await download.path(), "utf8")
}
