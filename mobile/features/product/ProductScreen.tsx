import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { cx } from "class-variance-authority"
import { View } from "react-native"
import { isFinalRefusal } from "@/lib/api/errors"
import { useRouteQuery } from "@/lib/api/queries"
import type { ScreenProps } from "@/lib/navigation/routes"
import { ErrorState } from "@/ui/feedback/Loaded"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { useColumn } from "@/ui/layout/useColumn"
import { detailsColumn, useGallerySize } from "./layout"
import { ProductFrame } from "./ProductFrame"
import { ProductPage } from "./ProductPage"

export function ProductScreen({ route: { params } }: ScreenProps<"Product">) {
  const { data, error, refetch } = useRouteQuery(
    catalogueRoutes.product,
    { productId: params.productId },
    { staleTime: 0 },
  )
  if (data && !isFinalRefusal(error)) return <ProductPage key={JSON.stringify(params)} product={data} start={params} />
  return <ProductFrame>{error ? <ErrorState error={error} onRetry={refetch} /> : <ProductSkeleton />}</ProductFrame>
}

function ProductSkeleton() {
  const gallerySize = useGallerySize()
  const { isWide } = useColumn()
  return (
    <Skeleton className={cx("w-full max-w-shop self-center", isWide && "flex-row")}>
      <View className="bg-ground" style={gallerySize} />
      <View className={detailsColumn({ isWide })}>
        <Bone className="h-4 w-24" />
        <Bone className="h-6 w-56" />
        <Bone className="h-11 w-32" />
        <Bone className="h-11" />
      </View>
    </Skeleton>
  )
}
