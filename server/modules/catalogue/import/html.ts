import { decodeHTMLStrict } from "entities"
import { Parser } from "htmlparser2"

const TAG = /<\/[a-z][a-z\d]*>|<(?:br|hr|p|li|img|meta|div|span)\b[^<>]*>/i
const BLOCK = /^(?:br|hr|p|div|li|[uod]l|d[dt]|h[1-6]|table|tr|blockquote|section|article|pre)$/
const TABLE_CELL = /^t[dh]$/
const UNSEEN = /^(?:script|style|title|iframe|noscript)$/

/** Some shops encode a text again with each export: `&amp;amp;`. */
const withoutEntities = (text: string) => decodeHTMLStrict(text.replace(/&(?:amp;)+/g, "&"))

/** What a browser would show, with a line for each block. Text without tags keeps its own lines. */
export function plainText(source: string) {
  if (!TAG.test(source)) return withoutEntities(source)

  let text = ""
  let unseen = 0
  const pass = (tag: string, depth: number) => {
    if (UNSEEN.test(tag)) unseen += depth
    else if (BLOCK.test(tag)) text += "\n"
    else if (TABLE_CELL.test(tag)) text += " "
  }
  new Parser({
    onopentagname: (tag) => pass(tag, 1),
    onclosetag: (tag) => pass(tag, -1),
    ontext: (piece) => void (text += unseen > 0 ? "" : piece.replace(/\s/g, " ")),
  }).end(source)

  return text
    .split("\n")
    .map((line) => line.replace(/ +/g, " ").trim())
    .filter(Boolean)
    .join("\n")
}
