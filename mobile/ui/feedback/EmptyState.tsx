import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon, type IconName } from "../primitives/Icon"
import { Heading, Text } from "../primitives/Text"

interface Props {
  icon: IconName
  title: string
  hint?: string
  /** The way on. */
  children?: ReactNode
}

/** Fills the place of content that isn't there. */
export function EmptyState({ icon, title, hint, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-6 py-10"
    >
      <View className="w-full max-w-[360px] items-center gap-2" style={{ marginBottom: bottom }}>
        <View className="mb-3 h-20 w-20 items-center justify-center rounded-full border-[1.5px] border-dashed border-accent">
          <Icon name={icon} size={28} />
        </View>
        <Heading level={2} className="text-center">
          {title}
        </Heading>
        {hint ? (
          <Text tone="secondary" className="text-center">
            {hint}
          </Text>
        ) : null}
        {children && <View className="mt-4 w-full gap-3">{children}</View>}
      </View>
    </ScrollView>
  )
}
