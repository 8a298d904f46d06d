import { Children, createContext, use, type ReactNode } from "react"
import { View } from "react-native"
import { useAction } from "@/lib/forms/useAction"
import { askFirst } from "@/ui/feedback/Confirmation"
import { Button, type ButtonProps } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { useRoom } from "../useRoom"

/** Shows a failure at the foot of the record's page, where it outlasts the button or form that a refresh takes away. */
export const ReportFailure = createContext<(error: unknown) => void>(() => undefined)

interface Props extends Omit<ButtonProps, "onPress" | "busy"> {
  action: () => Promise<unknown>
  /** Asked first. Its title and its button read like this button, unless it names others. */
  question?: { message: string; title?: string; action?: string }
}

/** A button on a record's page that calls the server. */
export function ActionButton({ action, question, ...button }: Props) {
  const report = use(ReportFailure)
  const { run, isRunning } = useAction()

  function start() {
    report(undefined)
    run(() => action().catch(report))
  }
  const press = () =>
    question ? askFirst({ title: `${button.label}?`, action: button.label, ...question, onConfirm: start }) : start()

  return <Button size="medium" {...button} busy={isRunning} onPress={press} />
}

/** Buttons that share a line as far as they fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="shrink grow">{child}</View>)}
    </View>
  )
}

/** The buttons at the foot of a page. Where there is room, they keep to the right of a note. */
export function ActionBar({ note, children }: { note?: string; children: ReactNode }) {
  const { isWide } = useRoom()
  return (
    <View className={isWide ? "flex-row items-center gap-3" : "flex-col"}>
      {isWide && (
        <Text size="small" tone="secondary" className="flex-1">
          {note}
        </Text>
      )}
      <View className={isWide ? "min-w-64" : "min-w-0"}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  )
}
