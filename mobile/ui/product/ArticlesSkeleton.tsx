import type { ReactNode } from "react"
import { View } from "react-native"
import { Bone, Skeleton } from "../feedback/Skeleton"
import { Card } from "../layout/Card"

/** Stands for a grey page of `ArticleRow`s. Its children are the bones between the title and the rows. */
export function ArticlesSkeleton({ children }: { children?: ReactNode }) {
  return (
    <View className="flex-1 overflow-hidden bg-base">
      <Skeleton className="w-full max-w-form gap-3 self-center p-4">
        <Bone className="h-[30px] w-40" />
        {children}
        {Array.from({ length: 3 }, (_, row) => (
          <Card key={row} padding="tight" className="flex-row gap-3">
            <Bone className="h-28 w-[84px]" />
            <View className="flex-1 gap-2">
              <Bone className="h-4 w-1/2" />
              <Bone className="h-4 w-4/5" />
              <Bone className="h-4 w-1/3" />
            </View>
          </Card>
        ))}
      </Skeleton>
    </View>
  )
}
