import type { Writable } from "node:stream"
import type { FileAnswer } from "@zwirn/contract/route"
import type { Request, Response } from "express"
import { Refusal } from "./refusal"

const STALLED_MILLISECONDS = 120_000

/** A file that is sent while it is being made. If `writeTo` fails, the caller sees the download break off. */
export interface StreamedFile {
  mediaType: string
  writeTo: (output: Writable) => Promise<unknown>
}

export async function sendFile(response: Response, file: FileAnswer | StreamedFile) {
  response.type(file.mediaType)
  if ("writeTo" in file) return void (await file.writeTo(response.setTimeout(STALLED_MILLISECONDS)))

  if (file.cacheForGood) {
    response.set({
      "Cache-Control": "public, max-age=31536000, immutable",
      "Cross-Origin-Resource-Policy": "cross-origin",
    })
  }
  response.send(file.bytes)
}

export function pastUploadLimit(maxBytes: number) {
  const megabytes = maxBytes / 1024 ** 2
  return new Refusal(413, "too_large", {
    de: `Die Datei ist größer als ${megabytes} MB. Bitte teilen Sie sie auf.`,
    en: `The file is larger than ${megabytes} MB. Split it into several.`,
  })
}

async function* bytesUpTo(request: Request, maxBytes: number) {
  let received = 0
  try {
    for await (const bytes of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if ((received += bytes.length) > maxBytes) throw pastUploadLimit(maxBytes)
      yield bytes
    }
  } finally {
    // Some callers read a refusal only once they have sent everything.
    request.resume()
  }
}

/** A request's body as it arrives, whatever type it claims to have. Reading it fails if it breaks off. */
export function receiveFile(request: Request, maxBytes: number): AsyncIterable<Uint8Array> {
  if (Number(request.get("Content-Length")) > maxBytes) throw pastUploadLimit(maxBytes)
  return bytesUpTo(request, maxBytes)
}
