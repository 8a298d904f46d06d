import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon, type IconName } from "../primitives/Icon"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"

export interface Tab {
  label: string
  icon: IconName
  selected: boolean
  onPress: () => void
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <View role="tablist" className="w-full max-w-form flex-row self-center">
        {tabs.map(({ label, icon, selected, onPress }) => (
          <Tappable
            key={icon}
            role="tab"
            label={label}
            aria-selected={selected}
            // The labels hardly grow. With large text, iOS shows one enlarged under a resting finger.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            className="min-h-14 flex-1 items-center justify-center gap-0.5"
          >
            <Icon name={icon} size={22} colour={selected ? "ink" : "muted"} />
            <Text
              size="caption"
              weight={selected ? "bold" : "regular"}
              tone={selected ? "ink" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  )
}
