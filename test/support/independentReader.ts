// PDF.js needs these, and Node 20 lacks them.
import "core-js/stable/iterator/index.js"
import "core-js/stable/array-buffer/transfer-to-fixed-length.js"
import "core-js/stable/promise/with-resolvers.js"
import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { renderPageAsImage } from "unpdf"
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader"

// Left to itself, it would fetch its WebAssembly from the network.
const wasm = readFileSync(createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"))
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } })

/** What ZXing, which shares no code with ours, reads in a PNG. */
export async function codesInPicture(png) {
  const codes = await readBarcodes(new Uint8Array(png), { tryHarder: true })
  return codes.map(({ format, text }) => ({ format, text }))
}

export const firstPageOf = (pdf) =>
  renderPageAsImage(new Uint8Array(pdf), 1, { scale: 3, canvasImport: () => import("@napi-rs/canvas") })
