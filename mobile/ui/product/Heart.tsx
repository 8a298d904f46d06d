import { cva } from "class-variance-authority"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { colours } from "@/theme/tokens"
import { Tappable } from "../primitives/Tappable"

// The icon font has no filled heart.
const OUTLINE = "M12 20.4 4.3 12.7a5.1 5.1 0 0 1 7.2-7.2l.5.5.5-.5a5.1 5.1 0 0 1 7.2 7.2Z"

const disc = cva("items-center justify-center rounded-full", {
  variants: { look: { plain: "", tile: "h-9 w-9 bg-surface", gallery: "h-11 w-11 bg-surface" } },
})

export type HeartLook = "plain" | "tile" | "gallery"

interface Props {
  label: string
  filled: boolean
  look?: HeartLook
  onPress: () => void
}

export function Heart({ label, filled, look = "tile", onPress }: Props) {
  const size = look === "gallery" ? 22 : 18
  const colour = filled ? colours.accent : colours.ink
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={filled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <View className={disc({ look })}>
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
          <Path d={OUTLINE} fill={filled ? colour : "none"} stroke={colour} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </View>
    </Tappable>
  )
}
