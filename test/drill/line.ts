import { once } from "node:events"
import { connect, createServer } from "node:net"
import { pipeline } from "node:stream"

/** A relay on loopback in front of PostgreSQL or a mail server, which can go away for those alone who use its `url`. */
export async function startLine(serverUrl) {
  const url = new URL(serverUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true }
  const callers = new Set()
  const line = { isAway: false, turnedDown: 0 }

  const relay = createServer({ noDelay: true }, (caller) => {
    if (line.isAway) {
      line.turnedDown++
      return void caller.destroy()
    }
    callers.add(caller)
    pipeline(caller, connect(target), caller, () => callers.delete(caller))
  })
  await once(relay.listen(0, "127.0.0.1"), "listening")
  url.host = `127.0.0.1:${relay.address().port}`

  function goAway() {
    line.isAway = true
    for (const caller of callers) caller.destroy()
  }

  return Object.assign(line, {
    url: url.href,
    goAway,
    comeBack: () => void (line.isAway = false),
    stop() {
      goAway()
      relay.close()
    },
  })
}
