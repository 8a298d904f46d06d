import type { Brand } from "@zwirn/contract/listing/routes"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { Badge } from "@/ui/primitives/Badge"
import { LinkRow } from "@/ui/primitives/LinkRow"

export function BrandRow({ brand: { name, exclusive } }: { brand: Brand }) {
  const t = useCommonTexts()
  const go = useGo()
  return (
    <LinkRow
      label={name}
      aside={exclusive && <Badge look="neutral" label={t("exclusive")} />}
      onPress={() => go.navigate("Listing", { brand: name })}
    />
  )
}
