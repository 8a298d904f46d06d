import type { Department } from "@zwirn/contract/catalogue/department"
import type { Category } from "@zwirn/contract/listing/routes"
import { useGo } from "@/lib/navigation/useGo"
import { Rail } from "@/ui/layout/Rail"
import { Section } from "@/ui/layout/Section"
import { Poster } from "@/ui/media/Poster"
import { useShopTexts } from "./texts"
import { useOpenCategories } from "./useOpenCategories"

export function CategoryRail({ items, department }: { items: Category[]; department: Department }) {
  const t = useShopTexts()
  const go = useGo()
  const openCategories = useOpenCategories()
  return (
    <Section title={t("categories")} onShowAll={() => openCategories(department)}>
      <Rail items={items} keyOf={({ slug }) => slug} visible={3.3}>
        {({ slug, name, image }, width) => (
          <Poster
            title={name}
            image={image}
            width={width}
            onPress={() => go.navigate("Listing", { department, category: slug })}
          />
        )}
      </Rail>
    </Section>
  )
}
