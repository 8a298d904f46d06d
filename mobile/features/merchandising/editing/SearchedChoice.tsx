import { useState } from "react"
import { ChoiceSheet, type ChoiceSheetProps } from "@/features/consoleKit/forms/ChoiceSheet"
import { PickerField } from "@/ui/forms/PickerField"
import { useEditingTexts } from "./texts"

interface Props extends Omit<ChoiceSheetProps, "title" | "onClose"> {
  label: string
  /** The name of the empty choice, if that is allowed. */
  none?: string
  /** Stands for the value until the options have come, where it is a key and not a name. */
  unnamed?: string
}

/** A field whose value is chosen in a sheet with a search. */
export function SearchedChoice({ label, none, unnamed, options, ...choice }: Props) {
  const t = useEditingTexts()
  const [isOpen, setOpen] = useState(false)
  const { value, error } = choice
  const name = options ? (options.find((option) => option.value === value)?.name ?? value) : (unnamed ?? value)

  return (
    <>
      <PickerField
        label={label}
        value={value ? name : none}
        placeholder={t("choose")}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          {...choice}
          title={label}
          options={options && none ? [{ value: "", name: none }, ...options] : options}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
