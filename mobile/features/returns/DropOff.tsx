import { labelSheet, type LabelledReturn } from "@zwirn/contract/returns/labelSheet"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { useLanguage } from "@/lib/i18n/language"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { QrCode } from "@/ui/media/QrCode"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { labelPage } from "./labelPage"
import { useReturnTexts } from "./texts"

/** The two ways to hand a parcel in. Both are made on the phone, so neither needs a connection. */
export function DropOff(labelled: LabelledReturn) {
  const t = useReturnTexts()
  const { run, isRunning, failure } = useAction()
  const language = useLanguage()
  const { label } = labelled
  const { carrier } = label

  function shareLabel() {
    run(() => {
      const sheet = labelSheet(labelled, language)
      return parts().printer.sharePdf(sheet.fileName, labelPage(sheet))
    })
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
