import { useCameraPermissions } from "expo-camera"
import { useEffect, useState } from "react"

/** Asks for the camera when the scanner opens, and looks again on each return, which may be from the settings. */
export function useCameraAccess(isInFront: boolean) {
  const [permission, request, check] = useCameraPermissions({ get: false })
  const [hasAsked, setAsked] = useState(false)

  useEffect(() => {
    // Once the shopper has refused for good, the phone answers without showing its dialog.
    const asking = check().then((current) => (current.granted ? current : request()))
    void Promise.allSettled([asking]).then(() => setAsked(true))
  }, [check, request])

  useEffect(() => {
    if (hasAsked && isInFront) void Promise.allSettled([check()])
  }, [hasAsked, isInFront, check])

  const isGranted = permission?.granted === true
  return {
    isGranted,
    isDenied: hasAsked && !isGranted,
    askAgain: permission?.canAskAgain ? () => void request() : undefined,
  }
}
