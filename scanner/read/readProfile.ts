import { guessView, type Hunch } from "../model/guessView"
import { moduleAt, positionsThrough, SAMPLES } from "../model/samples"
import { doubt, type Fit, refit, type View } from "../model/view"
import { findEdges } from "../profile/edges"
import { findSharpCode } from "../profile/sharpCode"
import { findSpans, type Span } from "../profile/spans"
import { CODE_MODULES, spellEan } from "../symbology"
import { type Evidence, weighEvidence } from "./evidence"
import { track } from "./track"
import { bestSymbols, buildTrellis } from "./trellis"

/** What to assume of a blurred code at first. `curl` is how much a rolled label narrows towards its ends. */
export type Assumptions = Omit<Hunch, "papers"> & { trustPaper: boolean; curl: number }

export type Outcome = {
  evidence: Evidence | null
  /** How near the profile came to being read: about 1 for a likely code, near 0 for nothing of the kind. */
  hope: number
  /** In units of the time that it takes to sample a profile and look it over. */
  work: number
}

const WORK = { profile: 1, settle: 1, track: 1.5 }
const SHARP_HUNCH: Hunch = { lightStiffness: 6, blurBias: 0 }
const MAX_TRACKS = 2
const MAX_ROUNDS = 4
/** Another round is worth it while the misfit falls below this share of the last. */
const PROGRESS = 0.92
const DOUBT = { convincing: 0.25, hopeful: 0.4, hopeless: 1 }

export function* readProfile(profile: Float32Array, assumptions: Assumptions): Generator<void, Outcome> {
  const edges = findEdges(profile)
  const outcome: Outcome = { evidence: null, hope: 0, work: WORK.profile }

  const anchors = findSharpCode(edges)
  if (anchors) {
    const fit = yield* settle(guessView(profile, positionsThrough(anchors), SHARP_HUNCH))
    outcome.work += WORK.settle
    outcome.evidence = yield* weighEvidence(fit)
    if (outcome.evidence) return outcome
  }

  yield
  for (const span of findSpans(profile, edges)) {
    const { fit, work } = yield* fitSpan(profile, span, assumptions)
    outcome.work += work
    if (!fit) continue
    const hope = (span.promise * DOUBT.hopeful) / Math.max(doubt(fit), DOUBT.convincing)
    if (hope > outcome.hope) outcome.hope = hope
    outcome.evidence = yield* weighEvidence(fit)
    if (outcome.evidence) break
  }
  return outcome
}

/** Even partly wrong digits improve the view, so the code is tracked again while that helps. */
function* fitSpan(
  profile: Float32Array,
  span: Span,
  assumptions: Assumptions,
): Generator<void, { fit: Fit | null; work: number }> {
  const papers = assumptions.trustPaper ? ([span.start.paper, span.end.paper] as const) : undefined
  const guess = guessView(profile, spreadOver(span, assumptions.curl), { ...assumptions, papers })
  let best: Fit | null = null
  let work = 0
  for (let round = 0; round < MAX_TRACKS; round++) {
    const tracked: Fit | null = yield* track(best ?? guess)
    work += WORK.track
    if (!tracked) break
    const fit: Fit = yield* settle(tracked)
    work += WORK.settle
    const before: number = best?.misfit ?? Infinity
    if (fit.misfit < before) best = fit
    if (!isWorthAnotherRound(fit, before)) break
  }
  return { fit: best, work }
}

function spreadOver({ start, end }: Span, curl: number): Float32Array {
  return new Float32Array(SAMPLES).map((_, sample) => {
    const fromMiddle = (2 * moduleAt(sample)) / CODE_MODULES - 1
    const curled = fromMiddle * (1 + curl * (1 - fromMiddle * fromMiddle))
    return start.position + ((end.position - start.position) * (1 + curled)) / 2
  })
}

/** Takes turns at choosing the symbols that suit the view and the view that suits the symbols. */
function* settle(start: View): Generator<void, Fit> {
  let view = start
  for (let round = 1, before = Infinity; ; round++) {
    yield
    const fit = refit(view, bestSymbols(buildTrellis(view)))
    if (round === MAX_ROUNDS || !isWorthAnotherRound(fit, before)) return fit
    view = fit
    before = fit.misfit
  }
}

function isWorthAnotherRound(fit: Fit, misfitBefore: number): boolean {
  const isRead = doubt(fit) < DOUBT.convincing && spellEan(fit.symbols) !== null
  return !isRead && doubt(fit) < DOUBT.hopeless && fit.misfit < PROGRESS * misfitBefore
}
