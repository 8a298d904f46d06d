import Feather from "@expo/vector-icons/Feather"
import { colours, type Colour } from "@/theme/tokens"

export type IconName = keyof typeof Feather.glyphMap

/** Always a decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, colour = "ink" }: { name: IconName; size?: number; colour?: Colour }) {
  return <Feather aria-hidden name={name} size={size} color={colours[colour]} />
}
