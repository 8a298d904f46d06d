import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { MAX_FONT_SCALE } from "@/theme/tokens"

// Widths with text at its usual size.
const RAIL = 112
const LIST = 320
const RECORD = { least: 368, wide: 520, twoColumns: 660 }

/** How the console shares out the window. Larger text counts as less room. */
export function useRoom() {
  const { left, right } = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)
  const room = (width - left - right) / scale
  const isStacked = room < RAIL + LIST + RECORD.least
  const forRecord = isStacked ? room : room - RAIL - LIST

  return {
    scale,
    railWidth: RAIL * scale,
    listWidth: LIST * scale,
    /** On a phone, the sections, a list and a record each have the screen to themselves. */
    isStacked,
    /** Whether a record has room for a table. */
    isWide: forRecord >= RECORD.wide,
    hasSideColumn: forRecord >= RECORD.twoColumns,
  }
}
