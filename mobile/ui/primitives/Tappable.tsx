import { useState, type ReactNode } from "react"
import { Platform, Pressable, type PressableProps, type ViewStyle } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { feelTap } from "../feedback/haptics"

export interface TappableProps extends Omit<PressableProps, "style" | "children" | "onPress" | "aria-label"> {
  /** What a screen reader says. */
  label: string
  onPress: () => void
  style?: ViewStyle
  children?: ReactNode
}

const DIMMED: ViewStyle = { opacity: 0.75 }
const PRESSED: ViewStyle = { ...DIMMED, transform: [{ scale: 0.98 }] }

/** The base of every control: it has a role and a label, and answers a press to the eye and to the finger. */
export function Tappable({ label, role = "button", onPress, style, ...props }: TappableProps) {
  const [isPressed, setPressed] = useState(false)
  const pressedStyle = useReducedMotion() ? DIMMED : PRESSED

  return (
    <Pressable
      {...props}
      // iOS has no trait for a tab, and VoiceOver would read one as plain text.
      role={role === "tab" && Platform.OS === "ios" ? "button" : role}
      aria-label={label}
      style={isPressed ? { ...style, ...pressedStyle } : style}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      onPress={() => {
        feelTap()
        onPress()
      }}
    />
  )
}
