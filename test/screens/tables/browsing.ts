import { homeRoutes } from "@zwirn/contract/home/routes"

export const browsingScreens = [{ name: "home/women", path: "/women", calls: [homeRoutes.home] }]
