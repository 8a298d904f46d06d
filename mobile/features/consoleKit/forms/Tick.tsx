import { View } from "react-native"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Remark } from "./Remark"
import type { Entry } from "./useEntry"

export function Tick({ label, detail, value, onChange, error }: Entry<boolean> & { label: string; detail?: string }) {
  return (
    <View className="-my-1.5">
      <ChoiceRow role="checkbox" label={label} detail={detail} checked={value} onPress={() => onChange(!value)} />
      <Remark error={error} />
    </View>
  )
}
