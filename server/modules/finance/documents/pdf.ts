import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { buffer } from "node:stream/consumers"
import anyAscii from "any-ascii"
import { create as openFont, type Font } from "fontkit"
import PdfDocument from "pdfkit"

function geist(cut: string) {
  const path = createRequire(import.meta.url).resolve(`@expo-google-fonts/geist/${cut}/Geist_${cut}.ttf`)
  return openFont(readFileSync(path)) as Font
}

// Opened once, since reading their tables takes longer than drawing a document.
const FONTS = { regular: geist("400Regular"), bold: geist("700Bold") }
export type FontName = keyof typeof FONTS

// Of Greek, the font has only the few letters that formulas use, which would leave a name half transliterated.
const isInFont = (letter: string) =>
  !/\p{Script=Greek}/u.test(letter) && FONTS.regular.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0)

const spelledOut = (letter: string) => (/\p{Emoji}/u.test(letter) ? "" : anyAscii(letter))

/** Geist has the Latin and Cyrillic alphabets. Other scripts are transliterated, and emoji are left out. */
export const printable = (text: string) =>
  text
    .normalize()
    .replace(/[\p{Zl}\p{Zp}]/gu, " ")
    .replace(/[^\n -~]/gu, (letter) => (isInFont(letter) ? letter : spelledOut(letter)))

export interface AboutPdf {
  title: string
  author: string
  language: string
}

/** A4 pages without margins, with the shop's fonts. */
export function openPdf({ title, author, language }: AboutPdf) {
  const info = { Title: title, Author: author }
  const pdf = new PdfDocument({ size: "A4", margin: 0, bufferPages: true, lang: language, info })
  // @ts-expect-error -- pdfkit takes an opened font, which its types, a few releases older, don't say.
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font)
  return pdf
}

export function closePdf(pdf: PDFKit.PDFDocument) {
  pdf.end()
  return buffer(pdf)
}
