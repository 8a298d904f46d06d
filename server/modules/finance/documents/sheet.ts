import { create as encodeQr } from "qrcode"
import { closePdf, openPdf, printable, type AboutPdf, type FontName } from "./pdf"

// In points, on A4. The left margin and the address suit a window envelope.
export const LEFT = 70
export const RIGHT = 540
const TOP = 60
const BOTTOM = 735

const COLOURS = { ink: "#0B0B0B", muted: "#525252", rule: "#D4D4D4", accent: "#8E1A26" }

export interface Cell {
  text: string
  from?: number
  to?: number
  align?: "left" | "center" | "right"
  size?: number
  font?: FontName
  colour?: keyof typeof COLOURS
  spacing?: number
}

/** Pages that are written from top to bottom. */
export function openSheet(about: AboutPdf) {
  const pdf = openPdf(about)
  let y = TOP

  function style({ from = LEFT, to = RIGHT, align, size = 9.5, font = "regular", colour = "ink", spacing }: Cell) {
    pdf.font(font).fontSize(size).fillColor(COLOURS[colour])
    return { width: to - from, align, lineGap: size / 6, characterSpacing: spacing }
  }

  const heightOf = (...cells: Cell[]) =>
    Math.max(...cells.map((cell) => pdf.heightOfString(printable(cell.text), style(cell))))

  return {
    heightOf,
    moveTo: (top: number) => void (y = top),
    skip: (points: number, atLeastTo = 0) => void (y = Math.max(y + points, atLeastTo)),

    /** Writes cells side by side, and goes on below the tallest. */
    row(...cells: Cell[]) {
      for (const cell of cells) pdf.text(printable(cell.text), cell.from ?? LEFT, y, style(cell))
      y += heightOf(...cells)
    },

    rule(from = LEFT) {
      pdf.moveTo(from, y).lineTo(RIGHT, y).lineWidth(0.5).stroke(COLOURS.rule)
    },

    stitch() {
      pdf.moveTo(LEFT, y).lineTo(RIGHT, y).lineWidth(1.2).dash(5, { space: 3.5 }).stroke(COLOURS.accent).undash()
    },

    /** At the right margin, without moving on. */
    qrCode(text: string, side: number) {
      const { modules } = encodeQr([{ data: Buffer.from(text), mode: "byte" }], { errorCorrectionLevel: "M" })
      pdf
        .save()
        .translate(RIGHT - side, y)
        .scale(side / modules.size)
      modules.data.forEach((dark, index) => {
        if (dark) pdf.rect(index % modules.size, Math.floor(index / modules.size), 1, 1)
      })
      pdf.fill(COLOURS.ink).restore()
    },

    /** Turns the page unless this much room is left, and tells whether it did. */
    makeRoom(height: number) {
      if (y + height <= BOTTOM) return false
      pdf.addPage()
      y = TOP
      return true
    },

    finish(drawFooter: (page: number, pages: number) => void) {
      const pages = pdf.bufferedPageRange().count
      for (let page = 1; page <= pages; page++) {
        pdf.switchToPage(page - 1)
        y = BOTTOM + 10
        drawFooter(page, pages)
      }
      return closePdf(pdf)
    },
  }
}

export type Sheet = ReturnType<typeof openSheet>
