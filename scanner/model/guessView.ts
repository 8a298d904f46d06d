import { mean } from "../numbers"
import { fitCurve } from "./leastSquares"
import { entriesOf, gaussianOptics, predict } from "./optics"
import { QUIET_MODULES, resample, SAMPLES } from "./samples"
import { type Light, toDarkness, type View } from "./view"

export type Hunch = {
  /** Low where the light may change within a few digits, as under glare or a shadow. */
  lightStiffness: number
  /** Steps up or down from the blur that the profile suggests. */
  blurBias: number
  /** The greys of the two quiet zones, to be trusted over the bars if those are blurred. */
  papers?: readonly [number, number]
}

const BLURS = [0.3, 0.45, 0.6, 0.75, 0.9, 1.1, 1.3, 1.55]
/** From here on, narrow spaces no longer come near the paper's grey. */
const HEAVY_BLUR = 0.75
const TYPICAL_CODES = [
  [0, 11, 2, 13, 14, 5, 6, 7, 8, 9, 1, 3],
  [7, 18, 9, 16, 4, 10, 2, 0, 5, 4, 3, 8],
]
export const EVEN_LIGHT = 500
const FIRST_INSIDE = 2 * (QUIET_MODULES + 1)
const INSIDE = new Float32Array(SAMPLES).fill(1, FIRST_INSIDE, -FIRST_INSIDE)

/** What a typical code measures under each blur. Against these, any code's texture tells its blur and its light. */
const REFERENCES = BLURS.map((blur) => {
  const optics = gaussianOptics(blur)
  const textures = TYPICAL_CODES.map((symbols) => measureTexture(predict(optics, entriesOf(symbols)), EVEN_LIGHT))
  return {
    blur,
    optics,
    darkness: mean(Float32Array.from(textures, ({ level }) => mean(level))),
    swing: mean(Float32Array.from(textures, ({ swing }) => mean(swing))),
    roughness: mean(Float32Array.from(textures, ({ roughness }) => roughness)),
  }
})

/** A first view of a code at these positions, made without knowing any of its digits. */
export function guessView(profile: Float32Array, positions: Float32Array, hunch: Hunch): View {
  const greys = resample(profile, positions)
  const { level, swing, roughness } = measureTexture(greys, hunch.lightStiffness)
  const nearest = REFERENCES.reduce((a, b) =>
    Math.abs(a.roughness - roughness) < Math.abs(b.roughness - roughness) ? a : b,
  )
  const reference = REFERENCES[REFERENCES.indexOf(nearest) + hunch.blurBias] ?? nearest
  const contrast = swing.map((value) => Math.max(1, value / reference.swing))
  const light =
    hunch.papers && reference.blur >= HEAVY_BLUR
      ? lightBetween(hunch.papers, mean(level), reference.darkness)
      : { contrast, middle: level.map((grey, i) => grey + (reference.darkness - 0.5) * contrast[i]!) }
  return { profile, positions, light, optics: reference.optics, observed: toDarkness(greys, light) }
}

function lightBetween([first, last]: readonly [number, number], meanGrey: number, meanDarkness: number): Light {
  const inkDepth = (1 - (2 * meanGrey) / (first + last)) / meanDarkness
  const paper = INSIDE.map((_, i) => first + ((last - first) * i) / SAMPLES)
  const contrast = paper.map((grey) => Math.max(1, grey * inkDepth))
  return { contrast, middle: paper.map((grey, i) => grey - contrast[i]! / 2) }
}

/** The local mean, the local swing around it, and how much of that swing is quick: blur takes the quick part first. */
function measureTexture(values: Float32Array, stiffness: number) {
  const level = fitCurve(INSIDE, values, stiffness)
  const swings = new Float32Array(SAMPLES)
  let stepSquares = 0
  let swingSquares = 0
  for (let i = FIRST_INSIDE; i < SAMPLES - FIRST_INSIDE; i++) {
    swings[i] = Math.abs(values[i]! - level[i]!)
    swingSquares += swings[i]! ** 2
    stepSquares += (values[i]! - values[i - 1]!) ** 2
  }
  return { level, swing: fitCurve(INSIDE, swings, stiffness), roughness: stepSquares / swingSquares }
}
