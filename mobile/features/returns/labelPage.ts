import { LINE_HEIGHT, type LabelSheet, type SheetText } from "@zwirn/contract/returns/labelSheet"
import escapeHtml from "escape-html"

function textAsHtml({ text, x, y, width, size, bold, align, spacing = 0 }: SheetText) {
  const place = `left: ${x}pt; top: ${y}pt; width: ${width}pt; text-align: ${align ?? "left"}`
  const font = `font-size: ${size}pt; font-weight: ${bold ? "bold" : "normal"}; letter-spacing: ${spacing}pt`
  return `<div style="${place}; ${font}">${escapeHtml(text)}</div>`
}

/** The label's sheet as the printer takes it. */
export const labelPage = ({ title, texts, ink }: LabelSheet) => `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
  @page { size: A4; margin: 0 }
  body { margin: 0; font: 11pt/${LINE_HEIGHT} Helvetica, Arial, sans-serif }
  div { position: absolute; white-space: pre-line; overflow-wrap: anywhere }
</style>
</head>
<body>
  <svg width="500pt" height="600pt" viewBox="0 0 500 600"><path d="${ink}"/></svg>
  ${texts.map(textAsHtml).join("\n")}
</body>
</html>`
