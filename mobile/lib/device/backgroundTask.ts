/** Work that the system runs now and then while the app is closed. */
export interface BackgroundTask {
  /** Must be called while the app's code loads, since the system starts it without any screen. */
  define(work: () => Promise<unknown>): void
  start(): Promise<void>
  stop(): Promise<void>
}
