import { describeVariant } from "@zwirn/contract/catalogue/describeVariant"
import { formatMoney } from "@zwirn/contract/money"
import { toSVG } from "bwip-js/node"
import escapeHtml from "escape-html"

export interface SwingTag {
  ean: string
  brand: string
  name: string
  colour: string
  size: string
  price: number
  /** What scanning it shows. */
  note: string
}

// A code is 37 mm wide with its quiet zones, as on a real tag.
const STYLES = `
  @page { size: A4; margin: 12mm }
  body { margin: 0 auto; padding: 6mm 0; max-width: 186mm; font: 10pt/1.35 system-ui, sans-serif; color: #0b0b0b }
  @media screen { html { background: #f1efec } }
  h1 { margin: 0; font-size: 16pt; font-weight: 800; letter-spacing: .25em }
  p { margin: 1mm 0 5mm; color: #525252 }
  main { display: grid; grid-template-columns: repeat(auto-fill, 43.5mm); gap: 4mm }
  figure { margin: 0; break-inside: avoid; text-align: center }
  figcaption { margin-top: 1mm; font-size: 8pt; color: #525252 }
  article { box-sizing: border-box; height: 68mm; padding: 3mm; display: flex; flex-direction: column; align-items: center;
            border: .3mm dashed #8e1a26; border-radius: 3mm; background: white; font-size: 8pt }
  article::before { content: ""; width: 3mm; height: 3mm; margin-bottom: 3mm; border: .3mm solid #8e8e93; border-radius: 50% }
  h2 { margin: 0 0 1mm; font-size: 9pt; letter-spacing: .12em; text-transform: uppercase }
  svg { width: 35mm; margin: auto 2mm 2mm 0 }
  b { font-size: 12pt }`

const drawTag = (tag: SwingTag) => `
  <figure>
    <article>
      <h2>${escapeHtml(tag.brand)}</h2>
      <span>${escapeHtml(tag.name)}</span>
      <span>${escapeHtml(describeVariant(tag, "de"))}</span>
      ${toSVG({ bcid: "ean13", text: tag.ean, height: 18, includetext: true, textsize: 10 })}
      <b>${formatMoney(tag.price, "de")}</b>
    </article>
    <figcaption>${escapeHtml(tag.note)}</figcaption>
  </figure>`

/** A page of swing tags, twelve to a sheet of A4. */
export const tagSheet = (tags: SwingTag[]) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <title>Swing tags of the demo shop</title>
  <style>${STYLES}</style>
  <h1>ZWIRN</h1>
  <p>Print this sheet or point a phone at the screen. Without a camera, choose a screenshot of a tag, or type its number.</p>
  <main>${tags.map(drawTag).join("")}</main>
</html>`
