import { StatusBar } from "expo-status-bar"
import { useRef, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { space } from "@/theme/tokens"
import { Overlay } from "@/ui/layout/Overlay"
import { IconButton } from "@/ui/primitives/IconButton"
import { useProductTexts } from "./texts"
import { ZoomedPicture, type ZoomHandle } from "./ZoomedPicture"

const ZOOM_STEP = 2

interface Props {
  images: string[]
  startAt: number
  onClose: () => void
}

/** The pictures at full screen. Its buttons do what the gestures do, for those who can't pinch. */
export function PictureViewer({ images, startAt, onClose }: Props) {
  const t = useProductTexts()
  const common = useCommonTexts()
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const picture = useRef<ZoomHandle>(null)
  const [shown, setShown] = useState(startAt)
  const turn = (step: number) => setShown((shown + step + images.length) % images.length)
  const hasOthers = images.length > 1

  return (
    <Overlay label={t("pictures")} onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-ink">
        <ZoomedPicture key={shown} ref={picture} source={images[shown]} width={width} height={height} onSwipe={turn} />
        <View className="absolute" style={{ top: insets.top + space.grid, right: insets.right + space.page }}>
          <IconButton onPicture icon="x" label={common("close")} onPress={onClose} />
        </View>
        <View className="absolute flex-row gap-3 self-center" style={{ bottom: insets.bottom + space.page }}>
          {hasOthers && <IconButton onPicture icon="chevron-left" label={t("previous")} onPress={() => turn(-1)} />}
          <IconButton
            onPicture
            icon="zoom-out"
            label={t("zoomOut")}
            onPress={() => picture.current?.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton onPicture icon="zoom-in" label={t("zoomIn")} onPress={() => picture.current?.zoomBy(ZOOM_STEP)} />
          {hasOthers && <IconButton onPicture icon="chevron-right" label={t("next")} onPress={() => turn(1)} />}
        </View>
      </View>
    </Overlay>
  )
}
