import { useQuery } from "@tanstack/react-query"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { api } from "@/lib/api/client"
import { Refused } from "@/lib/api/errors"
import { fleeting, useQueryKey } from "@/lib/api/queries"
import { settleScan, useScans, waitingScans, type Finding } from "@/store/scans"
import { showToast } from "@/ui/feedback/Toast"
import { useScannerTexts } from "./texts"

const RETRY_MILLISECONDS = 30_000

/** Always asks the server, and throws if that gives neither the variant nor a clear "not in the range". */
export async function lookUp(ean: string): Promise<Finding> {
  try {
    const { id, productId } = await api(catalogueRoutes.variantByEan, { ean })
    return { status: "found", productId, variantId: id }
  } catch (error) {
    if (error instanceof Refused && error.status === 404) return { status: "unknown" }
    throw error
  }
}

/** Looks up the labels that were read without reception. As a query, it runs when the connection or the app is back. */
export function useWaitingScansLookup() {
  const t = useScannerTexts()
  useQuery({
    ...fleeting,
    queryKey: useQueryKey(catalogueRoutes.variantByEan),
    async queryFn() {
      let count = 0
      for (const { ean } of waitingScans(useScans.getState())) {
        const finding = await lookUp(ean)
        settleScan(ean, finding)
        if (finding.status === "found") count++
      }
      if (count > 0) showToast(t("foundLater", { count }), "maximize")
      return null
    },
    enabled: useScans((state) => waitingScans(state).length > 0),
    staleTime: 0,
    refetchInterval: RETRY_MILLISECONDS,
  })
}
