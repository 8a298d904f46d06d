import { button } from "../../../browser/support/steps"

/** Names the entries of one part of the console, and has all of them visited by one role. */
export const entriesOf = (part, as, entries) =>
  entries.map((entry) => ({ as, ...entry, name: `console/${part}/${entry.name}` }))

/** A section's list. The demo shop fills them all, so an empty one is brought about in its answer. */
export const listOf = (section, route) => ({
  name: section,
  path: `/console/${section}`,
  calls: [route],
  screenfuls: 1,
  empty: {
    async path({ page }) {
      await page.route(
        ({ pathname }) => pathname === route.path,
        async (call) => call.fulfill({ response: await call.fetch(), json: { items: [], nextCursor: null } }),
        { times: 1 },
      )
      return `/console/${section}`
    },
  },
})

/** The path of the first record that `from` selects. */
export const recordIn =
  (section, from) =>
  async ({ shop }) =>
    `/console/${section}/${(await shop.db.one(`SELECT id FROM ${from} LIMIT 1`)).id}`

/** Steps that press buttons, each named in German and English. */
export const pressing =
  (...names) =>
  async ({ page, say }) => {
    for (const name of names)
      await button(page, say(...name))
        .last()
        .click()
  }
