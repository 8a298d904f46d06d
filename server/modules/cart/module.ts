import { cartRoutes } from "@zwirn/contract/cart/routes"
import { berlinDay, later } from "#platform/berlinTime"
import { handle } from "#platform/http/endpoint"
import { countAttempt } from "#platform/http/rateLimits"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { deleteUnusedSince } from "./queries"
import { setCode } from "./setCode"
import { syncCart } from "./sync"

const KEEP_DAYS = 180
const codeGuesses = { name: "discount-codes", attempts: 60, seconds: 60 }

export const cartModule: ServerModule = {
  endpoints: [
    handle(cartRoutes.sync, (context, { viewer, audience, input }) => syncCart(context, viewer?.id, audience, input)),
    handle(cartRoutes.setCode, async (context, { viewer, audience, input: { deviceId, code }, network }) => {
      if (code) await countAttempt(context, codeGuesses, viewer?.id ?? network)
      return setCode(context, viewer ? { userId: viewer.id } : { deviceId }, audience, code)
    }),
  ],
  workers: [
    workOnSchedule("sweep-guest-carts", "30 3 * * *", ({ db, clock }) =>
      deleteUnusedSince(db, berlinDay(later(clock.now(), { days: -KEEP_DAYS }))),
    ),
  ],
}
