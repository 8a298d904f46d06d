import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list"
import type { Department } from "@zwirn/contract/catalogue/department"
import type { HomeSection as Section } from "@zwirn/contract/home/routes"
import { useCallback, useRef } from "react"
import { View } from "react-native"
import { EmptyDepartment } from "@/features/shop/EmptyDepartment"
import { Loaded } from "@/ui/feedback/Loaded"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { useColumn } from "@/ui/layout/useColumn"
import { heroHeight } from "@/ui/media/Hero"
import { useHome } from "./api"
import { HomeFooter } from "./HomeFooter"
import { HomeSection } from "./sections/HomeSection"

const kindOf = ({ kind }: Section) => kind

export function DepartmentHome({ route: { name: department } }: { route: { name: Department } }) {
  const query = useHome(department)
  const pull = usePullToRefresh(query.refetch)
  const { margin } = useColumn()
  const list = useRef<FlashListRef<Section>>(null)
  useScrollToTop(list)
  const renderSection = useCallback<ListRenderItem<Section>>(
    ({ item }) => <HomeSection {...item} department={department} />,
    [department],
  )

  return (
    <Loaded query={query} skeleton={<HomeSkeleton />}>
      {({ sections }) =>
        sections.length === 0 ? (
          <EmptyDepartment />
        ) : (
          <FlashList
            {...pull}
            ref={list}
            data={sections}
            keyExtractor={kindOf}
            getItemType={kindOf}
            renderItem={renderSection}
            ListFooterComponent={HomeFooter}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: margin }}
          />
        )
      }
    </Loaded>
  )
}

function HomeSkeleton() {
  return (
    <Skeleton className="w-full max-w-shop gap-4 self-center">
      <View className="bg-border" style={{ height: heroHeight(useColumn().width) }} />
      <Bone className="mx-4 mt-4 h-6 w-48" />
      <View className="flex-row gap-2 px-4">
        <Bone className="h-40 flex-[3]" />
        <Bone className="h-40 flex-1" />
      </View>
    </Skeleton>
  )
}
