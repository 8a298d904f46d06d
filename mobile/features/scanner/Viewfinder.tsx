import { useIsFocused } from "@react-navigation/native"
import { CameraView } from "expo-camera"
import { StatusBar } from "expo-status-bar"
import { useEffect, useRef, useState } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useAction } from "@/lib/forms/useAction"
import { aimIn, type Size } from "@/lib/photoCuts"
import { space } from "@/theme/tokens"
import { ShutterControls, TopControls } from "./Controls"
import { Guidance } from "./Guidance"
import { GuideFrame } from "./GuideFrame"
import type { Scanner } from "./useScanner"

interface Props {
  /** Whether the camera runs. */
  isLive: boolean
  scanner: Scanner
  onPick: () => void
  onType: () => void
  onBroken: () => void
}

export function Viewfinder({ isLive, scanner, onPick, onType, onBroken }: Props) {
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const camera = useRef<CameraView>(null)
  const shooting = useAction()
  const [preview, setPreview] = useState<Size>(useWindowDimensions())
  const [isReady, setReady] = useState(false)
  const [isTorchOn, setTorchOn] = useState(false)
  const aim = aimIn(preview)
  const isSideways = preview.width > preview.height

  useEffect(() => {
    if (!isLive) return
    return () => {
      setReady(false)
      setTorchOn(false)
    }
  }, [isLive])

  // As a reference, the photo is never written to a file.
  const takePhoto = async () => camera.current?.takePictureAsync({ pictureRef: true, shutterSound: false })

  const controls = (
    <ShutterControls
      isSideways={isSideways}
      isReady={isReady}
      isBusy={shooting.isRunning || scanner.state.step === "lookingUp"}
      onShoot={() => shooting.run(() => scanner.read(takePhoto, aim))}
      onPick={onPick}
      onType={onType}
    />
  )
  const guidance = <Guidance scanner={scanner} />

  return (
    <View className="flex-1 overflow-hidden bg-ink" onLayout={({ nativeEvent }) => setPreview(nativeEvent.layout)}>
      {isFocused && <StatusBar style="light" />}
      {isLive && (
        <View aria-hidden className="absolute inset-0">
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setReady(true)}
            onMountError={onBroken}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <GuideFrame aim={aim} />
      <View className="flex-1">
        <View style={{ paddingTop: insets.top }}>
          <TopControls isTorchOn={isTorchOn} onTorch={setTorchOn} />
        </View>
        {!isSideways && guidance}
      </View>
      <View style={{ height: aim.frame.height }} />
      <View className="flex-1 justify-end">
        {isSideways ? guidance : controls}
        <View style={{ height: insets.bottom + space.page }} />
      </View>
      {isSideways && <View className="absolute bottom-0 right-4 top-14 max-w-40 justify-center">{controls}</View>}
    </View>
  )
}
