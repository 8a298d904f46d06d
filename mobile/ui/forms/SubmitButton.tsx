import { FailureNotice } from "../feedback/Notice"
import { Button, type ButtonProps } from "../primitives/Button"

interface Props extends Pick<ButtonProps, "label" | "onPress" | "disabled"> {
  form: { failure: unknown; isSubmitting: boolean }
}

/** Sends a form, below the reason why the last try failed. */
export function SubmitButton({ form, ...props }: Props) {
  return (
    <>
      <FailureNotice error={form.failure} onRetry={props.onPress} />
      <Button {...props} busy={form.isSubmitting} className="mt-2" />
    </>
  )
}
