import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { ReturnLabel } from "@zwirn/contract/returns/return"
import escapeHtml from "escape-html"
import { code128Svg, qrCodeSvg } from "./printedCodes"

interface Wording {
  title: string
  reference: string
  steps: string
}

const addressLines = ({ name, street, postcode, city }: PostalAddress) =>
  [name, street, `${postcode} ${city}`].map(escapeHtml).join("<br>")

/** An A4 page with the label to cut out. The label itself is German in every language, since the carrier reads it. */
export const labelPage = (label: ReturnLabel, wording: Wording) => `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(wording.reference)}</title>
<style>
  @page { size: A4; margin: 0 }
  body { margin: 0; padding: 16mm; font: 11pt/1.35 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
  svg { display: block; width: 100%; height: 100% }
  small { display: block; font-size: 8pt; font-weight: normal }
  .label { width: 148mm; border: 0.4mm dashed black }
  .row { display: flex; justify-content: space-between; align-items: center; gap: 6mm; margin: 0 6mm; padding: 4mm 0 }
  .row + .row { border-top: 0.3mm solid black }
  .wordmark { font-size: 17pt; font-weight: 800; letter-spacing: 1.4mm }
  .large { font-size: 15pt; font-weight: bold }
  .qr { flex: none; width: 38mm; height: 38mm }
  .parcel { flex: 1; text-align: center; letter-spacing: 0.6mm }
  .bars { width: 100mm; height: 26mm; margin: 0 auto 1.5mm }
  h1 { margin: 14mm 0 2mm; font-size: 15pt }
  p { max-width: 148mm; margin: 0 0 3mm }
</style>
</head>
<body>
  <div class="label">
    <div class="row"><span class="wordmark">ZWIRN</span><span class="large">${escapeHtml(label.carrier)} Retoure</span></div>
    <div class="row"><div><small>Absender</small>${addressLines(label.sender)}</div><small>Porto zahlt Empfänger</small></div>
    <div class="row">
      <div class="large"><small>Empfänger</small>${addressLines(label.recipient)}</div>
      <div class="qr">${qrCodeSvg(label.dropOffCode)}</div>
    </div>
    <div class="row">
      <div class="parcel"><div class="bars">${code128Svg(label.parcelNumber)}</div>${escapeHtml(label.parcelNumber)}</div>
    </div>
  </div>
  <h1>${escapeHtml(wording.title)}</h1>
  <p><strong>${escapeHtml(wording.reference)}</strong></p>
  <p>${escapeHtml(wording.steps)}</p>
</body>
</html>`
