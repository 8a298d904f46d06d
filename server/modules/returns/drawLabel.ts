import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { Language } from "@zwirn/contract/language"
import { labelSheet, type LabelledReturn } from "@zwirn/contract/returns/labelSheet"
import { closePdf, openPdf, printable } from "#modules/finance/documents/pdf"

const asPrinted = ({ name, street, postcode, city }: PostalAddress) => ({
  name: printable(name),
  street: printable(street),
  postcode,
  city: printable(city),
})

export async function drawLabel(labelled: LabelledReturn, author: string, language: Language) {
  // An address gets its size by its length, and transliteration makes it longer.
  const { sender, recipient } = labelled.label
  const label = { ...labelled.label, sender: asPrinted(sender), recipient: asPrinted(recipient) }
  const { title, fileName, texts, ink } = labelSheet({ ...labelled, label }, language)
  const pdf = openPdf({ title, author, language })
  pdf.path(ink).fill("black")
  for (const { text, x, y, width, size, bold, align, spacing } of texts) {
    pdf.font(bold ? "bold" : "regular", size).text(printable(text), x, y, { width, align, characterSpacing: spacing })
  }
  return { name: fileName, mediaType: "application/pdf", bytes: await closePdf(pdf) }
}
