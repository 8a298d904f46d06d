import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { MAX_FONT_SCALE, typeScale } from "@/theme/tokens"

/** Keeps a mark level with the first line of the text beside it, however large the phone draws that. */
export function FirstLine({ of, children }: { of: "body" | "small"; children: ReactNode }) {
  const [, lineHeight] = typeScale[of]
  const minHeight = lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  return (
    <View className="items-center justify-center self-start" style={{ minHeight }}>
      {children}
    </View>
  )
}
