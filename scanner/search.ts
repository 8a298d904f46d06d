import { planAttempt } from "./attempts"
import { findWinner, type Vote } from "./ballot"
import { findRegions } from "./locate/findRegions"
import { contains, type Region } from "./locate/region"
import { distanceFromCentre, type Pixels } from "./pixels"
import { pointOnProfile, sampleProfile } from "./profile/band"
import { readProfile } from "./read/readProfile"

/** A region, and what its attempts have shown so far. */
type Lead = { region: Region; attempts: number; hope: number; votes: Vote[] }

/** Work is counted and not timed, so that a picture gives the same answer on every phone. */
const BUDGET = 80
const BUDGET_FOR_NEARER_CODE = 20
const MIN_HOPE = 0.3
const HOPE_AFTER_VOTE = 5
/** Once a code is read, a region nearer the centre is tried only if it has this share of the winner's promise. */
const MIN_PROMISE_SHARE = 0.1

/** The work of `readBarcode`, which pauses every few milliseconds so that its caller can keep a screen responsive. */
export function* readBarcodeInSteps(pixels: Pixels): Generator<void, string | null> {
  const regions = yield* findRegions(pixels)
  let leads = regions.map((region): Lead => ({ region, attempts: 0, hope: MIN_HOPE, votes: [] }))
  let nearest: { ean: string | null; distance: number } = { ean: null, distance: Infinity }
  let budget = BUDGET

  while (budget > 0) {
    const lead = leads.sort((a, b) => urgency(b) - urgency(a)).shift()
    if (!lead) break
    const plan = planAttempt(lead.region, lead.attempts++)
    if (!plan) continue

    yield
    const profile = sampleProfile(pixels, plan.band)
    yield
    const { evidence, hope, work } = yield* readProfile(profile.greys, plan.assumptions)
    budget -= work
    lead.hope = Math.max(lead.hope, evidence ? HOPE_AFTER_VOTE : hope)
    if (evidence) lead.votes.push({ ...evidence, place: pointOnProfile(profile, evidence.position) })

    const winner = findWinner(lead.votes)
    if (!winner) {
      leads.push(lead)
      continue
    }
    const distance = distanceFromCentre(pixels, winner.place)
    if (distance < nearest.distance) nearest = { ean: winner.ean, distance }
    budget = BUDGET_FOR_NEARER_CODE
    leads = leads.filter(
      ({ region }) =>
        region.promise >= MIN_PROMISE_SHARE * lead.region.promise &&
        distanceFromCentre(pixels, region.centre) < distance &&
        !contains(region, winner.place),
    )
  }
  return nearest.ean
}

const urgency = ({ region, attempts, hope }: Lead) =>
  Math.sqrt(region.promise) * (attempts === 0 ? 1 : hope / (1 + attempts))
