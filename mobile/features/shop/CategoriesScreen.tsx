import type { Department } from "@zwirn/contract/catalogue/department"
import { listingRoutes, type Category } from "@zwirn/contract/listing/routes"
import { ScrollView, View } from "react-native"
import { useListingTexts } from "@/features/listing/texts"
import { useRefreshOnReturn, useRouteQuery } from "@/lib/api/queries"
import { useGo } from "@/lib/navigation/useGo"
import { chooseDepartment, useDepartment } from "@/store/preferences"
import { Loaded } from "@/ui/feedback/Loaded"
import { RowsSkeleton } from "@/ui/feedback/Skeleton"
import { Picture } from "@/ui/media/Picture"
import { Chip } from "@/ui/primitives/Chip"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Heading, Text } from "@/ui/primitives/Text"
import { DepartmentTabs } from "./DepartmentTabs"
import { EmptyDepartment } from "./EmptyDepartment"
import { useShopTexts } from "./texts"

export function CategoriesScreen() {
  const department = useDepartment()
  const query = useRouteQuery(listingRoutes.categories, { department })
  useRefreshOnReturn(listingRoutes.categories)

  return (
    <>
      <DepartmentTabs selected={department} onSelect={chooseDepartment} />
      <Loaded query={query} skeleton={<RowsSkeleton />}>
        {({ categories }) =>
          categories.length > 0 ? (
            <Directory key={department} department={department} categories={categories} />
          ) : (
            <EmptyDepartment />
          )
        }
      </Loaded>
    </>
  )
}

function Directory({ department, categories }: { department: Department; categories: Category[] }) {
  const t = useShopTexts()
  const listing = useListingTexts()
  const go = useGo()
  const open = ({ slug }: Category) => go.navigate("Listing", { department, category: slug })
  const below = (parent: string | null) => categories.filter((category) => category.parent === parent)

  return (
    <ScrollView contentContainerClassName="w-full max-w-form self-center p-4">
      <View className="flex-row flex-wrap gap-2">
        <Chip label={listing("newIn")} onPress={() => go.navigate("Listing", { department, sort: "newest" })} />
        <Chip label={listing("sale")} onPress={() => go.navigate("Listing", { department, sale: true })} />
        <Chip label={t("brands")} onPress={() => go.navigate("Brands")} />
      </View>
      <Heading className="mb-1 mt-5">{t("categories")}</Heading>
      {below(null).map((category) => (
        <View key={category.slug} className="gap-2.5 border-b border-border py-3">
          <Tappable
            role="link"
            label={category.name}
            onPress={() => open(category)}
            className="flex-row items-center gap-4"
          >
            <Picture source={category.image} width={54} className="rounded-tile" />
            <Text weight="semibold" className="flex-1">
              {category.name}
            </Text>
            <Icon name="chevron-right" size={18} colour="secondary" />
          </Tappable>
          {below(category.slug).length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {below(category.slug).map((child) => (
                <Chip key={child.slug} role="link" label={child.name} onPress={() => open(child)} />
              ))}
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  )
}
