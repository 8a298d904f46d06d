import { cartRoutes } from "@zwirn/contract/cart/routes"
import { berlinDay, later } from "#platform/berlinTime"
import { handle } from "#platform/http/endpoint"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { deleteUnusedSince } from "./queries"
import { syncCart } from "./sync"

const KEEP_DAYS = 180

export const cartModule: ServerModule = {
  endpoints: [handle(cartRoutes.sync, syncCart)],
  workers: [
    workOnSchedule("sweep-guest-carts", "30 3 * * *", ({ db, clock }) =>
      deleteUnusedSince(db, berlinDay(later(clock.now(), { days: -KEEP_DAYS }))),
    ),
  ],
}
