import { browsingScreens } from "./browsing"
import { consoleScreens } from "./console"
import { serviceScreens } from "./service/screens"

export const screens = [...browsingScreens, ...serviceScreens, ...consoleScreens]
