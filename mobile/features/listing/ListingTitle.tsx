import { departmentNames } from "@zwirn/contract/catalogue/department"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { usePreferences } from "@/store/preferences"
import { IconButton } from "@/ui/primitives/IconButton"
import { Heading, Text } from "@/ui/primitives/Text"
import { useListingTexts } from "./texts"
import type { Opening } from "./useListing"

/** `category` is undefined while its name is on the way, and null if there is none to be had. */
export function useTitle({ q, brand, sale, sort, ...opening }: Opening, category: { name: string } | null | undefined) {
  const t = useListingTexts()
  const language = useLanguage()
  if (q) return t("quoted", { query: q })
  if (category) return category.name
  if (brand) return brand.join(", ")
  if (sale) return t("sale")
  if (sort === "newest") return t("newIn")
  if (opening.category && category === undefined) return undefined
  return opening.department ? departmentNames[opening.department][language] : t("everything")
}

interface Props {
  title: string | undefined
  total: number | undefined
  /** What was searched for in place of a mistyped word. */
  corrected: string | null | undefined
}

export function ListingTitle({ title, total, corrected }: Props) {
  const t = useListingTexts()
  const common = useCommonTexts()
  const isLarge = usePreferences((state) => state.largeTiles)
  const facts = [total !== undefined && common("items", { count: total }), total !== 0 && common("priceNote")]

  return (
    <View className="flex-row items-center pl-4 pr-1.5 pt-1">
      <View className="min-h-[46px] flex-1 justify-end">
        {title ? <Heading numberOfLines={2}>{title}</Heading> : null}
        {corrected ? <Text size="small">{t("corrected", { query: corrected })}</Text> : null}
        <Text size="caption" tone="muted">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </View>
      {total !== 0 && (
        <IconButton
          icon={isLarge ? "grid" : "maximize-2"}
          iconSize={18}
          label={t(isLarge ? "smallTiles" : "largeTiles")}
          onPress={() => void usePreferences.setState({ largeTiles: !isLarge })}
        />
      )}
    </View>
  )
}
