import type { ReactNode } from "react"
import { View } from "react-native"
import { Card } from "@/ui/layout/Card"
import { Badge, type BadgeLook } from "@/ui/primitives/Badge"

/** A record's state in a word, if it has one worth telling. */
export type Status = { label: string; look: BadgeLook } | false

interface Props {
  title?: string
  badge?: Status
  children: ReactNode
}

/** A card on a record's page. */
export function Panel({ title, badge, children }: Props) {
  return (
    <Card role="group" aria-label={title} title={title} aside={badge && <Badge {...badge} />} className="gap-3">
      {children}
    </Card>
  )
}

/** Rows at a panel's foot that lead elsewhere. */
export function PanelLinks({ children }: { children: ReactNode }) {
  return <View className="-mb-3 border-t border-border">{children}</View>
}
