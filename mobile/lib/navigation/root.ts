import { CommonActions, createNavigationContainerRef } from "@react-navigation/native"
import type { Routes } from "./routes"

export const rootNavigation = createNavigationContainerRef<Routes>()

export const goHome = () =>
  rootNavigation.navigate("Tabs", { screen: "HomeTab", params: { screen: "Home", pop: true } }, { pop: true })

export type Destination = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes]

/** Takes finished steps off the stack, so that "back" doesn't lead into them again. */
export function leaveSteps(steps: (keyof Routes)[], next?: Destination) {
  const state = rootNavigation.getRootState()
  if (!state) return
  const finished = new Set<string | undefined>([...steps, next?.name])
  const routes = [...state.routes.filter(({ name }) => !finished.has(name)), ...(next ? [next] : [])]
  rootNavigation.dispatch({ ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }), target: state.key })
}
