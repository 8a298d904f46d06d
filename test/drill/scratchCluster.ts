import { listen } from "@zwirn/server/platform/http/listen"
import { execFile } from "node:child_process"
import { randomBytes } from "node:crypto"
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"

const outputOf = async (...command) => (await promisify(execFile)(...command)).stdout.trim()

const PROGRAMS = await outputOf("pg_config", ["--bindir"])

// PostgreSQL doesn't run as root.
const idOf = async (kind) => Number(await outputOf("id", process.getuid() === 0 ? [kind, "postgres"] : [kind]))
const owner = { uid: await idOf("-u"), gid: await idOf("-g") }

async function freePort() {
  const placeholder = await listen(() => undefined, "127.0.0.1", 0)
  await placeholder.close()
  return new URL(placeholder.url).port
}

/** A PostgreSQL server in a temporary folder, on loopback: a new one, or a streaming replica of `primary`. */
export async function startScratchCluster(primary = undefined) {
  const cwd = await mkdtemp(join(tmpdir(), "zwirn-cluster-"))
  await chown(cwd, owner.uid, owner.gid)
  const run = (program, ...parameters) => outputOf(join(PROGRAMS, program), parameters, { cwd, ...owner })
  const [port, password] = [await freePort(), primary?.password ?? randomBytes(16).toString("hex")]

  if (primary) {
    await run("pg_basebackup", "-d", primary.url, "-D", "data", "--write-recovery-conf", "--checkpoint=fast")
  } else {
    await writeFile(join(cwd, "password"), password)
    await run(
      "initdb",
      "data",
      "-U",
      "postgres",
      "--pwfile=password",
      "--auth=scram-sha-256",
      "--no-locale",
      "--no-sync",
    )
  }

  const start = () => run("pg_ctl", "start", "-D", "data", "-l", "log", "-o", `-h 127.0.0.1 -p ${port} -k ''`)
  const crash = () => run("pg_ctl", "stop", "-D", "data", "-m", "immediate")
  await start()

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/zwirn`,
    password,
    folder: cwd,
    run,
    start,
    crash,
    remove: () => crash().finally(() => rm(cwd, { recursive: true })),
  }
}
