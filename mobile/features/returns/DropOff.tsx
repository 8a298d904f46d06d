import type { OrderReturn, ReturnLabel } from "@zwirn/contract/returns/return"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { QrCode } from "@/ui/media/QrCode"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { labelPage } from "./labelPage"
import { useReturnTexts } from "./texts"

interface Props extends Pick<OrderReturn, "code" | "orderNumber"> {
  label: ReturnLabel
}

/** The two ways to hand a parcel in. Both are made on the phone, so neither needs a connection. */
export function DropOff({ label, code, orderNumber }: Props) {
  const t = useReturnTexts()
  const { run, isRunning, failure } = useAction()
  const { carrier } = label

  function shareLabel() {
    const wording = {
      title: t("labelTitle"),
      reference: t("labelReference", { code, orderNumber }),
      steps: t("labelSteps", { carrier }),
    }
    run(() => parts().printer.sharePdf(`Zwirn-${code}.pdf`, labelPage(label, wording)))
  }

  return (
    <>
      <Card title={t("dropOff")} className="gap-1">
        <Text size="small" tone="secondary">
          {t("dropOffHint", { carrier })}
        </Text>
        <QrCode label={t("dropOffCode")} value={label.dropOffCode} size={240} />
        <Text selectable size="small" weight="semibold" className="-mt-3 text-center tracking-[1px]">
          {label.parcelNumber}
        </Text>
      </Card>
      <Button icon="printer" label={t("shareLabel")} busy={isRunning} onPress={shareLabel} />
      <FailureNotice error={failure} />
    </>
  )
}
