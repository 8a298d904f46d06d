import { colourFamilyTable, type ColourFamily } from "@zwirn/contract/catalogue/colourFamilies"
import { View } from "react-native"
import { colours } from "@/theme/tokens"

const MIXED: ColourFamily[] = ["red", "yellow", "green", "blue"]

/** The dot of a colour family. */
export function Swatch({ family }: { family: ColourFamily }) {
  const shades = family === "multi" ? MIXED : [family]
  return (
    <View className="h-[18px] w-[18px] flex-row overflow-hidden rounded-full border border-outline">
      {shades.map((shade) => (
        <View
          key={shade}
          className="flex-1"
          style={{ backgroundColor: colourFamilyTable[shade].shades[0]?.[0] ?? colours.raised }}
        />
      ))}
    </View>
  )
}
