import type { ReactNode } from "react"
import { View } from "react-native"
import { Card } from "@/ui/layout/Card"
import { Badge, type BadgeLook } from "@/ui/primitives/Badge"
import { Heading } from "@/ui/primitives/Text"

interface Props {
  title: string
  badge?: { label: string; look: BadgeLook }
  children: ReactNode
}

export function BadgedCard({ title, badge, children }: Props) {
  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading level={3} className="shrink">
          {title}
        </Heading>
        {badge && <Badge {...badge} />}
      </View>
      {children}
    </Card>
  )
}
