import escapeHtml from "escape-html"
import type { Settings } from "../settings"

interface TableRow {
  label: string
  detail?: string
  amount: string
  strong?: boolean
}

export type Block =
  { paragraph: string } | { heading: string; lines: string[] } | { code: string } | { table: TableRow[] }

/** A mail's content as plain text. Only this file makes HTML of it, so nobody's text can become markup. */
export interface Letter {
  subject: string
  title: string
  blocks: Block[]
  files?: { name: string; bytes: Uint8Array }[]
}

const INK = "#0B0B0B"
const MUTED = "#525252"
const RULE = "#E5E7EB"
const ACCENT = "#8E1A26"

const htmlLines = (lines: string[]) => escapeHtml(lines.join("\n")).replaceAll("\n", "<br>")

function rowAsHtml({ label, detail, amount, strong }: TableRow) {
  const cell = `padding:10px 0;border-top:1px solid ${RULE};vertical-align:top;font-weight:${strong ? 700 : 400}`
  const below = detail ? `<br><span style="color:${MUTED};font-size:14px">${escapeHtml(detail)}</span>` : ""
  return `<tr><td style="${cell}">${escapeHtml(label)}${below}</td>
    <td align="right" style="${cell};padding-left:16px;white-space:nowrap">${escapeHtml(amount)}</td></tr>`
}

function blockAsHtml(block: Block) {
  if ("paragraph" in block) return `<p>${htmlLines([block.paragraph])}</p>`
  if ("heading" in block) return `<p><strong>${escapeHtml(block.heading)}</strong><br>${htmlLines(block.lines)}</p>`
  if ("code" in block)
    return `<p style="font-size:34px;font-weight:700;letter-spacing:6px">${escapeHtml(block.code)}</p>`
  return `<table width="100%" cellspacing="0" style="font-size:16px">${block.table.map(rowAsHtml).join("")}</table>`
}

function blockAsText(block: Block) {
  if ("paragraph" in block) return block.paragraph
  if ("heading" in block) return [block.heading, ...block.lines].join("\n")
  if ("code" in block) return block.code
  return block.table.map(({ label, detail, amount }) => `${label}${detail ? ` (${detail})` : ""}: ${amount}`).join("\n")
}

export function renderLetter({ subject, title, blocks, files }: Letter, language: string, settings: Settings) {
  const sender = [
    `${settings.RETAILER_NAME}, ${settings.RETAILER_STREET}, ${settings.RETAILER_POSTCODE} ${settings.RETAILER_CITY}`,
    `${settings.RETAILER_PHONE} · ${settings.RETAILER_EMAIL}`,
  ]
  const text = [title, ...blocks.map(blockAsText), sender.join("\n")].join("\n\n")
  const html = `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;background:white;color:${INK};font:16px/1.5 Geist,Helvetica,Arial,sans-serif">
  <div style="max-width:560px;margin:0 auto;padding:24px;word-break:break-word">
    <p style="padding-bottom:16px;border-bottom:2px dashed ${ACCENT};font-size:22px;font-weight:800;letter-spacing:5px">ZWIRN</p>
    <h1 style="font-size:24px;line-height:1.3">${escapeHtml(title)}</h1>
    ${blocks.map(blockAsHtml).join("\n")}
    <p style="margin-top:32px;padding-top:16px;border-top:1px solid ${RULE};color:${MUTED};font-size:12px">${htmlLines(sender)}</p>
  </div>
</body>
</html>`
  const attachments = files?.map(({ name, bytes }) => ({
    filename: name,
    content: Buffer.from(bytes).toString("base64"),
    encoding: "base64",
  }))
  return { subject, text, html, attachments }
}
