import type { Language } from "@zwirn/contract/language"
import { labelSheet, type LabelledReturn } from "@zwirn/contract/returns/labelSheet"
import { closePdf, openPdf, printable } from "#modules/finance/documents/pdf"

export async function drawLabel(labelled: LabelledReturn, author: string, language: Language) {
  const { title, fileName, texts, ink } = labelSheet(labelled, language)
  const pdf = openPdf({ title, author, language })
  pdf.path(ink).fill("black")
  for (const { text, x, y, width, size, bold, align, spacing } of texts) {
    pdf.font(bold ? "bold" : "regular", size).text(printable(text), x, y, { width, align, characterSpacing: spacing })
  }
  return { name: fileName, mediaType: "application/pdf", bytes: await closePdf(pdf) }
}
