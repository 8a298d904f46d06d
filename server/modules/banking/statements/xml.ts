import { MAX_STATEMENT_BYTES } from "@zwirn/contract/banking/banking"
import { decodeXML } from "entities"
import { XMLParser } from "fast-xml-parser"
import { notXml, statementTooLarge, stillZipped, wronglyEncoded } from "./faults"

// Entities are left to `decodeXML`, which knows only XML's own, so a file can't define any.
const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
})

function decode(bytes: Buffer) {
  const declared = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString("latin1", 0, 100))?.[1]
  try {
    return new TextDecoder(declared, { fatal: true }).decode(bytes)
  } catch {
    throw wronglyEncoded()
  }
}

export function parseXml(bytes: Buffer): unknown {
  if (bytes.length > MAX_STATEMENT_BYTES) throw statementTooLarge()
  if (bytes.toString("latin1", 0, 2) === "PK") throw stillZipped()
  const text = decode(bytes).trim()
  try {
    return parser.parse(text, true)
  } catch {
    throw notXml()
  }
}

const isElement = (node: unknown): node is Record<string, unknown> => typeof node === "object" && node !== null

/** All elements at a path such as `NtryDtls/TxDtls`. An attribute is `@_name`. */
export const allAt = (node: unknown, path: string) =>
  path
    .split("/")
    .reduce((nodes: unknown[], name) => nodes.filter(isElement).flatMap((parent) => parent[name] ?? []), [node])

export const textsAt = (node: unknown, path: string) =>
  allAt(node, path)
    .map((found) => (isElement(found) ? found["#text"] : found))
    .filter((text) => typeof text === "string")
    .map((text) => decodeXML(text).replace(/\p{Cc}+/gu, " "))
    .filter(Boolean)

/** The first text at any of these paths. */
export const textAt = (node: unknown, ...paths: string[]): string | undefined =>
  paths.flatMap((path) => textsAt(node, path))[0]
