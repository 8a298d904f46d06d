import { useEffect } from "react"
import { AccessibilityInfo, Platform } from "react-native"

const SAME_MOMENT_MILLISECONDS = 300

let last = { message: "", at: 0 }

/** Has a screen reader say a message. iOS knows no live regions. */
export function announce(message: string) {
  // A screen stays mounted under others, so the same notice can appear twice at once.
  if (message === last.message && Date.now() - last.at < SAME_MOMENT_MILLISECONDS) return
  last = { message, at: Date.now() }
  // Unless messages queue, VoiceOver cuts each one short for the next, as with a form's errors.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  else AccessibilityInfo.announceForAccessibility(message)
}

/** Announces a message when it appears. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announce(message)
  }, [message])
}
