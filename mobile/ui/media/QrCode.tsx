import { View } from "react-native"
import DrawnQrCode from "react-native-qrcode-svg"

const QUIET_ZONE = 24

export function QrCode({ label, value, size }: { label: string; value: string; size: number }) {
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <DrawnQrCode value={value} size={size} ecl="M" quietZone={QUIET_ZONE} />
    </View>
  )
}
