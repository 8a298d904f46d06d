import { ActivityIndicator, View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { useScans, waitingScans } from "@/store/scans"
import { colours, type Colour } from "@/theme/tokens"
import { IconButton } from "@/ui/primitives/IconButton"
import { Tappable } from "@/ui/primitives/Tappable"
import { Heading } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useScannerTexts } from "./texts"

export function CloseButton({ colour }: { colour?: Colour }) {
  const common = useCommonTexts()
  const go = useGo()
  return <IconButton icon="x" iconSize={24} colour={colour} label={common("close")} onPress={() => go.goBack()} />
}

export function TopControls({ isTorchOn, onTorch }: { isTorchOn: boolean; onTorch: (isOn: boolean) => void }) {
  const t = useScannerTexts()
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-1.5">
      <CloseButton colour="surface" />
      <Heading size="body" tone="surface" maxFontSizeMultiplier={1.5} className="flex-1 text-center">
        {t("title")}
      </Heading>
      <IconButton
        icon="zap"
        role="switch"
        aria-checked={isTorchOn}
        label={t("torch")}
        onPicture={isTorchOn}
        colour={isTorchOn ? "ink" : "surface"}
        onPress={() => onTorch(!isTorchOn)}
      />
    </View>
  )
}

interface Props {
  /** Beside the frame in place of below it. */
  isSideways: boolean
  isReady: boolean
  isBusy: boolean
  onShoot: () => void
  onPick: () => void
  onType: () => void
}

/** All within a thumb's reach, since the other hand holds the label. */
export function ShutterControls({ isSideways, isReady, isBusy, onShoot, onPick, onType }: Props) {
  const t = useScannerTexts()
  const go = useGo()
  const waiting = useScans((state) => waitingScans(state).length)

  return (
    <View className="items-center gap-2">
      <View className={isSideways ? "items-center gap-3" : "flex-row items-center gap-11"}>
        <IconButton icon="image" colour="surface" label={t("gallery")} onPress={onPick} className="bg-ink/40" />
        <Tappable
          label={t("shutter")}
          disabled={!isReady}
          aria-busy={isBusy}
          onPress={onShoot}
          className="h-20 w-20 rounded-full border-[3px] border-surface p-1"
        >
          <View
            className={`flex-1 items-center justify-center rounded-full ${isReady ? "bg-surface" : "bg-surface/30"}`}
          >
            {isBusy && <ActivityIndicator aria-hidden color={colours.ink} />}
          </View>
        </Tappable>
        <IconButton
          icon="clock"
          colour="surface"
          label={waiting > 0 ? t("recentWaiting", { count: waiting }) : t("recent")}
          count={waiting}
          onPress={() => go.navigate("RecentScans")}
          className="bg-ink/40"
        />
      </View>
      <TextLink tone="surface" label={t("typeNumber")} onPress={onType} />
    </View>
  )
}
