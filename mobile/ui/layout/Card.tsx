import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { View, type ViewProps } from "react-native"
import { Heading } from "../primitives/Text"
import { SpreadRow } from "./SpreadRow"

const card = cva("rounded-card border border-border bg-surface", {
  variants: { padding: { normal: "p-4", tight: "p-3", rows: "px-4 py-1" } },
})

interface Props extends ViewProps {
  title?: string
  /** Shown beside the title, such as a status. */
  aside?: ReactNode
  padding?: "normal" | "tight" | "rows"
}

export function Card({ title, aside, padding = "normal", className, children, ...props }: Props) {
  return (
    <View {...props} className={card({ padding, className })}>
      {title ? (
        <SpreadRow>
          <Heading level={2} size="body" className="shrink">
            {title}
          </Heading>
          {aside}
        </SpreadRow>
      ) : null}
      {children}
    </View>
  )
}
