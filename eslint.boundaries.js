// Which folder may import which. docs/architecture.md gives the reasons.
import { readdirSync } from "node:fs"

/** From low to high. A module may import those before it; one that isn't listed may import none. */
const serverModules = [
  "feeds",
  "accounts",
  "audit",
  "media",
  "cards",
  "addresses",
  "search",
  "catalogue",
  "stores",
  "selections",
  "listing",
  "inspiration",
  "home",
  "favourites",
  "discounts",
  "cart",
  "finance",
  "legal",
  "payments",
  "orders",
  "returns",
  "orderMail",
  "warehouse",
  "banking",
  "receipts",
  "support",
  "desk",
  "alerts",
  "imports",
  "privacy",
]

/** From high to low. A layer may import those after it, but not the other folders of its own. */
const appLayers = [["app"], ["features"], ["store", "ui"], ["lib"], ["theme"]]

const forbid = (targets, sources, message) =>
  targets.flatMap((target) => sources.map((from) => ({ target, from, message })))

const inApp = (folders) => folders.map((folder) => `mobile/${folder}`)

const workspaceZones = [
  ...forbid(["contract", "scanner", "server", "mobile"], ["dev", "test", "bench"], "The product ships without these."),
  ...forbid(["dev", "bench"], ["test"], "Only tests use test/."),
  ...forbid(["contract"], ["scanner", "server", "mobile"], "The contract depends on nothing."),
  ...forbid(["scanner", "server"], ["mobile"], "Only the app knows React."),
  ...forbid(["scanner", "mobile"], ["server"], "The app reaches the server through the contract."),
]

const appZones = [
  ...appLayers.flatMap((layer, depth) =>
    layer.flatMap((folder) => {
      const notBelow = appLayers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== folder)
      return forbid(inApp([folder]), inApp(notBelow), "Imports go app → features → store, ui → lib → contract.")
    }),
  ),
  ...forbid(inApp(appLayers.flat()), ["mobile/adapters"], "Only entry points import adapters."),
  ...forbid(["mobile/adapters"], inApp(["app", "features", "store", "ui"]), "An adapter knows only its interface."),
]

const serverZones = [
  ...forbid(["server/platform"], ["server/modules", "server/ops"], "The platform knows nothing of the shop."),
  ...readdirSync(new URL("server/modules", import.meta.url)).map((name) => ({
    target: `server/modules/${name}`,
    from: "server/modules",
    except: [name, ...serverModules.slice(0, Math.max(serverModules.indexOf(name), 0))],
    message: "A module imports only lower ones. It tells a higher one through a job.",
  })),
]

export const zones = [...workspaceZones, ...appZones, ...serverZones]
