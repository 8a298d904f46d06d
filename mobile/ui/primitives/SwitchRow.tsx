import { View } from "react-native"
import Animated, { css, useReducedMotion } from "react-native-reanimated"
import { durations } from "@/theme/tokens"
import { useLargeText } from "../layout/useLargeText"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

const knob = css.create({
  off: { transform: [{ translateX: 0 }] },
  on: { transform: [{ translateX: 20 }] },
  sliding: { transitionProperty: "transform", transitionDuration: durations.quick },
})

interface Props {
  icon: IconName
  label: string
  detail: string
  /** Why the switch has no effect at present. */
  warning?: string
  on: boolean
  onChange: (on: boolean) => void
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ icon, label, detail, warning, on, onChange }: Props) {
  const isStill = useReducedMotion()
  const needsRoom = useLargeText()
  return (
    <Tappable
      role="switch"
      label={[label, detail, warning].filter(Boolean).join(", ")}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="flex-row items-center gap-3 py-3"
    >
      {!needsRoom && <Icon name={icon} />}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        <Text size="small" tone="secondary">
          {detail}
        </Text>
        {warning ? (
          <Text size="small" weight="semibold" tone="warning-ink">
            {warning}
          </Text>
        ) : null}
      </View>
      <View className={on ? "w-[52px] rounded-full bg-ink p-[3px]" : "w-[52px] rounded-full bg-outline p-[3px]"}>
        <Animated.View style={[on ? knob.on : knob.off, !isStill && knob.sliding]}>
          <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-surface">
            {on && <Icon name="check" size={14} />}
          </View>
        </Animated.View>
      </View>
    </Tappable>
  )
}
