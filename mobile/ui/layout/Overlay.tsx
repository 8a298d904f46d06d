import type { ReactNode } from "react"
import { Modal } from "react-native"
import { useReducedMotion } from "react-native-reanimated"

/** Covers the whole screen and holds the focus for as long as it is rendered. Android's back button closes it. */
export function Overlay({ label, onClose, children }: { label: string; onClose: () => void; children: ReactNode }) {
  const isStill = useReducedMotion()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={isStill ? "none" : "fade"}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}
