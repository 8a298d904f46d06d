import { barsOf, CODE_MODULES, QUIET_MODULES } from "@zwirn/contract/eanBars"
import { PixelRatio } from "react-native"
import Svg, { Path } from "react-native-svg"
import { colours } from "@/theme/tokens"

const MODULES = CODE_MODULES + 2 * QUIET_MODULES
const HEIGHT = 100

/** An EAN-13 with its quiet zones, as wide as `room` allows while every bar covers whole pixels. */
export function Barcode({ ean, room }: { ean: string; room: number }) {
  const moduleWidth = Math.floor((room * PixelRatio.get()) / MODULES) / PixelRatio.get()
  const outline = barsOf(ean)
    .map(({ start, width }) => `M${(QUIET_MODULES + start) * moduleWidth} 0v${HEIGHT}h${width * moduleWidth}V0z`)
    .join("")

  return (
    <Svg aria-hidden width={MODULES * moduleWidth} height={HEIGHT}>
      <Path d={outline} fill={colours.ink} />
    </Svg>
  )
}
