import { crc32 } from "node:zlib"
import { Parser, type Handler } from "htmlparser2"
import yauzl from "yauzl"
import { Refusal } from "#platform/http/refusal"
import { fileTooLarge, notAWorkbook } from "../fileFaults"
import { MAX_FILE_BYTES } from "../limits"

/** A part that is kept in memory may unpack to this much. */
const MAX_KEPT_BYTES = 512 * 1024 ** 2

type Attributes = Record<string, string | undefined>

/** Names come without their namespace's prefix. */
interface XmlReader<Found = never> {
  open?: (name: string, attributes: Attributes) => void
  text?: Handler["ontext"]
  close?: (name: string) => void
  /** Where the reader puts what it has finished. */
  found?: Found[]
}

const localName = (name: string) => name.slice(name.indexOf(":") + 1)

/** Feeds one XML part of the archive, if it has it, to `reader`, and gives what that finds in each piece. */
export async function* walkPart<Found>(
  path: string,
  part: string,
  reader: XmlReader<Found>,
  maxBytes = MAX_FILE_BYTES,
) {
  const parser = new Parser(
    {
      onopentag: (name, attributes) => reader.open?.(localName(name), attributes),
      ontext: reader.text,
      onclosetag: (name) => reader.close?.(localName(name)),
    },
    { xmlMode: true },
  )
  try {
    const archive = await yauzl.openPromise(path)
    for await (const entry of archive.eachEntry()) {
      if (entry.fileName !== part) continue
      if (entry.uncompressedSize > maxBytes) throw fileTooLarge()
      const xml = await archive.openReadStreamPromise(entry)
      let checksum = 0
      for await (const piece of xml.setEncoding("utf8") as AsyncIterable<string>) {
        checksum = crc32(piece, checksum)
        parser.write(piece)
        yield reader.found?.splice(0) ?? []
      }
      // yauzl leaves this check to its caller.
      if (checksum !== entry.crc32) throw notAWorkbook()
      return
    }
  } catch (error) {
    throw error instanceof Refusal ? error : notAWorkbook()
  }
}

export async function readPart(path: string, part: string, reader: XmlReader) {
  const walk = walkPart(path, part, reader, MAX_KEPT_BYTES)
  while (!(await walk.next()).done);
}

/** Collects the text of a cell or a shared string: its value or its runs, without formula and phonetic hints. */
export function cellText() {
  let text = ""
  let isInside = false
  let isHint = false
  const enter = (name: string, entered: boolean) => {
    if (name === "v" || name === "t") isInside = entered
    else if (name === "rPh") isHint = entered
  }
  return {
    open: (name: string) => enter(name, true),
    close: (name: string) => enter(name, false),
    text: (piece: string) => void (text += isInside && !isHint ? piece : ""),
    take() {
      // Excel writes a control character as _x000D_.
      const taken = text.replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
      text = ""
      return taken
    },
  }
}
