import JsBarcode from "jsbarcode"
import { create as createQrCode } from "qrcode"

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** As an SVG path, like the codes below. */
export const rectangle = ({ x, y, width, height }: Box) => `M${x} ${y}h${width}v${height}H${x}z`

/** Fills a box with rows of modules, given as "1" and "0". The quiet zone around it is the caller's to keep. */
function drawModules(rows: string[], box: Box) {
  const height = box.height / rows.length
  return rows
    .flatMap((row, place) =>
      [...row.matchAll(/1+/g)].map(({ 0: run, index }) => {
        const module = box.width / row.length
        return rectangle({ x: box.x + index * module, y: box.y + place * height, width: run.length * module, height })
      }),
    )
    .join("")
}

export function code128(text: string, box: Box) {
  // Given a plain object, JsBarcode fills in the modules and draws nothing.
  const result: { encodings?: { data: string }[] } = {}
  JsBarcode(result, text, { format: "CODE128" })
  return drawModules([result.encodings?.[0]?.data ?? ""], box)
}

export function qrCode(text: string, box: Box) {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: "M" }).modules
  const rows = Array.from({ length: size }, (_, y) => data.slice(y * size, (y + 1) * size).join(""))
  return drawModules(rows, box)
}
