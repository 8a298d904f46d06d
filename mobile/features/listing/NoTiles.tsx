import { useGo } from "@/lib/navigation/useGo"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Button } from "@/ui/primitives/Button"
import { useListingTexts } from "./texts"

interface Props {
  isFiltered: boolean
  isSearch: boolean
  onReset: () => void
}

export function NoTiles({ isFiltered, isSearch, onReset }: Props) {
  const t = useListingTexts()
  const go = useGo()

  if (isFiltered) {
    return (
      <EmptyState icon="sliders" title={t("noMatch")}>
        <Button label={t("resetFilters")} onPress={onReset} />
      </EmptyState>
    )
  }
  return isSearch ? (
    <EmptyState icon="search" title={t("nothingFound")} hint={t("nothingFoundHint")}>
      <Button label={t("search")} onPress={() => go.navigate("Search", undefined, { pop: true })} />
    </EmptyState>
  ) : (
    <EmptyState icon="tag" title={t("nothingHere")}>
      <KeepShoppingButton />
    </EmptyState>
  )
}
