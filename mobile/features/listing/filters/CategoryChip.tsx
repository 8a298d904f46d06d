import type { Category } from "@zwirn/contract/listing/routes"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useListingTexts } from "../texts"
import { SheetChip } from "./SheetChip"

interface Props {
  categories: Category[]
  /** The category that the list opened with, if it isn't the whole department. */
  root: string | undefined
  chosen: string | undefined
  onChoose: (slug: string | undefined) => void
}

/** Narrows a list to one of the categories within it. */
export function CategoryChip({ onChoose, ...tree }: Props) {
  const t = useListingTexts()
  const common = useCommonTexts()
  const { categories, root, chosen } = tree
  if (!categories.some(({ parent }) => parent === (root ?? null))) return null

  const narrowedTo = categories.find(({ slug }) => slug === chosen && slug !== root)
  return (
    <SheetChip title={t("category")} chosen={narrowedTo?.name} onChoose={onChoose}>
      {(choose) => (
        <>
          <ChoiceRow role="radio" label={common("all")} checked={!narrowedTo} onPress={() => choose(root)} />
          <Branch {...tree} onChoose={choose} />
        </>
      )}
    </SheetChip>
  )
}

function Branch(tree: Props) {
  const { categories, root = null, chosen, onChoose } = tree
  return categories
    .filter(({ parent }) => parent === root)
    .map(({ slug, name }) => (
      <View key={slug}>
        <ChoiceRow role="radio" label={name} checked={slug === chosen} onPress={() => onChoose(slug)} />
        <View className="pl-[34px]">
          <Branch {...tree} root={slug} />
        </View>
      </View>
    ))
}
