import type { Progress } from "@zwirn/contract/imports/report"

/** Passes on the start of each step, and further progress only after so many milliseconds. */
export function atIntervals(milliseconds: number, tell: (progress: Progress) => void) {
  let last = { step: "", at: 0 }
  return (progress: Progress) => {
    if (progress.step === last.step && performance.now() - last.at < milliseconds) return
    last = { step: progress.step, at: performance.now() }
    tell(progress)
  }
}
