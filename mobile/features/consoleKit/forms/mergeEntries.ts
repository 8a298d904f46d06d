export const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b)

const isGroup = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value)

/**
 * Lays what has changed from `before` to `mine` over `theirs`, field by field and at any depth. A list counts as one
 * field. `clashes` are the fields that both have changed, each with their value. A group that they have removed stays
 * removed, which `dropsChanges` tells of if it held some of mine.
 */
export function mergeEntries<Entries>(entries: { before: Entries; mine: Entries; theirs: Entries }) {
  const clashes: { name: string; value: unknown }[] = []
  let dropsChanges = false

  function merge(before: unknown, mine: unknown, theirs: unknown, path: string[]): unknown {
    if (isSame(mine, before) || isSame(mine, theirs)) return theirs
    if (!isGroup(before) || !isGroup(mine)) {
      if (!isSame(theirs, before)) clashes.push({ name: path.join("."), value: theirs })
      return mine
    }
    if (!isGroup(theirs)) {
      dropsChanges = true
      return theirs
    }
    return Object.fromEntries(
      Object.keys({ ...theirs, ...mine })
        .map((key) => [key, merge(before[key], mine[key], theirs[key], [...path, key])] as const)
        .filter(([, value]) => value !== undefined),
    )
  }

  const merged = merge(entries.before, entries.mine, entries.theirs, []) as Entries
  return { merged, clashes, dropsChanges }
}
