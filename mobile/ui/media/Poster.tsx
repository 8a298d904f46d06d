import { View } from "react-native"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"
import { Picture } from "./Picture"

interface Props {
  title: string
  detail?: string
  image: string | null
  width: number
  height?: number
  /** Missing in a preview. */
  onPress?: () => void
}

/** A picture with a caption that leads somewhere: a category, a trend, an outfit. */
export function Poster({ title, detail, image, width, height, onPress }: Props) {
  return (
    <Tappable
      role="link"
      label={detail ? `${title}, ${detail}` : title}
      onPress={() => onPress?.()}
      disabled={!onPress}
      className="gap-2"
      style={{ width }}
    >
      <Picture source={image} width={width} height={height} className="rounded-tile" />
      <View>
        <Text size="small" weight="semibold" numberOfLines={detail ? 1 : 2}>
          {title}
        </Text>
        {detail ? (
          <Text size="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </Tappable>
  )
}
