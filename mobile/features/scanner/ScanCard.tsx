import { formatEan } from "@zwirn/contract/ean"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useArticle } from "@/features/product/useArticle"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { forgetScan, type Scan } from "@/store/scans"
import { Card } from "@/ui/layout/Card"
import { Icon, type IconName } from "@/ui/primitives/Icon"
import { RemoveButton } from "@/ui/primitives/RemoveButton"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useScannerTexts } from "./texts"

interface Label {
  ean: string
  time: string
}

export function ScanCard({ scan: { ean, scannedAt, finding } }: { scan: Scan }) {
  const t = useScannerTexts()
  const time = useFormats().dayAndTime(scannedAt)
  if (finding.status === "found") {
    return <FoundCard ean={ean} time={time} productId={finding.productId} variantId={finding.variantId} />
  }

  return (
    <Removable ean={ean} name={formatEan(ean)}>
      <NumberRow
        ean={ean}
        time={time}
        icon={finding.status === "waiting" ? "wifi-off" : "search"}
        note={t(finding.status)}
      />
    </Removable>
  )
}

function FoundCard({ ean, time, ...ids }: Label & { productId: string; variantId: string }) {
  const common = useCommonTexts()
  const formats = useFormats()
  const go = useGo()
  const article = useArticle(ids)?.article
  const name = article ? `${article.brand}, ${article.name}, ${formats.variant(article)}` : formatEan(ean)
  const footnote = article?.onlineStock === 0 ? `${time} · ${common("notOnline")}` : time

  return (
    <Removable ean={ean} name={name}>
      <Tappable role="link" label={`${name}, ${footnote}`} onPress={() => go.navigate("Product", ids)}>
        {article ? (
          <ArticleRow article={article}>
            <Footnote text={footnote} />
          </ArticleRow>
        ) : (
          <NumberRow ean={ean} time={time} icon="tag" />
        )}
      </Tappable>
    </Removable>
  )
}

function Removable({ ean, name, children }: { ean: string; name: string; children: ReactNode }) {
  return (
    <Card padding="tight" className="flex-row">
      <View className="flex-1">{children}</View>
      <RemoveButton name={name} onPress={() => forgetScan(ean)} className="-mr-2 -mt-2" />
    </Card>
  )
}

/** Stands for a label of which only the number is known. */
function NumberRow({ ean, time, icon, note }: Label & { icon: IconName; note?: string }) {
  return (
    <View className="flex-row items-start gap-3">
      <View className="aspect-[3/4] w-14 items-center justify-center rounded-tile bg-ground">
        <Icon name={icon} colour="secondary" />
      </View>
      <View className="flex-1 self-stretch">
        <Text size="small" weight="semibold">
          {formatEan(ean)}
        </Text>
        <Text size="small" tone="secondary" className="mb-1.5 grow">
          {note}
        </Text>
        <Footnote text={time} />
      </View>
    </View>
  )
}

function Footnote({ text }: { text: string }) {
  return (
    <Text size="caption" tone="muted">
      {text}
    </Text>
  )
}
