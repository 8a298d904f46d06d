import { useState, type ReactNode } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { space } from "@/theme/tokens"

const MAX_SHARE = 0.45
// A higher one would leave no room between itself and the page's top.
const MAX_SHARE_TO_RISE = 0.15

interface Props {
  /** Gets how much of the page it covers while it stands above the keyboard. */
  onRise: (height: number) => void
  children: ReactNode
}

/** The pinned foot of a record's page. It rises with the keyboard, and scrolls if a long message would fill the page. */
export function Foot({ onRise, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  const window = useWindowDimensions()
  const [rises, setRises] = useState(true)

  function measure(height: number) {
    const fits = height <= window.height * MAX_SHARE_TO_RISE
    setRises(fits)
    onRise(fits ? height : 0)
  }

  return (
    <KeyboardStickyView enabled={rises}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => measure(nativeEvent.layout.height)}
        className="grow-0 border-t border-border bg-surface"
        style={{ maxHeight: window.height * MAX_SHARE }}
      >
        <View className="gap-3 px-4 pt-3" style={{ paddingBottom: Math.max(bottom, space.cards) }}>
          {children}
        </View>
      </ScrollView>
    </KeyboardStickyView>
  )
}
