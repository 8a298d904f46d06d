import { useListingTexts } from "@/features/listing/texts"
import { useGo } from "@/lib/navigation/useGo"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Button } from "@/ui/primitives/Button"
import { useShopTexts } from "./texts"

export function EmptyDepartment() {
  const t = useShopTexts()
  const listing = useListingTexts()
  const go = useGo()
  return (
    <EmptyState icon="tag" title={t("comingSoon")} hint={t("comingSoonHint")}>
      <Button label={listing("everything")} onPress={() => go.navigate("Listing")} />
    </EmptyState>
  )
}
