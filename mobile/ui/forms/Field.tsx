import { useController, type FieldPathByValue, type FieldValues, type Path, type UseFormReturn } from "react-hook-form"
import { Input, type InputProps } from "./Input"

export interface FieldProps<Typed extends FieldValues, Checked> extends InputProps {
  form: { fields: UseFormReturn<Typed, unknown, Checked> }
  name: FieldPathByValue<Typed, string | undefined>
  /** What the keyboard's return key leads to: another field, or the form's action. */
  next?: Path<Typed> | (() => void)
}

/** An input that is bound to a field of a form. */
export function Field<Typed extends FieldValues, Checked>({ form, name, next, ...props }: FieldProps<Typed, Checked>) {
  const { field, fieldState } = useController({ control: form.fields.control, name })
  const { ref, value, onChange, onBlur } = field
  const returnKey: Partial<InputProps> =
    typeof next === "string"
      ? { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => form.fields.setFocus(next) }
      : { enterKeyHint: next && "go", onSubmitEditing: next }

  return (
    <Input
      {...returnKey}
      {...props}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  )
}
