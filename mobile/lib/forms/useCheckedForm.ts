import { zodResolver } from "@hookform/resolvers/zod"
import { messagesIn } from "@zwirn/contract/fieldMessages"
import { get, useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form"
import type { z } from "zod"
import { Refused } from "../api/errors"
import { useLanguage } from "../i18n/language"
import { useAction } from "./useAction"

/** A form that checks its fields by the contract's schema, and shows the server's objections beside them too. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
) {
  const resolver = zodResolver(schema, messagesIn(useLanguage()))
  const fields = useForm<Typed, unknown, Checked>({ defaultValues, resolver })
  const { run, isRunning, failure } = useAction()

  /** Gives the entries, or marks the wrong ones and gives nothing. */
  const check = () =>
    new Promise<Checked | undefined>((resolve) => void fields.handleSubmit(resolve, () => resolve(undefined))())

  function showBesideFields(error: unknown) {
    const objections = Object.entries((error instanceof Refused && error.body.fields) || {})
    const entries = fields.getValues()
    const isField = (name: string) => name in entries || typeof get(entries, name) === "string"
    const own = objections.filter((objection): objection is [Path<Typed>, string] => isField(objection[0]))
    if (own.length === 0) throw error
    for (const [name, message] of own) fields.setError(name, { message }, { shouldFocus: true })
  }

  /** Gives the handler for the form's button and its last field. What was typed stays, whatever happens. */
  const submitTo = (action: (entries: Checked) => unknown) => () =>
    run(() =>
      check()
        .then((entries) => entries && action(entries))
        .catch(showBesideFields),
    )

  const { isDirty, errors } = fields.formState
  return {
    fields,
    check,
    submitTo,
    failure,
    isSubmitting: isRunning,
    isDirty,
    hasErrors: Object.keys(errors).length > 0,
  }
}
