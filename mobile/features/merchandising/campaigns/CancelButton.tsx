import { staffCampaignRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { refreshConsole } from "@/features/console/kit/staffData"
import { useRouteMutation } from "@/lib/api/queries"
import { askFirst } from "@/ui/feedback/Confirmation"
import { useFailureToast } from "@/ui/feedback/Toast"
import { Button } from "@/ui/primitives/Button"
import { outdateShop } from "../editing/useRecordEditor"
import { useCampaignTexts } from "./texts"

export function CancelButton({ id, version }: { id: string; version: number }) {
  const t = useCampaignTexts()
  const cancel = useRouteMutation(staffCampaignRoutes.cancel, {
    onSuccess: outdateShop,
    onError: useFailureToast(),
    onSettled: refreshConsole,
  })

  const ask = () =>
    askFirst({
      title: t("cancelTitle"),
      message: t("cancelHint"),
      action: t("cancelAction"),
      onConfirm: () => cancel.mutate({ recordId: id, version }),
    })
  return <Button variant="danger" size="small" label={t("cancel")} busy={cancel.isPending} onPress={ask} />
}
