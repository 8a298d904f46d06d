import { useWindowDimensions } from "react-native"

const LARGE_FONT_SCALE = 1.4

/** Whether the phone's text is so large that what stands side by side should be stacked. */
export const useLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE
