import { readBarcodeInSteps, type Pixels } from "@zwirn/scanner"
import type { OpenPhoto } from "@/lib/device/photoReader"
import type { Cut } from "@/lib/photoCuts"

// A pause can last a frame, so much shorter turns would slow the search without the screen feeling any quicker.
const TURN_MILLISECONDS = 40
const BRIGHTNESS_SAMPLES = 2_000
const DIMMEST_PAPER = 70
const LEAST_PAPER_SHARE = 0.05

export type Reading = { ean: string } | { ean: null; isDark: boolean }

const letScreenAnswer = () => new Promise<void>((resolve) => setTimeout(resolve, 0))

async function searchInTurns(pixels: Pixels, signal: AbortSignal) {
  const steps = readBarcodeInSteps(pixels)
  while (!signal.aborted) {
    const turnEnds = performance.now() + TURN_MILLISECONDS
    do {
      const step = steps.next()
      if (step.done) return step.value
    } while (performance.now() < turnEnds)
    await letScreenAnswer()
  }
  return null
}

/** Whether hardly anything is bright enough to be a label's paper. Black cloth around a lit label is not dark. */
function looksDark({ data }: Pixels) {
  let bright = 0
  for (let sample = 0; sample < BRIGHTNESS_SAMPLES; sample++) {
    if ((data[Math.floor((sample * data.length) / BRIGHTNESS_SAMPLES)] ?? 0) >= DIMMEST_PAPER) bright++
  }
  return bright < BRIGHTNESS_SAMPLES * LEAST_PAPER_SHARE
}

/** Searches one cut after another, and stops at the first code or when nobody waits for it any more. */
export async function readLabel(photo: OpenPhoto, cuts: Cut[], signal: AbortSignal): Promise<Reading> {
  let isDark: boolean | undefined
  for (const cut of cuts) {
    if (signal.aborted) break
    const pixels = await photo.pixelsOf(cut)
    const ean = await searchInTurns(pixels, signal)
    if (ean) return { ean }
    isDark ??= looksDark(pixels)
  }
  return { ean: null, isDark: isDark ?? false }
}
