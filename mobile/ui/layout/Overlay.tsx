import { NavigationContext } from "@react-navigation/native"
import { createContext, use, useEffect, useState, type ComponentRef } from "react"
import { AccessibilityInfo, Modal, Platform, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useReducedMotion } from "react-native-reanimated"
import { useOverlayStack, type Layer } from "./overlayStack"

/** Whether the surrounding overlay has appeared. Undefined outside of one. */
export const OverlayIsShown = createContext<boolean | undefined>(undefined)

function Window({ label, onClose, children }: Layer) {
  const isStill = useReducedMotion()
  const [isShown, setShown] = useState(false)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={isStill ? "none" : "fade"}
      aria-label={label}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      {/* On Android a modal lies outside the app's own root for gestures. */}
      <GestureHandlerRootView>
        <OverlayIsShown value={isShown}>{children}</OverlayIsShown>
      </GestureHandlerRootView>
    </Modal>
  )
}

function leadVoiceOverTo(view: ComponentRef<typeof View> | null) {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, "focus")
}

/** iOS refuses a second modal beside an open one, and leaves a nested one behind when both close. So they share one. */
function SharedWindow(layer: Layer) {
  const { liesOnAnother, above } = useOverlayStack(layer)
  if (liesOnAnother) return null

  return (
    <Window {...layer}>
      <View onAccessibilityEscape={layer.onClose} className="flex-1">
        {layer.children}
      </View>
      {above.map(([id, { onClose, children }]) => (
        <View key={id} ref={leadVoiceOverTo} aria-modal onAccessibilityEscape={onClose} className="absolute inset-0">
          {children}
        </View>
      ))}
    </Window>
  )
}

/** Covers the whole screen and holds the focus for as long as it is rendered. Android's back button closes it. */
export function Overlay(layer: Layer) {
  const navigation = use(NavigationContext)
  const { onClose } = layer
  // It would otherwise cover the screen that a link, an alert or an ended session has opened.
  useEffect(() => navigation?.addListener("blur", () => onClose()), [navigation, onClose])

  return Platform.OS === "ios" ? <SharedWindow {...layer} /> : <Window {...layer} />
}
