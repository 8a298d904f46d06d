import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { widths } from "@/theme/tokens"

const TABLET_WIDTH = 720

/** The centred column that content keeps to, and the room on either side of it. */
export function useColumn() {
  const { left, right } = useSafeAreaInsets()
  const available = useWindowDimensions().width - left - right
  const width = Math.min(available, widths.shop)
  return { width, margin: (available - width) / 2, isWide: width >= TABLET_WIDTH }
}
