import { cva } from "class-variance-authority"
import { View } from "react-native"
import { Icon } from "../primitives/Icon"
import { Text } from "../primitives/Text"
import { FirstLine } from "./FirstLine"
import { useLargeText } from "./useLargeText"

export interface Step {
  name: string
  state: "done" | "setback" | "coming"
  when?: string
}

const dot = cva("h-5 w-5 items-center justify-center rounded-full border-[1.5px]", {
  variants: { state: { done: "border-ink bg-ink", setback: "border-accent bg-accent", coming: "border-outline" } },
})

const line = cva("w-0.5 flex-1", { variants: { to: { done: "bg-ink", setback: "bg-ink", coming: "bg-border" } } })

/** What has happened and what is still to come, on one thread. */
export function Steps({ steps }: { steps: Step[] }) {
  const isStacked = useLargeText()
  return (
    <View role="list">
      {steps.map(({ name, state, when }, index) => {
        const next = steps[index + 1]
        const isComing = state === "coming"
        return (
          <View key={index} accessible role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <FirstLine of="small">
                <View className={line({ to: index > 0 ? state : null })} />
                <View className={dot({ state })}>
                  {!isComing && <Icon name={state === "done" ? "check" : "x"} size={12} colour="surface" />}
                </View>
                <View className={line({ to: next?.state })} />
              </FirstLine>
              <View className={line({ to: next?.state })} />
            </View>
            <View
              className={isStacked ? "flex-1" : "flex-1 flex-row justify-between gap-3"}
              style={{ paddingBottom: next ? 18 : 0 }}
            >
              <Text size="small" weight="semibold" tone={isComing ? "muted" : "ink"} className="shrink">
                {name}
              </Text>
              {when ? (
                <Text size="small" tone={isComing ? "muted" : "secondary"} className="shrink-0">
                  {when}
                </Text>
              ) : null}
            </View>
          </View>
        )
      })}
    </View>
  )
}
