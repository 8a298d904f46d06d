import { bell, clamp, type Lines, noise, type Point } from "./geometry"
import type { Mark } from "./piece"
import type { Spot } from "./surface"

/** An absolute value with a rounded tip: cloth bends, but never to a knife edge. */
export const softAbs = (value: number, rounding = 0.02) => Math.sqrt(value * value + rounding)

const taper = (share: number) => Math.sin(Math.PI * share) ** 2

export const relief =
  (heightAt: (point: Point) => number): Mark =>
  (surface) =>
    surface.everywhere((pixel, point) => surface.raise(pixel, heightAt(point)))

/** Ridges that run out at both ends and are steeper on one side. A negative height makes hollows. */
export const folds =
  (lines: Lines, width = 7, height = width * 0.5): Mark =>
  (surface) =>
    surface.near(lines, width * 4, (pixel, { along, across, share, seed }) => {
      const offset = (across + 2 * noise(along / 150, seed)) / (width * (0.5 + 0.5 * taper(share)))
      const strength = 1 + 0.4 * noise(seed, 5)
      surface.raise(pixel, height * strength * taper(share) * bell(offset * (offset > 0 ? 1.35 : 0.7)))
    })

/** Small folds that run away from a line on both sides, as at a gathered waist. */
export const gathers =
  (lines: Lines, reach: number, spacing = 14, height = spacing * 0.25): Mark =>
  (surface) =>
    surface.near(lines, reach, (pixel, { along, across, share, seed }) => {
      const ripple = softAbs(noise(along / (spacing * 2) + seed, across / (reach * 2.2))) - 0.45
      const fading = (1 - Math.abs(across) / reach) ** 1.6 * clamp(taper(share) * 12)
      surface.raise(pixel, height * 1.6 * ripple * fading)
    })

const slantedFolds = ({ along, across, seed }: Spot, slant: number) =>
  clamp(noise((along + slant * across + across ** 2 / 160) / 42 + seed, across / 120 + slant * 20) * 0.8 + 0.2) ** 2

/** The zigzag folds of a sleeve or leg that is pushed together along a line. */
export const bunching =
  (lines: Lines, reach: number, height = 3): Mark =>
  (surface) =>
    surface.near(lines, reach * 2, (pixel, spot) => {
      const fading = taper(spot.share) * taper(0.5 + spot.across / (reach * 4))
      surface.raise(pixel, 1.3 * height * (slantedFolds(spot, 0.55) + slantedFolds(spot, -0.45)) * fading)
    })

const strayRidges = (x: number, y: number, slant: number, seed: number) =>
  (1 - softAbs(noise((x + slant * y) / 130 + seed, y / 380 + slant * 9))) ** 4 *
  clamp(noise(x / 170 + slant * 30, y / 210 + seed) * 0.7 + 0.3) ** 2

/** The swells and stray wrinkles of cloth that was laid down by hand. */
export const wrinkles =
  (strength: number, seed: number): Mark =>
  (surface) =>
    surface.alongGrain((pixel, [x, y]) => {
      const bent = x + 10 * noise(x / 170 + seed, y / 220)
      const ridges = strayRidges(bent, y, 0.5, seed) + strayRidges(bent, y, -0.4, seed)
      const crinkle = 0.16 * noise(x / 22 + seed, y / 30)
      surface.raise(pixel, strength * (2.2 * noise(bent / 85 + seed, y / 300) + 6 * ridges + crinkle))
    })

/** Down-filled chambers between rows of stitches. */
export const quilting =
  (spacing: number): Mark =>
  (surface) =>
    surface.alongGrain((pixel, [x, y]) => {
      const row = (y + 1.2 * noise(x / 40, y / 60) - surface.relief[pixel]! * 0.3) / spacing
      const swell = Math.abs(Math.sin(Math.PI * row))
      const pucker = softAbs(noise(x / 17, y / 70 + Math.floor(row) * 7)) * (1 - swell) * Math.sqrt(swell)
      surface.raise(pixel, spacing * (0.2 * swell ** 0.75 + 0.1 * pucker) + 1.2 * swell * noise(x / 45, y / 40))
      surface.darken(pixel, 0.22 * bell(swell / 0.1))
    })
