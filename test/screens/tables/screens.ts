import { browsingScreens } from "./browsing"
import { consoleScreens } from "./console"
import { serviceScreens } from "./service"

export const screens = [...browsingScreens, ...serviceScreens, ...consoleScreens]
