import JsBarcode from "jsbarcode"
import { create as createQrCode } from "qrcode"

/** Draws rows of modules, given as "1" and "0", with a quiet zone around them. */
function drawModules(rows: string[], margin: { x: number; y: number }) {
  const bars = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`),
  )
  const box = [-margin.x, -margin.y, (rows[0]?.length ?? 0) + 2 * margin.x, rows.length + 2 * margin.y]
  return `<svg viewBox="${box.join(" ")}" preserveAspectRatio="none" shape-rendering="crispEdges"><path d="${bars.join("")}"/></svg>`
}

export function code128Svg(text: string) {
  // Given a plain object, JsBarcode fills in the modules and draws nothing.
  const result: { encodings?: { data: string }[] } = {}
  JsBarcode(result, text, { format: "CODE128" })
  return drawModules([result.encodings?.[0]?.data ?? ""], { x: 10, y: 0 })
}

export function qrCodeSvg(text: string) {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: "M" }).modules
  const rows = Array.from({ length: size }, (_, y) => data.slice(y * size, (y + 1) * size).join(""))
  return drawModules(rows, { x: 4, y: 4 })
}
