import { cva } from "class-variance-authority"
import { View, type ViewProps } from "react-native"
import { Heading } from "../primitives/Text"

const card = cva("rounded-card border border-border bg-surface", {
  variants: { padding: { normal: "p-4", tight: "p-3", rows: "px-4 py-1" } },
})

interface Props extends ViewProps {
  title?: string
  padding?: "normal" | "tight" | "rows"
}

export function Card({ title, padding = "normal", className, children, ...props }: Props) {
  return (
    <View {...props} className={card({ padding, className })}>
      {title ? (
        <Heading level={2} size="body">
          {title}
        </Heading>
      ) : null}
      {children}
    </View>
  )
}
