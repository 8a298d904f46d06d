import { planAttempt } from "./attempts"
import { findWinner, type Vote } from "./ballot"
import { findRegions } from "./locate/findRegions"
import { contains, fitToCode, type Region } from "./locate/region"
import { distanceFromCentre, type Pixels } from "./pixels"
import { pointOnProfile, type Profile, sampleProfile } from "./profile/band"
import type { Evidence } from "./read/evidence"
import { readProfile } from "./read/readProfile"

/** A region, and what its attempts have shown so far. */
type Lead = { region: Region; attempts: number; hope: number; votes: Vote[] }

/** Work is counted and not timed, so that a picture gives the same answer on every phone. */
const BUDGET = 75
const BUDGET_FOR_NEARER_CODE = 20
const MIN_HOPE = 0.4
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
    lead.hope = Math.max(lead.hope, hope)
    if (evidence) castVote(lead, profile, evidence)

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

function castVote(lead: Lead, profile: Profile, { ean, weight, ...ends }: Evidence) {
  const start = pointOnProfile(profile, ends.start)
  const end = pointOnProfile(profile, ends.end)
  lead.votes.push({ ean, weight, place: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 } })
  lead.region = fitToCode(lead.region, start, end)
  lead.hope = HOPE_AFTER_VOTE
}

const urgency = ({ region, attempts, hope }: Lead) => (region.promise * hope) / (1 + attempts)
