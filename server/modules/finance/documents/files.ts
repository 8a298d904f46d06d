import type { Queryable } from "#platform/database/database"
import type { DocumentContent } from "./content"

/** An issued document as a PDF. It is drawn once, and is the same file from then on. */
export async function documentFile(db: Queryable, number: string) {
  const { content, pdf } = await db.one<{ content: DocumentContent; pdf: Buffer | null }>(
    "SELECT content, pdf FROM finance_documents WHERE number = $1",
    [number],
  )
  return { name: `${number}.pdf`, mediaType: "application/pdf", bytes: pdf ?? (await drawAndKeep(db, content)) }
}

async function drawAndKeep(db: Queryable, content: DocumentContent) {
  // Loaded on first use, since most processes never draw one and the library takes much memory.
  const { drawDocument } = await import("./drawDocument")
  const { pdf } = await db.one<{ pdf: Buffer }>(
    "UPDATE finance_documents SET pdf = coalesce(pdf, $2) WHERE number = $1 RETURNING pdf",
    [content.number, await drawDocument(content)],
  )
  return pdf
}
