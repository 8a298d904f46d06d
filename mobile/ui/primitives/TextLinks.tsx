import { View } from "react-native"
import type { Tone } from "./Text"
import { TextLink } from "./TextLink"

/** Small links in a row that wraps. Their padding is the gap, so that even a short one is wide enough for a thumb. */
export function TextLinks({ links, tone }: { links: { label: string; onPress: () => void }[]; tone?: Tone }) {
  return (
    <View className="-mx-2 flex-row flex-wrap">
      {links.map((link) => (
        <TextLink key={link.label} {...link} tone={tone} className="px-2" />
      ))}
    </View>
  )
}
