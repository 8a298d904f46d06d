import type { PostalAddress } from "../addresses/routes"
import type { Language } from "../language"
import { code128, qrCode, rectangle, type Box } from "./printedCodes"
import type { OrderReturn, ReturnLabel } from "./return"

/** Text that wraps within its width. `y` is the top of its first line. */
export interface SheetText extends Omit<Box, "height"> {
  text: string
  size: number
  bold?: boolean
  align?: "center" | "right"
  spacing?: number
}

/** An A4 page, in points from its top left corner. The server draws it into a PDF, and the phone prints it as HTML. */
export interface LabelSheet {
  title: string
  fileName: string
  texts: SheetText[]
  /** All that is filled with black, as an SVG path. */
  ink: string
}

export const LINE_HEIGHT = 1.3

const FRAME = { x: 45, y: 45, width: 420, height: 388 }
const INSIDE = { x: 62, width: 386 }
const DASH = 4

const dashesAlong = (length: number) => Array.from({ length: Math.ceil(length / (2 * DASH)) }, (_, n) => 2 * DASH * n)

function cuttingLine({ x, y, width, height }: Box): Box[] {
  return [
    ...dashesAlong(width).flatMap((at) => [y, y + height].map((y) => ({ x: x + at, y, width: DASH, height: 1 }))),
    ...dashesAlong(height).flatMap((at) => [x, x + width].map((x) => ({ x, y: y + at, width: 1, height: DASH }))),
  ]
}

/** A long address gets smaller letters, so that it stays within its box even if each is as wide as the font is high. */
function address({ name, street, postcode, city }: PostalAddress, box: Box, largest: number): SheetText {
  const lines = [name, street, `${postcode} ${city}`]
  const heightAt = (size: number) =>
    lines.reduce((sum, { length }) => sum + Math.ceil((length * size) / box.width), 0) * size * LINE_HEIGHT
  let size = largest
  while (heightAt(size) > box.height) size -= 0.5
  return { ...box, text: lines.join("\n"), size }
}

const wording = ({ code, orderNumber, label: { carrier } }: LabelledReturn) => ({
  de: {
    title: "Retourenetikett",
    reference: `Retoure ${code} zur Bestellung ${orderNumber}`,
    steps: `Schneiden Sie das Etikett aus und kleben Sie es über das alte. Legen Sie den Rest dieser Seite ins Paket und geben Sie es bei ${carrier} ab. Bitte heben Sie den Beleg auf.`,
  },
  en: {
    title: "Return label",
    reference: `Return ${code} for order ${orderNumber}`,
    steps: `Cut out the label and stick it over the old one. Put the rest of this page into the parcel and hand it in at ${carrier}. Please keep the receipt.`,
  },
})

export interface LabelledReturn extends Pick<OrderReturn, "code" | "orderNumber"> {
  label: ReturnLabel
}

/** The page with the label to cut out. The label itself is German in every language, since the carrier reads it. */
export function labelSheet(labelled: LabelledReturn, language: Language): LabelSheet {
  const { carrier, sender, recipient, parcelNumber, dropOffCode } = labelled.label
  const { title, reference, steps } = wording(labelled)[language]
  const rules = [92, 178, 310].map((y) => ({ ...INSIDE, y, height: 0.8 }))
  const below = { x: FRAME.x, width: FRAME.width }
  return {
    title: reference,
    fileName: `Zwirn-${labelled.code}.pdf`,
    texts: [
      { ...INSIDE, y: 58, text: "ZWIRN", size: 17, bold: true, spacing: 4 },
      { ...INSIDE, y: 60, text: `${carrier} Retoure`, size: 15, bold: true, align: "right" },
      { ...INSIDE, y: 102, text: "Absender", size: 8 },
      { ...INSIDE, y: 102, text: "Porto zahlt Empfänger", size: 8, align: "right" },
      address(sender, { ...INSIDE, y: 114, height: 60 }, 11),
      { ...INSIDE, y: 190, text: "Empfänger", size: 8 },
      { ...address(recipient, { ...INSIDE, y: 203, width: 275, height: 100 }, 15), bold: true },
      { ...INSIDE, y: 404, text: parcelNumber, size: 11, align: "center", spacing: 1.7 },
      { ...below, y: 470, text: title, size: 15, bold: true },
      { ...below, y: 497, text: reference, size: 11, bold: true },
      { ...below, y: 519, text: steps, size: 11 },
    ],
    ink: [
      ...[...cuttingLine(FRAME), ...rules].map(rectangle),
      qrCode(dropOffCode, { x: 358, y: 199, width: 90, height: 90 }),
      code128(parcelNumber, { x: 125, y: 325, width: 260, height: 74 }),
    ].join(""),
  }
}
