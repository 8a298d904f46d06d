import { departmentNames, departments, type Department } from "@zwirn/contract/catalogue/department"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { Labelled } from "@/ui/forms/Labelled"
import { ToggleChip } from "@/ui/primitives/Chip"
import type { Entry } from "./useEntry"

interface Props<Value> extends Entry<Value> {
  label: string
  hint?: string
  options: readonly Value[]
  labelOf: (option: Value) => string
  /** Shown before a label, such as a swatch. */
  leadOf?: (option: Value) => ReactNode
}

/** One of a few. */
export function ChoiceChips<Value>({ options, labelOf, leadOf, value, onChange, label, hint, error }: Props<Value>) {
  return (
    <Labelled {...{ label, hint, error }}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <ToggleChip
            key={labelOf(option)}
            role="radio"
            label={labelOf(option)}
            lead={leadOf?.(option)}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Labelled>
  )
}

/** One department, or the choice that `none` names. */
export function DepartmentChips({ none, ...props }: Entry<Department | undefined> & { label: string; none: string }) {
  const language = useLanguage()
  const labelOf = (option?: Department) => (option ? departmentNames[option][language] : none)
  return <ChoiceChips {...props} options={[undefined, ...departments]} labelOf={labelOf} />
}
