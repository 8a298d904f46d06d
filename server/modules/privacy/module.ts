import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { purgeArchive } from "#modules/finance/archive"
import { handle } from "#platform/http/endpoint"
import { workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { exportData } from "./dataExport"
import { requestDeletion, withdrawDeletion } from "./deletion"
import { eraseDueAccounts } from "./erasure"

export const privacyModule: ServerModule = {
  endpoints: [
    handle(privacyRoutes.exportData, (context, { viewer, audience }) =>
      exportData(context, viewer.id, audience.language),
    ),
    handle(privacyRoutes.requestDeletion, (context, { viewer }) => requestDeletion(context, viewer)),
    handle(privacyRoutes.withdrawDeletion, (context, { viewer }) => withdrawDeletion(context, viewer.id)),
  ],
  workers: [
    workOnSchedule("erase-accounts", "40 * * * *", eraseDueAccounts),
    workOnSchedule("purge-archive", "50 3 * * *", purgeArchive),
  ],
}
