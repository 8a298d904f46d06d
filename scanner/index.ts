import type { Pixels } from "./pixels"
import { readBarcodeInSteps } from "./search"

export { readBarcodeInSteps, type Pixels }

/** The 13 digits of the EAN-13 or UPC-A nearest the centre, or null when none can be read with certainty. */
export function readBarcode(pixels: Pixels): string | null {
  const steps = readBarcodeInSteps(pixels)
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}
