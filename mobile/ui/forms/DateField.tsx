import { useWatch, type FieldValues } from "react-hook-form"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { Field, type FieldProps } from "./Field"

interface Props<Typed extends FieldValues, Checked> extends FieldProps<Typed, Checked> {
  parse: (text: string) => string | undefined
}

/** A field for a typed date. It spells out the day that it has understood, so that none is misread unnoticed. */
export function DateField<Typed extends FieldValues, Checked>({ parse, hint, ...props }: Props<Typed, Checked>) {
  const t = useCommonTexts()
  const { date } = useFormats()
  const day = parse(useWatch({ control: props.form.fields.control, name: props.name }) ?? "")
  return <Field {...props} inputMode="decimal" placeholder={t("datePattern")} hint={day ? date(day) : hint} />
}
