import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { createBankFile, listBankFiles, readBankFile } from "./bankFiles"
import { assignEntry, listUnmatched } from "./statements/entries"
import { importStatement } from "./statements/importStatement"
import { waitingBankWork } from "./waiting"

export const bankingModule: ServerModule = {
  endpoints: [
    handle(bankingRoutes.waiting, ({ db }) => waitingBankWork(db)),
    handle(bankingRoutes.files, ({ db }, { input }) => listBankFiles(db, input.cursor)),
    handle(bankingRoutes.createFile, async (context, { viewer, input }) => ({
      file: await createBankFile(context, viewer.id, input.kind),
    })),
    handle(bankingRoutes.file, (context, { input }) => readBankFile(context, input.fileId)),
    handle(bankingRoutes.importStatement, (context, { viewer, input }) =>
      importStatement(context, viewer.id, Buffer.from(input.content, "base64"), input.dryRun),
    ),
    handle(bankingRoutes.unmatched, (context, { input }) => listUnmatched(context, input.cursor)),
    handle(bankingRoutes.assign, async (context, { viewer, input }) => {
      await assignEntry(context, viewer.id, input.entryId, input.orderId)
      return {}
    }),
  ],
}
