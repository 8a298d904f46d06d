import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"
import { SetupError } from "../setupError"

const GRACE_MILLISECONDS = 15_000

export async function listen(app: RequestListener, host: string, port: number, settingNames = "HOST and PORT") {
  // Idle connections outlive those of common proxies, which would otherwise reuse one that is just closing.
  const server = createServer({ requestTimeout: 60_000, keepAliveTimeout: 75_000 }, app).listen(port, host)
  await once(server, "listening").catch((error: Error) => {
    throw new SetupError(`The server can't listen (${error.message}). Set ${settingNames} to a free address.`)
  })
  const bound = server.address() as AddressInfo

  return {
    url: `http://${bound.family === "IPv6" ? `[${bound.address}]` : bound.address}:${bound.port}`,

    /** Takes no more calls, and gives those that are running time to finish. */
    async close() {
      const closed = once(server.close(), "close")
      const sweep = setInterval(() => server.closeIdleConnections(), 50)
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MILLISECONDS)
      await closed
      clearInterval(sweep)
      clearTimeout(deadline)
    },
  }
}
