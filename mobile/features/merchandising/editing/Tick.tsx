import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import type { Entry } from "./useEntry"

export const Tick = ({ label, detail, value, onChange }: Entry<boolean> & { label: string; detail?: string }) => (
  <ChoiceRow role="checkbox" label={label} detail={detail} checked={value} onPress={() => onChange(!value)} />
)
