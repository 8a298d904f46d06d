import type { Brand } from "@zwirn/contract/listing/routes"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { LinkRow } from "@/ui/primitives/LinkRow"

export function BrandRow({ brand: { name, exclusive } }: { brand: Brand }) {
  const t = useCommonTexts()
  const go = useGo()
  return (
    <LinkRow
      label={name}
      badge={exclusive && { look: "neutral", label: t("exclusive") }}
      onPress={() => go.navigate("Listing", { brand: name })}
    />
  )
}
