import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { memberJoined } from "#modules/cards/joining"
import { writeOrderAlert } from "#modules/orders/news"
import { handle } from "#platform/http/endpoint"
import { work, workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { announceCampaigns } from "./campaigns"
import { followCatalogueChanges } from "./catalogueChanges"
import { deleteOldAlerts, markRead, readInbox } from "./inbox"
import { readNews } from "./news"
import { alertOrderUpdate } from "./orderUpdates"
import { changePrefs, readPrefs } from "./prefs"
import { alertDropsOfCustomer } from "./priceDrops"
import { countReach } from "./reach"
import { addWatch, readWatches, removeWatch } from "./stockWatches"

export const alertsModule: ServerModule = {
  endpoints: [
    handle(alertRoutes.prefs, ({ db }, { viewer }) => readPrefs(db, viewer.id)),
    handle(alertRoutes.changePrefs, (context, { input, viewer }) => changePrefs(context, viewer.id, input)),
    handle(alertRoutes.news, (context, { viewer, audience }) => readNews(context, viewer, audience)),
    handle(alertRoutes.inbox, (context, { input, viewer, audience }) =>
      readInbox(context, viewer.id, audience, input.cursor),
    ),
    handle(alertRoutes.markRead, async ({ db }, { input, viewer }) => {
      await markRead(db, viewer.id, input.alertId, input.andOlder)
      return {}
    }),
    handle(alertRoutes.watches, ({ db }, { viewer, audience }) => readWatches(db, viewer.id, audience)),
    handle(alertRoutes.watch, async (context, { input, viewer, audience }) => {
      await addWatch(context, viewer.id, input.variantId)
      return readWatches(context.db, viewer.id, audience)
    }),
    handle(alertRoutes.unwatch, async ({ db }, { input, viewer, audience }) => {
      await removeWatch(db, viewer.id, input.variantId)
      return readWatches(db, viewer.id, audience)
    }),
    handle(alertRoutes.reach, (context, { input }) => countReach(context, input)),
  ],
  workers: [
    work(writeOrderAlert, alertOrderUpdate),
    work(memberJoined, ({ db, clock }, { userId }) => alertDropsOfCustomer(db, userId, clock.now())),
    workOnSchedule("announce-campaigns", "* * * * *", announceCampaigns),
    workOnSchedule("follow-catalogue-changes", "* * * * *", followCatalogueChanges),
    workOnSchedule("sweep-alerts", "50 3 * * *", deleteOldAlerts),
  ],
}
