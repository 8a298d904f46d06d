import { SaxesParser } from "saxes"
import { notAStatement, notXml, stillZipped, wronglyEncoded } from "./faults"

/** Its name has no namespace prefix. */
export interface XmlElement {
  name: string
  attributes: Record<string, string | undefined>
  text: string
  children: XmlElement[]
}

function strictly<Result>(decode: () => Result) {
  try {
    return decode()
  } catch {
    throw wronglyEncoded()
  }
}

function decoderFor(firstBytes: Uint8Array) {
  const head = Buffer.from(firstBytes.subarray(0, 100)).toString("latin1")
  if (head.startsWith("PK")) throw stillZipped()
  return strictly(() => new TextDecoder(/^\s*<\?xml[^>]*encoding=["']([\w-]+)/.exec(head)?.[1], { fatal: true }))
}

async function* decoded(file: AsyncIterable<Uint8Array>) {
  let decoder: ReturnType<typeof decoderFor> | undefined
  for await (const bytes of file) {
    const isStart = !decoder
    const chosen = (decoder ??= decoderFor(bytes))
    const text = strictly(() => chosen.decode(bytes, { stream: true }))
    yield isStart ? text.trimStart() : text
  }
}

/**
 * Reads a document as it arrives. `outermost` are the names that its first levels must have. An element that has a
 * taker goes to it once it is complete, and is not kept among its parent's children.
 */
export async function readXml(
  file: AsyncIterable<Uint8Array>,
  outermost: string[],
  takers: Map<string, (element: XmlElement, parent: XmlElement) => unknown>,
) {
  const open: XmlElement[] = []
  function addText(text: string) {
    const element = open.at(-1)
    if (element?.children.length === 0) element.text += text
  }

  // It knows only XML's own entities, so a file can't define any.
  const parser = new SaxesParser({ position: false, xmlns: false })
  parser.on("error", () => {
    throw notXml()
  })
  parser.on("opentag", ({ name: fullName, attributes }) => {
    const name = fullName.slice(fullName.indexOf(":") + 1)
    if (name !== (outermost[open.length] ?? name)) throw notAStatement()
    open.push({ name, attributes, text: "", children: [] })
  })
  parser.on("text", addText)
  parser.on("cdata", addText)
  parser.on("closetag", () => {
    const [element, parent] = [open.pop(), open.at(-1)]
    if (!element || !parent) return
    const take = takers.get(element.name)
    if (take) take(element, parent)
    else parent.children.push(element)
  })

  for await (const text of decoded(file)) parser.write(text)
  parser.close()
}

/** All elements at a path such as `RmtInf/Ustrd`. */
export function allAt(element: XmlElement, path: string) {
  let found = [element]
  for (const name of path.split("/")) {
    const parents = found
    found = []
    for (const { children } of parents) for (const child of children) if (child.name === name) found.push(child)
  }
  return found
}

export const textsAt = (element: XmlElement, path: string) =>
  allAt(element, path)
    .map(({ text }) => text.trim().replace(/\p{Cc}+/gu, " "))
    .filter(Boolean)

/** The first text at any of these paths. */
export function textAt(element: XmlElement, ...paths: string[]) {
  for (const path of paths) {
    const [text] = textsAt(element, path)
    if (text) return text
  }
  return undefined
}
