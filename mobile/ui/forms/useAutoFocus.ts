import { use, useEffect, useRef, type ComponentRef } from "react"
import type { TextInput } from "react-native"
import { OverlayIsShown } from "../layout/Overlay"

/** In an overlay the focus waits until that has appeared, since Android raises no keyboard for a window before then. */
export function useAutoFocus(isWanted = false) {
  const input = useRef<ComponentRef<typeof TextInput>>(null)
  const isShown = use(OverlayIsShown)
  useEffect(() => {
    if (isWanted && isShown) input.current?.focus()
  }, [isWanted, isShown])
  return [input, isWanted && isShown === undefined] as const
}
