import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { importCatalogue } from "@zwirn/server/modules/catalogue/import/importCatalogue"
import { importStock } from "@zwirn/server/modules/stores/import/importStock"
import { importStores } from "@zwirn/server/modules/stores/import/importStores"
import type { Context } from "@zwirn/server/platform/context"
import type { ShopSize } from "./catalogue/products"
import { writeDemoFiles } from "./demoFiles"
import { fillCards } from "./fillCards"
import { fillDesk } from "./fillDesk"
import { fillInspiration } from "./fillInspiration"
import { fillOrders } from "./fillOrders"
import { fillPeople } from "./fillPeople"
import { fillTickets } from "./fillTickets"

/** Fills an empty database. Goods, stores and stock go in as files, through the product's own importers. */
export async function fillDemoShop(context: Context, size: ShopSize, report: (step: string) => void = () => undefined) {
  const directory = await mkdtemp(join(tmpdir(), "zwirn-demo-"))
  try {
    const files = await writeDemoFiles(directory, {
      size,
      onProgress: (done, total) => report(`Drawing ${total} pictures: ${Math.floor((done / total) * 10) * 10} %`),
    })
    const imports = [
      ["catalogue", importCatalogue],
      ["stores", importStores],
      ["stock", importStock],
    ] as const
    for (const [kind, load] of imports) {
      report(`Importing the ${kind}`)
      const { refused } = await load(context.db, { path: files[kind], now: context.clock.now() })
      if (refused.length > 0) throw new Error(`The demo's ${kind} has refused rows: ${JSON.stringify(refused[0])}`)
    }
    report("Adding campaigns, outfits and customers")
    await fillInspiration(context, files)
    await fillPeople(context)
    await fillCards(context)
    await fillOrders(context)
    await fillTickets(context)
    await fillDesk(context)
  } finally {
    await rm(directory, { recursive: true })
  }
}
