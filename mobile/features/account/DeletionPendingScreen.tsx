import { erasureTime, privacyRoutes } from "@zwirn/contract/privacy/routes"
import { SafeAreaView } from "react-native-safe-area-context"
import { api } from "@/lib/api/client"
import { useAction } from "@/lib/forms/useAction"
import { useFormats } from "@/lib/i18n/formats"
import { updateUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { FailureNotice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { useAnnouncement } from "@/ui/feedback/useAnnouncement"
import { TopBar } from "@/ui/nav/TopBar"
import { Button } from "@/ui/primitives/Button"
import { useProfileSync } from "./api"
import { SignOutButton } from "./SignOutButton"
import { useAccountTexts } from "./texts"

/** Takes the place of the whole shop for as long as the account waits to be erased. */
export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }) {
  const t = useAccountTexts()
  const day = useFormats().date(erasureTime(requestedAt))
  const { run, isRunning, failure } = useAction()
  useAnnouncement(t("pending"))
  useProfileSync()

  const withdraw = () =>
    run(async () => {
      updateUser(await api(privacyRoutes.withdrawDeletion, {}))
      showToast(t("kept"))
    })

  return (
    <SafeAreaView edges={["bottom"]} className="flex-1">
      <TopBar />
      <EmptyState icon="clock" title={t("pending")} hint={t("pendingHint", { day })}>
        <FailureNotice error={failure} onRetry={withdraw} />
        <Button label={t("keep")} busy={isRunning} onPress={withdraw} />
        <SignOutButton />
      </EmptyState>
    </SafeAreaView>
  )
}
