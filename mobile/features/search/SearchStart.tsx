import { View } from "react-native"
import { useCategories } from "@/features/listing/api"
import { CategoryRail } from "@/features/shop/CategoryRail"
import { forgetSearches, useHabits } from "@/store/habits"
import { useDepartment } from "@/store/preferences"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Heading, Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useSearchTexts } from "./texts"

/** Ways in for someone who hasn't typed anything yet. */
export function SearchStart({ onSearch }: { onSearch: (query: string) => void }) {
  const t = useSearchTexts()
  const searches = useHabits((habits) => habits.searches)
  const department = useDepartment()
  const categories = useCategories(department)?.filter(({ parent }) => parent === null) ?? []

  return (
    <View className="pb-4">
      <View className="px-4 pt-2">
        <SpreadRow className="min-h-11 content-center">
          <Heading level={2} className="shrink">
            {t(searches.length > 0 ? "recent" : "prompt")}
          </Heading>
          {searches.length > 0 && <TextLink label={t("forget")} onPress={forgetSearches} />}
        </SpreadRow>
        {searches.length === 0 && <Text tone="secondary">{t("promptHint")}</Text>}
        {searches.map((query) => (
          <LinkRow key={query} icon="clock" label={query} onPress={() => onSearch(query)} />
        ))}
      </View>
      {categories.length > 0 && <CategoryRail items={categories} department={department} />}
    </View>
  )
}
