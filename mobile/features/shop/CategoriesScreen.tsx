import { useScrollToTop } from "@react-navigation/native"
import type { Department } from "@zwirn/contract/catalogue/department"
import { listingRoutes, type Category } from "@zwirn/contract/listing/routes"
import { cx } from "class-variance-authority"
import { useRef, type ComponentRef } from "react"
import { ScrollView, View } from "react-native"
import { useListingTexts } from "@/features/listing/texts"
import { useRefreshOnReturn, useRouteQuery } from "@/lib/api/queries"
import { useGo } from "@/lib/navigation/useGo"
import { chooseDepartment, useDepartment } from "@/store/preferences"
import { Loaded } from "@/ui/feedback/Loaded"
import { RowsSkeleton } from "@/ui/feedback/Skeleton"
import { useColumn } from "@/ui/layout/useColumn"
import { Chip } from "@/ui/primitives/Chip"
import { Heading } from "@/ui/primitives/Text"
import { CategoryRow } from "./CategoryRow"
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
  const { isWide } = useColumn()
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null)
  useScrollToTop(scroll)
  const open = ({ slug }: Category) => go.navigate("Listing", { department, category: slug })
  const below = (parent: string | null) => categories.filter((category) => category.parent === parent)

  return (
    <ScrollView ref={scroll} contentContainerClassName="w-full max-w-shop self-center p-4">
      <View className="flex-row flex-wrap gap-2">
        <Chip label={listing("newIn")} onPress={() => go.navigate("Listing", { department, sort: "newest" })} />
        <Chip label={listing("sale")} onPress={() => go.navigate("Listing", { department, sale: true })} />
        <Chip label={t("brands")} onPress={() => go.navigate("Brands")} />
      </View>
      <Heading className="mb-1 mt-5">{t("categories")}</Heading>
      <View className="flex-row flex-wrap justify-between">
        {below(null).map((category) => (
          <View key={category.slug} className={cx("border-b border-border py-3", isWide ? "w-[48%]" : "w-full")}>
            <CategoryRow category={category} parts={below(category.slug)} onOpen={open} />
          </View>
        ))}
      </View>
    </ScrollView>
  )
}
