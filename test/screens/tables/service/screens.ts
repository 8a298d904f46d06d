import { accountScreens } from "./account"
import { cardScreens } from "./card"
import { helpScreens } from "./help"
import { inStoreScreens } from "./inStore"
import { orderScreens } from "./orders"

export const serviceScreens = [...accountScreens, ...orderScreens, ...cardScreens, ...inStoreScreens, ...helpScreens]
