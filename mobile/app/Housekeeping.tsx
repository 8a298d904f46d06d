import { use, useEffect } from "react"
import { useProfileSync } from "@/features/account/api"
import { useAlertUpkeep } from "@/features/alerts/api"
import { useCardUpkeep } from "@/features/card/api"
import { useCartSync } from "@/features/cart/api"
import { useLostOrderRecovery } from "@/features/checkout/api"
import { useWaitingScansLookup } from "@/features/scanner/api"
import { useMyStoreUpkeep } from "@/features/stores/myStore"
import { useOnline, watchConnectivity } from "@/lib/api/connectivity"
import { CacheOwner } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"
import { keepCacheStored, keepOnlyAnswersFor } from "@/lib/api/storedCache"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { i18n } from "@/lib/i18n/language"
import { rootNavigation } from "@/lib/navigation/root"
import { useSessionRejection } from "@/store/session"
import { useAnnouncement } from "@/ui/feedback/useAnnouncement"

function refetchOnLanguageChange() {
  const refetch = () => void queryClient.invalidateQueries()
  i18n.on("languageChanged", refetch)
  return () => void i18n.off("languageChanged", refetch)
}

/** What goes on whichever screen is open. */
export function Housekeeping() {
  const t = useCommonTexts()
  const owner = use(CacheOwner)
  const rejection = useSessionRejection()

  useEffect(watchConnectivity, [])
  useEffect(keepCacheStored, [])
  useEffect(refetchOnLanguageChange, [])
  useEffect(() => void keepOnlyAnswersFor(owner), [owner])
  useEffect(() => {
    if (rejection) rootNavigation.navigate("SignIn")
  }, [rejection])

  useAnnouncement(useOnline() ? undefined : t("offlineBar"))
  useCartSync()
  useCardUpkeep()
  useAlertUpkeep()
  useProfileSync()
  useLostOrderRecovery()
  useWaitingScansLookup()
  useMyStoreUpkeep()
  return null
}
