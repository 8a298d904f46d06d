/** A change from light to dark (it falls) or back, at a fractional sample of a profile. */
export type Edge = { position: number; falls: boolean; steepness: number }

const MIN_STEEPNESS = 1.5
/** Two peaks of the slope are separate edges only if it sinks below this share between them. */
const DIP_SHARE = 0.6
/** An edge is taken for noise if one within reach is this many times as steep. */
const DROWNING_RATIO = 6
const DROWNING_REACH = 30

export function findEdges(greys: Float32Array): Edge[] {
  const count = greys.length
  const slopes = new Float32Array(count)
  for (let i = 1; i < count - 1; i++) slopes[i] = greys[i + 1]! - greys[i - 1]!
  const edges: Edge[] = []
  for (let i = 1; i < count - 1; i++) {
    const sign = slopes[i]! < 0 ? -1 : 1
    const peak = sign * slopes[i]!
    const left = sign * slopes[i - 1]!
    const right = sign * slopes[i + 1]!
    if (peak < MIN_STEEPNESS || peak <= left || peak < right) continue
    let before = i - 1
    let after = i + 1
    while (sign * slopes[before]! > DIP_SHARE * peak && sign * slopes[before]! < peak) before--
    while (sign * slopes[after]! > DIP_SHARE * peak && sign * slopes[after]! <= peak) after++
    if (sign * slopes[before]! >= peak || sign * slopes[after]! > peak) continue
    const parabolaTop = (right - left) / (2 * (2 * peak - left - right))
    edges.push({ position: i + parabolaTop, falls: sign < 0, steepness: peak })
  }
  return withoutNoise(edges)
}

function withoutNoise(edges: Edge[]): Edge[] {
  return edges.filter(({ position, steepness }, index) => {
    for (let direction = -1; direction <= 1; direction += 2) {
      for (let i = index + direction; ; i += direction) {
        const other = edges[i]
        if (!other || direction * (other.position - position) > DROWNING_REACH) break
        if (other.steepness > DROWNING_RATIO * steepness) return false
      }
    }
    return true
  })
}
