import { launchImageLibraryAsync } from "expo-image-picker"
import { useState } from "react"
import { useAction } from "@/lib/forms/useAction"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useInFront } from "@/lib/navigation/useInFront"
import { useSettingsAction } from "@/ui/feedback/useSettingsAction"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { NumberForm } from "./NumberForm"
import { useScannerTexts } from "./texts"
import { useCameraAccess } from "./useCameraAccess"
import { useScanner } from "./useScanner"
import { Viewfinder } from "./Viewfinder"
import { WithoutCamera } from "./WithoutCamera"

// The system's picker needs no permission.
const pickPhoto = async () => (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0]?.uri

export function ScannerScreen() {
  const t = useScannerTexts()
  const common = useCommonTexts()
  const toSettings = useSettingsAction()
  const isInFront = useInFront()
  const access = useCameraAccess(isInFront)
  const scanner = useScanner()
  const picking = useAction()
  const [isBroken, setBroken] = useState(false)
  const [isTyping, setTyping] = useState(false)
  const ways = { scanner, onPick: () => picking.run(() => scanner.read(pickPhoto)) }

  function startTyping() {
    scanner.cancel()
    setTyping(true)
  }

  function finishTyping(ean: string) {
    setTyping(false)
    void scanner.open(ean)
  }

  if (access.isDenied) {
    return (
      <WithoutCamera {...ways} cause="denied">
        {access.askAgain && <Remedy label={t("allow")} onPress={access.askAgain} />}
        <Remedy {...toSettings} />
      </WithoutCamera>
    )
  }
  if (isBroken) {
    return (
      <WithoutCamera {...ways} cause="broken">
        <Remedy label={common("retry")} onPress={() => setBroken(false)} />
      </WithoutCamera>
    )
  }
  return (
    <>
      <Viewfinder
        {...ways}
        isLive={access.isGranted && isInFront}
        onType={startTyping}
        onBroken={() => setBroken(true)}
      />
      {isTyping && (
        <Sheet title={t("typeNumber")} onClose={() => setTyping(false)}>
          <NumberForm autoFocus onSubmit={finishTyping} />
        </Sheet>
      )}
    </>
  )
}

function Remedy(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="outline" size="medium" className="grow" />
}
