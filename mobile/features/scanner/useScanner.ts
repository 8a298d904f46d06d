import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef, useState } from "react"
import { parts } from "@/lib/device/device"
import type { Photo } from "@/lib/device/photoReader"
import { useGo } from "@/lib/navigation/useGo"
import { cutsOf, type Aim } from "@/lib/photoCuts"
import { noteScan } from "@/store/scans"
import { feelSuccess } from "@/ui/feedback/haptics"
import { lookUp } from "./api"
import { readLabel } from "./readLabel"

type MissHint = "holdStill" | "tooDark" | "typeInstead" | "noCodeInPhoto" | "photoFailed"

type ScanState =
  | { step: "idle" | "photographing" | "reading" | "lookingUp" }
  | { step: "missed"; hint: MissHint }
  /** The label was read, but opened no product. Its scan says why. */
  | { step: "noted"; ean: string; error?: unknown }

const IDLE: ScanState = { step: "idle" }

export type Scanner = ReturnType<typeof useScanner>

/** Leads from a photo or a typed number to its product. Only the latest attempt may change the screen. */
export function useScanner() {
  const go = useGo()
  const [state, setState] = useState(IDLE)
  const latest = useRef<AbortController>(undefined)
  const missesInARow = useRef(0)

  const cancel = useCallback(() => {
    latest.current?.abort()
    setState(IDLE)
  }, [])
  useFocusEffect(useCallback(() => cancel, [cancel]))

  function begin(first: ScanState) {
    latest.current?.abort()
    const { signal } = (latest.current = new AbortController())
    setState(first)
    return { signal, show: (next: ScanState) => void (signal.aborted || setState(next)) }
  }

  async function open(ean: string) {
    const { signal, show } = begin({ step: "lookingUp" })
    missesInARow.current = 0
    try {
      const finding = await lookUp(ean)
      noteScan(ean, finding)
      if (finding.status !== "found") show({ step: "noted", ean })
      else if (!signal.aborted) go.navigate("Product", { productId: finding.productId, variantId: finding.variantId })
    } catch (error) {
      noteScan(ean, { status: "waiting" })
      show({ step: "noted", ean, error })
    }
  }

  function hintAfterMiss(isDark: boolean): MissHint {
    missesInARow.current++
    if (isDark) return "tooDark"
    return missesInARow.current > 1 ? "typeInstead" : "holdStill"
  }

  /** `obtain` gives nothing if the shopper thought better of it. Only the camera's photos have an `aim`. */
  async function read(obtain: () => Promise<Photo | undefined>, aim?: Aim) {
    const { signal, show } = begin(aim ? { step: "photographing" } : IDLE)
    try {
      const photo = await obtain()
      if (!photo) return show(IDLE)
      show({ step: "reading" })
      const reading = await parts().photoReader.consume(photo, (opened) =>
        readLabel(opened, cutsOf(opened, aim), signal),
      )
      if (signal.aborted) return
      if (reading.ean === null)
        return show({ step: "missed", hint: aim ? hintAfterMiss(reading.isDark) : "noCodeInPhoto" })
      feelSuccess()
      // With poor reception the answer can take long, and the next label need not wait for it.
      void open(reading.ean)
    } catch {
      show({ step: "missed", hint: "photoFailed" })
    }
  }

  return { state, read, open, cancel }
}
