import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import type { Aim } from "@/lib/photoCuts"
import { colours, radii } from "@/theme/tokens"

// Dark enough for white text to keep its contrast over a white wall.
const SHADE_OPACITY = 0.62

function outlineOf({ preview, frame }: Aim, radius: number) {
  const corner = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`
  const [across, down] = [frame.width - 2 * radius, frame.height - 2 * radius]
  return [
    `M${(preview.width - across) / 2} ${(preview.height - frame.height) / 2}`,
    `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`,
  ].join("")
}

/** Shades the preview around the frame. The frame is centred, so it stays in place however a phone turns its photo. */
export function GuideFrame({ aim }: { aim: Aim }) {
  const { width, height } = aim.preview
  const outline = outlineOf(aim, radii.sheet)
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0z${outline}`}
          fillRule="evenodd"
          fill={colours.ink}
          opacity={SHADE_OPACITY}
        />
        <Path d={outline} fill="none" stroke={colours.surface} strokeWidth={2} />
      </Svg>
    </View>
  )
}
