import { useScrollToTop } from "@react-navigation/native"
import type { Department } from "@zwirn/contract/catalogue/department"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { useRef, type ComponentRef } from "react"
import { RefreshControl, ScrollView, View } from "react-native"
import { EmptyDepartment } from "@/features/shop/EmptyDepartment"
import { useRefreshOnReturn } from "@/lib/api/queries"
import { Loaded } from "@/ui/feedback/Loaded"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { useHome } from "./api"
import { HomeFooter } from "./HomeFooter"
import { HERO_HEIGHT } from "./sections/Hero"
import { HomeSection } from "./sections/HomeSection"

export function DepartmentHome({ route: { name: department } }: { route: { name: Department } }) {
  const query = useHome(department)
  const pull = usePullToRefresh(query.refetch)
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null)
  useScrollToTop(scroll)
  useRefreshOnReturn(homeRoutes.home)

  return (
    <Loaded query={query} skeleton={<HomeSkeleton />}>
      {({ sections }) =>
        sections.length === 0 ? (
          <EmptyDepartment />
        ) : (
          <ScrollView
            ref={scroll}
            refreshControl={<RefreshControl {...pull} />}
            contentContainerClassName="w-full max-w-shop self-center"
          >
            {sections.map((section) => (
              <HomeSection key={section.kind} {...section} department={department} />
            ))}
            <HomeFooter />
          </ScrollView>
        )
      }
    </Loaded>
  )
}

function HomeSkeleton() {
  return (
    <Skeleton className="w-full max-w-shop gap-4 self-center">
      <View className="bg-border" style={{ height: HERO_HEIGHT }} />
      <Bone className="mx-4 mt-4 h-6 w-48" />
      <View className="flex-row gap-2 px-4">
        <Bone className="h-40 flex-[3]" />
        <Bone className="h-40 flex-1" />
      </View>
    </Skeleton>
  )
}
