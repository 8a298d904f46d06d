const sessions = new WeakMap()

/** Gives the page a view's size, and the room that its status bar and home bar take. */
export async function resize(page, { width, height, insets }) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page))
  await sessions.get(page).send("Emulation.setSafeAreaInsetsOverride", { insets })
  await page.setViewportSize({ width, height })
}
