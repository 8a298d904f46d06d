import { z } from "zod"
import { defineStoredState } from "./storedState"

const MAX_SCANS = 30

const finding = z.discriminatedUnion("status", [
  z.object({ status: z.literal("found"), productId: z.string(), variantId: z.string() }),
  // A label waits if the server has not answered for it yet.
  z.object({ status: z.enum(["waiting", "unknown"]) }),
])
export type Finding = z.infer<typeof finding>

const scan = z.object({ ean: z.string(), scannedAt: z.number(), finding })
export type Scan = z.infer<typeof scan>

/** The labels that were read or typed, newest first. They stay on the phone. */
export const useScans = defineStoredState({
  name: "scans",
  schema: z.object({ scans: z.array(scan) }),
  initial: { scans: [] },
  personal: true,
})

const change = (update: (scans: Scan[]) => Scan[]) => void useScans.setState(({ scans }) => ({ scans: update(scans) }))
const without = (scans: Scan[], ean: string) => scans.filter((other) => other.ean !== ean)

export const noteScan = (ean: string, found: Finding) =>
  change((scans) => [{ ean, scannedAt: Date.now(), finding: found }, ...without(scans, ean)].slice(0, MAX_SCANS))

/** The scan keeps its place. One that has been removed meanwhile stays removed. */
export const settleScan = (ean: string, found: Finding) =>
  change((scans) => scans.map((other) => (other.ean === ean ? { ...other, finding: found } : other)))

export const forgetScan = (ean: string) => change((scans) => without(scans, ean))

export const forgetScans = () => change(() => [])

export const waitingScans = ({ scans }: { scans: Scan[] }) => scans.filter((each) => each.finding.status === "waiting")
