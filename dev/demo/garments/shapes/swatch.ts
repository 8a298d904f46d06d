import { relief, softAbs } from "../kit/folds"
import { box, noise, turned } from "../kit/geometry"
import type { Shape } from "../kit/piece"

const drape = relief((point) => {
  const [x, y] = turned(point, -32)
  const across = x + 60 * noise(x / 700, y / 620)
  return 40 * softAbs(noise(across / 290 + 4, y / 1500), 0.03) + 5 * noise(across / 90, y / 700)
})

/** Softly draped cloth that fills the frame, for close-ups. */
export const swatch = (): Shape => ({
  size: 1.4,
  slack: 0.3,
  pieces: [{ outline: box(0, 0, 600, 800), marks: [drape] }],
})
