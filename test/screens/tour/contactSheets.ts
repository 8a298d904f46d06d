import { existsSync } from "node:fs"
import { mkdir, readdir } from "node:fs/promises"
import { join } from "node:path"
import sharp from "sharp"
import { VIEWS } from "./variants"

const GRIDS = { phone: [7, 2], small: [7, 3], tablet: [3, 3], wide: [3, 3], large: [8, 3] }
const GAP = 12

async function picturesIn(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith(".jpg")).sort()
  return files.map((file) => ({ input: join(folder, file), name: file.replace(/( 1)?\.jpg$/, "") }))
}

function drawSheet(pictures, { width, height }, columns) {
  const labelHeight = Math.round(Math.sqrt(width) * 1.5)
  const cell = { width: width + GAP, height: height + labelHeight + GAP }
  const layers = pictures.flatMap(({ input, name }, index) => {
    const left = (index % columns) * cell.width + GAP / 2
    const top = Math.floor(index / columns) * cell.height
    const label = `<svg width="${width}" height="${labelHeight}"><text y="75%" font-family="sans-serif"
      font-size="${labelHeight * 0.62}" fill="white">${name}</text></svg>`
    return [
      { input: Buffer.from(label), left, top },
      { input, left, top: top + labelHeight },
    ]
  })
  const size = {
    width: Math.min(columns, pictures.length) * cell.width,
    height: Math.ceil(pictures.length / columns) * cell.height,
  }
  return sharp({ create: { ...size, channels: 3, background: "dimgray" } }).composite(layers)
}

/** Lays each view's pictures side by side under their names. Gives the sheets' paths. */
export async function makeContactSheets(picturesFolder, sheetsFolder) {
  await mkdir(sheetsFolder, { recursive: true })
  const paths = []
  for (const view of Object.keys(VIEWS).filter((name) => existsSync(join(picturesFolder, name)))) {
    const [columns, rows] = GRIDS[view]
    const pictures = await picturesIn(join(picturesFolder, view))
    for (let number = 1; pictures.length > 0; number++) {
      const path = join(sheetsFolder, `${view}-${number}.jpg`)
      await drawSheet(pictures.splice(0, columns * rows), VIEWS[view], columns).toFile(path)
      paths.push(path)
    }
  }
  return paths
}
