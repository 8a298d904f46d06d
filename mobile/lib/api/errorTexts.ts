import { useCommonTexts } from "../i18n/commonTexts"
import { endsSession, isFinalRefusal, Refused, TimedOut, Unreachable } from "./errors"

/** Words an error for a whole screen (`title` and `hint`) or for one line (`message`). */
export function useErrorTexts() {
  const t = useCommonTexts()
  const own = (title: string, hint: string) => ({ title, hint, message: `${title}. ${hint}` })

  return (error: unknown) => {
    if (error instanceof Unreachable) return own(t("offline"), t("offlineHint"))
    if (error instanceof TimedOut) return own(t("timedOut"), t("timedOutHint"))
    // It is read only after signing in again, when the server's request to do so would confuse.
    if (endsSession(error)) return own(t("sessionHadEnded"), t("failedHint"))
    if (!(error instanceof Refused)) return own(t("failed"), t("failedHint"))
    return { title: t(isFinalRefusal(error) ? "unavailable" : "failed"), hint: error.message, message: error.message }
  }
}
