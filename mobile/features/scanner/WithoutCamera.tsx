import type { ReactNode } from "react"
import { View } from "react-native"
import { useGo } from "@/lib/navigation/useGo"
import { OfflineBar } from "@/ui/feedback/OfflineBar"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { TopBar } from "@/ui/nav/TopBar"
import { Icon } from "@/ui/primitives/Icon"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Heading, Text } from "@/ui/primitives/Text"
import { CloseButton } from "./Controls"
import { NumberForm } from "./NumberForm"
import { ScanOutcome } from "./ScanOutcome"
import { useScannerTexts } from "./texts"
import type { Scanner } from "./useScanner"

interface Props {
  cause: "denied" | "broken"
  scanner: Scanner
  onPick: () => void
  /** The ways to get the camera back. */
  children: ReactNode
}

export function WithoutCamera({ cause, scanner, onPick, children }: Props) {
  const t = useScannerTexts()
  const go = useGo()
  const progress = scanner.state.step === "reading" ? t("reading") : undefined

  return (
    <>
      <TopBar left={<CloseButton />} />
      <OfflineBar />
      <Page title={t("title")}>
        <Card className="gap-2">
          <View className="flex-row items-center gap-3">
            <Icon name="camera-off" />
            <Heading level={2} size="body" className="shrink">
              {t(cause)}
            </Heading>
          </View>
          <Text size="small" tone="secondary">
            {t(`${cause}Hint`)}
          </Text>
          <View className="mt-1 flex-row flex-wrap gap-2">{children}</View>
        </Card>
        <Card className="gap-3">
          <ScanOutcome scanner={scanner} />
          <NumberForm onSubmit={scanner.open} />
        </Card>
        <Card padding="rows">
          <LinkRow icon="image" label={t("gallery")} detail={progress} onPress={onPick} />
          <LinkRow icon="clock" label={t("recent")} onPress={() => go.navigate("RecentScans")} />
        </Card>
      </Page>
    </>
  )
}
