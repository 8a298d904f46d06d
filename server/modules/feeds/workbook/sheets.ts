import { posix } from "node:path"
import { notAWorkbook } from "../fileFaults"
import { HEAD_ROWS } from "../limits"
import type { Line, Sheet } from "../sheet"
import { epochOf, numberText, readNumberFormats } from "./numbers"
import { cellText, readPart, walkPart } from "./parts"

interface Workbook {
  path: string
  strings: string[]
  formats: string[]
  epoch: number
}

async function readRelations(path: string) {
  const relations: { id?: string; kind: string; part: string }[] = []
  await readPart(path, "xl/_rels/workbook.xml.rels", {
    open(_, { Id, Type = "", Target = "" }) {
      relations.push({ id: Id, kind: posix.basename(Type), part: posix.resolve("/xl", Target).slice(1) })
    },
  })
  return relations
}

async function readSharedStrings(path: string, part: string) {
  const strings: string[] = []
  const content = cellText()
  await readPart(path, part, {
    ...content,
    close: (name) => (name === "si" ? strings.push(content.take()) : content.close(name)),
  })
  return strings
}

/** `AB7` is in the column with the index 27. */
const columnOf = (reference: string) =>
  [...(/^[A-Z]{1,3}/.exec(reference)?.[0] ?? "")].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1

function readLines({ path, strings, formats, epoch }: Workbook, part: string, firstRow: number) {
  const found: Line[] = []
  const content = cellText()
  let line: Line = { row: 0, cells: [] }
  let cell = { type: "n", style: 0 }

  function valueOf(text: string) {
    if (text === "") return text
    if (cell.type === "s") return strings[Number(text)] ?? ""
    if (cell.type === "b") return String(text === "1")
    return cell.type === "n" ? numberText(Number(text), formats[cell.style] ?? "", epoch) : text
  }

  return walkPart(path, part, {
    found,
    open(name, { r: reference, t: type = "n", s: style = "0" }) {
      content.open(name)
      if (name === "row") line = { row: Number(reference) || line.row + 1, cells: [] }
      if (name !== "c") return
      cell = { type, style: Number(style) }
      for (const column = columnOf(reference ?? ""); line.cells.length < column;) line.cells.push("")
    },
    text: content.text,
    close(name) {
      content.close(name)
      if (name === "c") line.cells.push(valueOf(content.take()))
      else if (name === "row" && line.row >= firstRow) found.push(line)
    },
  })
}

async function readHead(workbook: Workbook, part: string) {
  const head: Line[] = []
  for await (const batch of readLines(workbook, part, 1)) {
    if (head.push(...batch) >= HEAD_ROWS) break
  }
  return head.slice(0, HEAD_ROWS)
}

/** The visible sheets of an .xlsx file. Their rows are streamed; only the distinct texts are kept in memory. */
export async function workbookSheets(path: string): Promise<Sheet[]> {
  const relations = await readRelations(path)
  const visible: { name: string; part: string }[] = []
  let epoch = epochOf()
  await readPart(path, "xl/workbook.xml", {
    open(element, { name = "", state = "visible", date1904, ...attributes }) {
      if (date1904) epoch = epochOf(date1904)
      const id = Object.entries(attributes).find(([key]) => key.endsWith(":id"))?.[1]
      const part = relations.find((relation) => relation.id === id)?.part
      if (element === "sheet" && state === "visible" && part) visible.push({ name, part })
    },
  })
  if (visible.length === 0) throw notAWorkbook()

  const partOf = (kind: string) => relations.find((relation) => relation.kind === kind)?.part ?? ""
  const workbook = {
    path,
    epoch,
    strings: await readSharedStrings(path, partOf("sharedStrings")),
    formats: await readNumberFormats(path, partOf("styles")),
  }

  const sheets: Sheet[] = []
  for (const { name, part } of visible) {
    sheets.push({ name, head: await readHead(workbook, part), linesFrom: ({ row }) => readLines(workbook, part, row) })
  }
  return sheets
}
