import { homeRoutes } from "@zwirn/contract/home/routes"

/** The first item of a section of the women's Home. */
export async function firstOnHome(shop, kind) {
  const { sections } = await shop.call(homeRoutes.home, { department: "women" })
  return sections.find((section) => section.kind === kind).items[0]
}
