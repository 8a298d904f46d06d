import { useGo } from "@/lib/navigation/useGo"
import { forgetScans, useScans } from "@/store/scans"
import { askFirst } from "@/ui/feedback/Confirmation"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { CardList } from "@/ui/layout/CardList"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Button } from "@/ui/primitives/Button"
import { Heading } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { ScanCard } from "./ScanCard"
import { useScannerTexts } from "./texts"

export function RecentScansScreen() {
  const t = useScannerTexts()
  const go = useGo()
  const { scans } = useScans()

  if (scans.length === 0) {
    return (
      <EmptyState icon="maximize" title={t("none")} hint={t("noneHint")}>
        <Button label={t("title")} onPress={() => go.popTo("Scanner")} />
      </EmptyState>
    )
  }

  const askToForget = () =>
    askFirst({
      title: t("forgetAllTitle"),
      message: t("forgetAllHint"),
      action: t("forgetAll"),
      onConfirm: forgetScans,
    })
  const header = (
    <SpreadRow>
      <Heading className="shrink">{t("recent")}</Heading>
      <TextLink label={t("forgetAll")} onPress={askToForget} className="-my-2" />
    </SpreadRow>
  )

  return (
    <CardList items={scans} keyOf={({ ean }) => ean} header={header}>
      {(scan) => <ScanCard scan={scan} />}
    </CardList>
  )
}
