import type { Queryable } from "#platform/database/database"

export interface StoredFile {
  importId: string
  file: "upload" | "refused"
}

const OF_FILE = "import_parts WHERE import_id = $1 AND file = $2"

/** A part that is there already stays as it is, so that a file can't change after its dry run. */
export const savePart = (db: Queryable, { importId, file }: StoredFile, number: number, bytes: Buffer) =>
  db.run("INSERT INTO import_parts VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING", [importId, file, number, bytes])

export const countParts = async (db: Queryable, { importId, file }: StoredFile) =>
  (await db.one<{ count: number }>(`SELECT count(*) FROM ${OF_FILE}`, [importId, file])).count

/** Fails if the file is removed meanwhile, so that half of it never passes for the whole. */
export async function* readParts(db: Queryable, { importId, file }: StoredFile, count: number) {
  for (let number = 0; number < count; number++) {
    const part = await db.one<{ bytes: Buffer }>(`SELECT bytes FROM ${OF_FILE} AND number = $3`, [
      importId,
      file,
      number,
    ])
    yield part.bytes
  }
}

export const removeFile = (db: Queryable, { importId, file }: StoredFile) =>
  db.run(`DELETE FROM ${OF_FILE}`, [importId, file])
