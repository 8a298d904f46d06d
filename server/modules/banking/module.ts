import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { createBankFile, getBankFile, listBankFiles, readBankFile } from "./bankFiles"
import { assignEntry } from "./statements/assignEntry"
import { getEntry, listUnmatched } from "./statements/entries"
import { importStatement } from "./statements/importStatement"
import { waitingBankWork } from "./waiting"

export const bankingModule: ServerModule = {
  endpoints: [
    handle(bankingRoutes.waiting, ({ db }) => waitingBankWork(db)),
    handle(bankingRoutes.files, ({ db }, { input }) => listBankFiles(db, input.cursor)),
    handle(bankingRoutes.createFile, async (context, { viewer, input }) => ({
      file: await createBankFile(context, viewer.id, input.kind),
    })),
    handle(bankingRoutes.fileSummary, ({ db }, { input }) => getBankFile(db, input.fileId)),
    handle(bankingRoutes.file, (context, { viewer, input }) => readBankFile(context, viewer.id, input.fileId)),
    handle(bankingRoutes.importStatement, (context, { viewer, input }) =>
      importStatement(context, viewer.id, input.file, input.dryRun),
    ),
    handle(bankingRoutes.unmatched, (context, { input }) => listUnmatched(context, input.cursor)),
    handle(bankingRoutes.entry, (context, { input }) => getEntry(context, input.entryId)),
    handle(bankingRoutes.assign, async (context, { viewer, input }) => {
      await assignEntry(context, viewer.id, input.entryId, input.orderId)
      return {}
    }),
  ],
}
