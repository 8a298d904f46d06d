import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { widths } from "@/theme/tokens"

const USUAL_PHONE_WIDTH = 360
const TABLET_WIDTH = 720

/** The centred column that content keeps to, and the room on either side of it. */
export function useColumn() {
  const { left, right } = useSafeAreaInsets()
  const available = useWindowDimensions().width - left - right
  const width = Math.min(available, widths.shop)
  return { width, margin: (available - width) / 2, isNarrow: width < USUAL_PHONE_WIDTH, isWide: width >= TABLET_WIDTH }
}
