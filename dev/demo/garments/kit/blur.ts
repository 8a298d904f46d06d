/** Averages along each row and writes the result transposed, so that two calls cover both directions. */
function averageRows(source: Float32Array, width: number, radius: number) {
  const height = source.length / width
  const target = new Float32Array(source.length)
  for (let y = 0; y < height; y++) {
    const row = y * width
    let sum = source[row]! * (radius + 1)
    for (let x = 0; x < radius; x++) sum += source[row + Math.min(x, width - 1)]!
    for (let x = 0; x < width; x++) {
      sum += source[row + Math.min(x + radius, width - 1)]! - source[row + Math.max(x - radius - 1, 0)]!
      target[x * height + y] = sum / (2 * radius + 1)
    }
  }
  return target
}

/** A near-Gaussian blur that stays in floats: lit as a relief, 8-bit steps would show as terraces. */
export function blur(field: Float32Array, width: number, radius: number) {
  const whole = Math.max(1, Math.round(radius))
  let result = field
  for (let pass = 0; pass < 3; pass++)
    result = averageRows(averageRows(result, width, whole), field.length / width, whole)
  return result
}
