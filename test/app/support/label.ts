// The widths of the bars and spaces of the sample variant's EAN, 4006381333931.
const WIDTHS = "11132111123111414113121122211111141114111411311214112221111"

const modules = [...WIDTHS].flatMap((width, index) => Array(Number(width)).fill(index % 2 === 0))

/** RGBA pixels with the grey that `greyAt` gives for each place. */
export function paint({ width, height }, greyAt) {
  const data = new Uint8Array(width * height * 4)
  const pixels = new Uint32Array(data.buffer)
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) pixels[y * width + x] = greyAt(x, y) * 0x01010101
  return { width, height, data, channels: 4 }
}

/** The greys of paper with the sample variant's barcode on it. */
export const labelAt = (centreX, centreY, moduleSize) => (x, y) =>
  (y - centreY) ** 2 < (25 * moduleSize) ** 2 && modules[(((x - centreX) / moduleSize + 48.5) | 0) - 1] ? 30 : 230
