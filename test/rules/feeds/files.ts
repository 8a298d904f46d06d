import { withCheckDigit } from "@zwirn/contract/ean"
import { strToU8, zipSync } from "fflate"
import { randomUUID } from "node:crypto"
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { dirname, join } from "node:path"
import { afterAll } from "vitest"

const folder = mkdtempSync(join(tmpdir(), "zwirn-feeds-"))
afterAll(() => rmSync(folder, { recursive: true }))

/** Writes a file that lasts until the tests of this file have run, and gives its path. */
export function fileWith(content, name = randomUUID()) {
  const path = join(folder, name)
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, content)
  return path
}

export const ean = (number) => withCheckDigit(String(401_234_500_000 + number))

const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll('"', "&quot;")

/** An .xlsx file of `{ sheetName: rows }`. A cell is text, a number, `{ number, format }`, `{ xml }` or undefined. */
export function workbookOf(sheets, settingsXml = "") {
  const strings = []
  const formats = ["General"]
  const cellXml = (cell, place) => {
    if (cell === undefined || cell === "") return ""
    if (cell.xml) return cell.xml
    if (typeof cell === "string") return `<c r="${place}" t="s"><v>${strings.push(cell) - 1}</v></c>`
    return `<c r="${place}" s="${cell.format ? formats.push(cell.format) - 1 : 0}"><v>${cell.number ?? cell}</v></c>`
  }
  const rowXml = (cells, index) => {
    const xml = cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (index + 1))).join("")
    return xml && `<row r="${index + 1}">${xml}</row>`
  }
  const each = (list, toXml) => list.map(toXml).join("")
  const relation = (id, kind) => `<Relationship Id="${id}" Type="http://schemas.example/${kind}" Target="${id}.xml"/>`
  const names = Object.keys(sheets)

  const parts = {
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/sheet${n}.xml`,
        `<worksheet><sheetData>${each(sheets[name], rowXml)}</sheetData></worksheet>`,
      ]),
    ),
    "xl/workbook.xml": `<workbook>${settingsXml}<sheets>${each(names, (name, n) => `<sheet name="${name}" r:id="sheet${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each(names, (_, n) => relation(`sheet${n}`, "worksheet"))}
      ${relation("strings", "sharedStrings")}${relation("styles", "styles")}</Relationships>`,
    "xl/strings.xml": `<sst>${each(strings, (text) => `<si><t>${escaped(text)}</t></si>`)}</sst>`,
    "xl/styles.xml": `<styleSheet>
      <numFmts>${each(formats, (code, n) => `<numFmt numFmtId="${164 + n}" formatCode="${escaped(code)}"/>`)}</numFmts>
      <cellXfs>${each(formats, (_, n) => `<xf numFmtId="${164 + n}"/>`)}</cellXfs></styleSheet>`,
  }
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])))
}
