import Svg, { Line } from "react-native-svg"
import { colours } from "@/theme/tokens"

/** Zwirn's dashed seam. iOS draws no dashed border on a single side, so it is a line. */
export function Stitch() {
  return (
    <Svg aria-hidden height={2} width="100%">
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colours.accent} strokeWidth={2} strokeDasharray="7 5" />
    </Svg>
  )
}
