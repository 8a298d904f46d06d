import { createHash } from "node:crypto"
import { Refusal } from "#platform/http/refusal"

/** The last tile of a page. */
export interface Position {
  /** Its price or, in a list by relevance, how loosely it matches. */
  rank: number
  colourwayId: number
}

const MAX_INTEGER = 2 ** 31 - 1

const invalidCursor = () =>
  new Refusal(
    422,
    "invalid_cursor",
    {
      de: "Die Liste lässt sich an dieser Stelle nicht fortsetzen. Bitte laden Sie sie neu.",
      en: "The list can't be continued from here. Please load it again.",
    },
    { field: "cursor" },
  )

/** `list` is whatever decides the list's content and order. The checksum binds the cursor to it. */
export function writeCursor(list: unknown, { rank, colourwayId }: Position) {
  const checksum = createHash("sha1").update(JSON.stringify([list, rank, colourwayId]))
  return `${rank}.${colourwayId}.${checksum.digest("base64url").slice(0, 10)}`
}

export function readCursor(list: unknown, cursor: string): Position {
  const [, rank, colourwayId] = /^(\d+)\.(\d+)\./.exec(cursor) ?? []
  const position = { rank: Number(rank), colourwayId: Number(colourwayId) }
  const inRange = position.rank <= MAX_INTEGER && position.colourwayId <= MAX_INTEGER
  if (!inRange || writeCursor(list, position) !== cursor) throw invalidCursor()
  return position
}
