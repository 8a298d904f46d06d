export const clamp = (value: number, low: number, high: number) => (value < low ? low : value > high ? high : value)

export function mean(values: Float32Array): number {
  const count = values.length
  let sum = 0
  for (let i = 0; i < count; i++) sum += values[i]!
  return sum / count
}

export const variance = (values: Float32Array) => mean(values.map((value) => value * value)) - mean(values) ** 2
