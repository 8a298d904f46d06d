import {
  get,
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form"

/** What a control other than a text input needs of its field. */
export interface Entry<Value> {
  value: Value
  onChange: (value: Value) => void
  error?: string
}

/** The same for a control of several fields, whose `errors` are nested as its value is. */
export interface Entries<Value> extends Entry<Value> {
  errors: unknown
}

// Wrapped, since `get` finds nothing in an array that it is given directly.
export const errorsAt = (errors: unknown, path: string): unknown => get({ errors }, `errors.${path}`)

/** The first message in the errors of a field, or of the fields within it. */
export function messageIn(errors: unknown): string | undefined {
  if (typeof errors !== "object" || errors === null) return undefined
  if ("message" in errors) return typeof errors.message === "string" ? errors.message : undefined
  return Object.values(errors).map(messageIn).find(Boolean)
}

export function useEntry<Typed extends FieldValues, Checked, Name extends FieldPath<Typed>>(
  form: { fields: UseFormReturn<Typed, unknown, Checked> },
  name: Name,
): Entries<FieldPathValue<Typed, Name>> {
  const { field } = useController({ control: form.fields.control, name })
  const errors = errorsAt(form.fields.formState.errors, name)
  return { value: field.value, onChange: field.onChange, error: messageIn(errors), errors }
}
