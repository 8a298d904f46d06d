import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { CartButton } from "@/features/cart/CartButton"
import { OfflineBar } from "@/ui/feedback/OfflineBar"
import { useColumn } from "@/ui/layout/useColumn"
import { BackButton } from "@/ui/nav/BackButton"

const BUTTON_INSET = 12

/** In place of the header, buttons float over the picture. */
export function ProductFrame({ heart, children }: { heart?: ReactNode; children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  const inset = useColumn().margin + BUTTON_INSET
  return (
    <>
      <View className="bg-ground" style={{ height: top }} />
      <OfflineBar />
      <View className="flex-1">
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
