/** The size of every render and product picture, in pixels. */
export const frame = { width: 750, height: 1000 }

export const pictureGround = "#F1EFEC"

export type Rgb = readonly [red: number, green: number, blue: number]

export function rgb(hex: string): Rgb {
  const [red = 0, green = 0, blue = 0] = Buffer.from(hex.slice(1), "hex")
  return [red, green, blue]
}
