import { useQuery } from "@tanstack/react-query"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { useState } from "react"
import { fleeting, useQueryKey } from "@/lib/api/queries"
import { parts } from "@/lib/device/device"
import { registerPhone, type Readiness } from "./registration"

/** Looks again whenever the app comes back, which may be from the phone's settings. */
export function useReadiness() {
  const [lastTry, setLastTry] = useState<Readiness>()
  const { data: permission = "granted", refetch } = useQuery({
    ...fleeting,
    queryKey: useQueryKey(alertRoutes.prefs, { ofPhone: true }),
    queryFn: () => parts().pushChannel.permission(),
    staleTime: 0,
  })

  /** Asks for permission if need be. Gives whether alerts can be shown. */
  async function prepare() {
    const outcome = await registerPhone({ mayAsk: true })
    await refetch()
    setLastTry(outcome)
    return outcome === "ready"
  }

  function readiness(): Readiness {
    if (lastTry === "failed") return "failed"
    if (permission === "granted") return "ready"
    // Android may ask a second time, and so reports a first refusal as no answer.
    return lastTry === "refused" ? "refused" : permission
  }

  return { readiness: readiness(), prepare }
}
