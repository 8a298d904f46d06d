import { cx } from "class-variance-authority"
import { View, type ViewProps } from "react-native"

/** Two things at the ends of a line, such as a title and its status. The second moves below when they don't fit. */
export function SpreadRow({ className, ...props }: ViewProps) {
  return (
    <View {...props} className={cx("flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1", className)} />
  )
}
