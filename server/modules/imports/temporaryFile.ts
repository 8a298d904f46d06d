import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"

const PREFIX = "zwirn-upload-"
const LONGEST_RUN_MILLISECONDS = 24 * 3_600_000

const remove = (folder: string) => rm(folder, { recursive: true, force: true })

/** Puts bytes on the disk for as long as `work` takes, since the importer reads a file more than once. */
export async function withTemporaryFile<Result>(
  bytes: AsyncIterable<Uint8Array>,
  work: (path: string) => Promise<Result>,
) {
  const folder = await mkdtemp(join(tmpdir(), `${PREFIX}${Date.now()}-`))
  try {
    const path = join(folder, "upload")
    await writeFile(path, bytes)
    return await work(path)
  } finally {
    await remove(folder)
  }
}

/** Removes what a killed process has left on this machine. */
export async function sweepTemporaryFiles() {
  for (const name of await readdir(tmpdir())) {
    const age = Date.now() - parseInt(name.slice(PREFIX.length))
    if (name.startsWith(PREFIX) && age > LONGEST_RUN_MILLISECONDS) await remove(join(tmpdir(), name))
  }
}
