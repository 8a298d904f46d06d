import type { Category } from "@zwirn/contract/listing/routes"
import { View } from "react-native"
import { Picture } from "@/ui/media/Picture"
import { Chip } from "@/ui/primitives/Chip"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"

const PICTURE_WIDTH = 66

interface Props {
  category: Category
  /** The categories within it. */
  parts: Category[]
  onOpen: (category: Category) => void
}

export function CategoryRow({ category, parts, onOpen }: Props) {
  const link = { role: "link", label: category.name, onPress: () => onOpen(category) } as const
  return (
    <View className="flex-row">
      {/* For a finger only. A screen reader and the keyboard have the name. */}
      <Tappable {...link} aria-hidden tabIndex={-1} className="pr-4">
        <Picture source={category.image} width={PICTURE_WIDTH} className="rounded-tile" />
      </Tappable>
      <View className="flex-1">
        <Tappable {...link} className="min-h-11 grow flex-row items-center gap-2">
          <Text weight="semibold" className="flex-1">
            {category.name}
          </Text>
          <Icon name="chevron-right" size={18} colour="secondary" />
        </Tappable>
        {parts.length > 0 && (
          <View className="flex-row flex-wrap gap-2 pb-1">
            {parts.map((part) => (
              <Chip key={part.slug} role="link" label={part.name} onPress={() => onOpen(part)} />
            ))}
          </View>
        )}
      </View>
    </View>
  )
}
