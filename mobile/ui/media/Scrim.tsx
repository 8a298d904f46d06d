import { useId } from "react"
import { View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"
import { colours } from "@/theme/tokens"

/** Darkens a picture's left side, so that white words can be read on whatever it shows. */
export function Scrim() {
  const id = useId()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            <Stop offset={0.2} stopColor={colours.ink} stopOpacity={0.45} />
            <Stop offset={0.7} stopColor={colours.ink} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  )
}
