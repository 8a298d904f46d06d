import { ScrollView, View } from "react-native"
import { useAnnouncement } from "@/ui/feedback/useAnnouncement"
import { Text } from "@/ui/primitives/Text"
import { ScanOutcome } from "./ScanOutcome"
import { useScannerTexts } from "./texts"
import type { Scanner } from "./useScanner"

/** What to do, what is going on or what came of it. It scrolls, so that large text never covers the frame. */
export function Guidance({ scanner }: { scanner: Scanner }) {
  const t = useScannerTexts()
  const { step } = scanner.state
  const line = step === "missed" || step === "noted" ? undefined : t(step)
  useAnnouncement(step === "idle" ? undefined : line)

  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center px-4 py-2"
    >
      <View className="w-full max-w-[360px]">
        {line ? (
          <Text tone="surface" className="text-center">
            {line}
          </Text>
        ) : (
          <ScanOutcome scanner={scanner} />
        )}
      </View>
    </ScrollView>
  )
}
