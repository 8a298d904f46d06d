import type { Point } from "./pixels"

/** What one band read, and where in the picture the code's middle was. */
export type Vote = { ean: string; weight: number; place: Point }

const WINNING_LEAD = 1
/** Less than it takes to win, so that no band decides alone. */
const MAX_WEIGHT = 0.8
const DISSENT_FACTOR = 2

/** The first vote for the code on which a region's bands agree, if they do. */
export function findWinner(votes: readonly Vote[]): Vote | undefined {
  const leadOf = (ean: string) =>
    votes.reduce((lead, vote) => lead + Math.min(vote.weight, MAX_WEIGHT) * (vote.ean === ean ? 1 : -DISSENT_FACTOR), 0)
  return votes.find(({ ean }) => leadOf(ean) >= WINNING_LEAD)
}
