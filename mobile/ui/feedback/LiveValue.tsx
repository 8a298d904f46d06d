import { useEffect, useRef, type ReactNode } from "react"
import { Platform, View } from "react-native"
import { announce } from "./useAnnouncement"

interface Props {
  /** What the children show, in words. */
  spoken: string
  className?: string
  children: ReactNode
}

/** A screen reader says this value whenever it changes. iOS knows no live regions, and has to be told. */
export function LiveValue({ spoken, ...props }: Props) {
  const said = useRef(spoken)
  useEffect(() => {
    if (Platform.OS === "ios" && spoken !== said.current) announce(spoken)
    said.current = spoken
  }, [spoken])
  return <View {...props} accessible aria-live="polite" />
}
