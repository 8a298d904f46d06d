import { createContext, use, useImperativeHandle, useRef } from "react"
import { useAction } from "@/lib/forms/useAction"
import { askFirst } from "@/ui/feedback/Confirmation"
import { Button, type ButtonProps } from "@/ui/primitives/Button"

export interface FailedAction {
  error: unknown
  retry?: () => void
}

/** Shows a failure at the foot of the record's page, where it outlasts the button or form that a refresh takes away. */
export const ReportFailure = createContext<(failure: FailedAction | undefined) => void>(() => undefined)

interface Props extends Omit<ButtonProps, "onPress" | "busy"> {
  action: () => Promise<unknown>
  /** Asked first. Its title and its button read like this button, unless it names others. */
  question?: { message: string; title?: string; action?: string }
}

/** A button on a record's page that calls the server. */
export function ActionButton({ action, question, ...button }: Props) {
  const report = use(ReportFailure)
  const { run, isRunning } = useAction()

  // Another try does what the button stands for by then, and nothing if it has gone.
  const pressAgain = useRef<() => void>(null)
  useImperativeHandle(pressAgain, () => press)

  function start() {
    report(undefined)
    run(() => action().catch((error: unknown) => report({ error, retry: () => pressAgain.current?.() })))
  }

  function press() {
    if (question) askFirst({ title: `${button.label}?`, action: button.label, ...question, onConfirm: start })
    else start()
  }

  return <Button size="medium" {...button} busy={isRunning} onPress={press} />
}
