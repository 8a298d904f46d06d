import type { Alert } from "@zwirn/contract/alerts/alert"

export type PushMessage = Pick<Alert, "id" | "topic" | "title" | "body" | "target">

/** Gives the way to stop listening. */
type Listen = (handler: (message: Pick<PushMessage, "id" | "target">) => void) => () => void

/** Shows alerts outside the app, also while it is closed. */
export interface PushChannel {
  /** Asks for permission if need be, and gives this device's token, or null if that was refused. */
  register(): Promise<string | null>
  /** A message was shown while the app is open. */
  onReceive: Listen
  /** A message was tapped, be it the one that started the app. */
  onOpen: Listen

  /** Asks nobody. Only the phone's settings can undo `refused`. */
  permission(): Promise<"granted" | "unasked" | "refused">
  /** Shows a message now, or at a time of the phone's clock. Scheduling an id again moves it. */
  show(message: PushMessage, at?: number): Promise<void>
  scheduledIds(): Promise<string[]>
  withdraw(id: string): Promise<void>
  /** Takes away all messages, scheduled or shown. */
  clear(): Promise<void>
}
