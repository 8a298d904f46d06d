import { useState } from "react"
import { View } from "react-native"
import type * as QrLibrary from "react-native-qrcode-svg"

const QUIET_ZONE = 24

// The library builds a whole CSS parser when it loads, for which the app's start should not wait.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadLibrary = () => require("react-native-qrcode-svg") as typeof QrLibrary

export function QrCode({ label, value, size }: { label: string; value: string; size: number }) {
  const [{ default: DrawnQrCode }] = useState(loadLibrary)
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <DrawnQrCode value={value} size={size} ecl="M" quietZone={QUIET_ZONE} />
    </View>
  )
}
