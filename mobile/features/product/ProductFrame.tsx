import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CartButton } from "@/features/cart/CartButton"
import { OfflineBar } from "@/ui/feedback/OfflineBar"
import { useColumn } from "@/ui/layout/useColumn"
import { BackButton } from "@/ui/nav/BackButton"
import { Text } from "@/ui/primitives/Text"

const BUTTON_INSET = 12

export const BAR_HEIGHT = 60

interface Props {
  heart?: ReactNode
  /** Puts a bar with this title behind the buttons, once the picture has scrolled away from under them. */
  title?: string
  children: ReactNode
}

/** In place of the header, buttons float over the picture. */
export function ProductFrame({ heart, title, children }: Props) {
  const { top } = useSafeAreaInsets()
  const inset = useColumn().margin + BUTTON_INSET
  return (
    <>
      <View style={{ height: top }} />
      <OfflineBar />
      <View className="flex-1">
        {title ? (
          <View
            aria-hidden
            className="absolute inset-x-0 z-10 justify-center border-b border-border bg-surface px-28"
            style={{ height: BAR_HEIGHT }}
          >
            <Text size="small" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-center">
              {title}
            </Text>
          </View>
        ) : null}
        <View className="absolute top-2 z-10" style={{ left: inset }}>
          <BackButton onPicture />
        </View>
        <View className="absolute top-2 z-10 flex-row gap-2" style={{ right: inset }}>
          {heart}
          <CartButton onPicture />
        </View>
        {children}
      </View>
    </>
  )
}
