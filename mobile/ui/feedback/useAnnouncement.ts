import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Has a screen reader say a message when it appears. iOS knows no live regions. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
