import { resolve } from "node:path"
import { readBarcode } from "@zwirn/scanner"
import { loadPixels } from "./loadPixels"

const files = process.argv.slice(2)
if (files.length === 0) {
  console.error("Usage: npm run scan -- FILE…")
  process.exitCode = 1
}

for (const file of files) {
  try {
    // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
    const pixels = await loadPixels(resolve(process.env.INIT_CWD ?? "", file))
    const start = performance.now()
    const ean = readBarcode(pixels)
    console.log([file, ean ?? "-", Math.round(performance.now() - start)].join("\t"))
  } catch (error) {
    const [cause] = (error instanceof Error ? error.message : String(error)).split("\n")
    console.error(`${file}: can't be read as a picture (${cause})`)
    process.exitCode = 1
  }
}
