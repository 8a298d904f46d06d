import { formatEan } from "@zwirn/contract/ean"
import { Refused, Unreachable } from "@/lib/api/errors"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useScans } from "@/store/scans"
import { Notice } from "@/ui/feedback/Notice"
import { useScannerTexts } from "./texts"
import type { Scanner } from "./useScanner"

/** Says why the last attempt opened no product, if it didn't. */
export function ScanOutcome({ scanner: { state, open } }: { scanner: Scanner }) {
  const t = useScannerTexts()
  if (state.step === "missed") return <Notice kind="warning" message={t(state.hint)} />
  if (state.step !== "noted") return null
  return <LabelNotice ean={state.ean} error={state.error} onOpen={() => void open(state.ean)} />
}

/** Follows the stored scan, so that it changes by itself when the connection returns. */
function LabelNotice({ ean, error, onOpen }: { ean: string; error: unknown; onOpen: () => void }) {
  const t = useScannerTexts()
  const common = useCommonTexts()
  const { title, message } = useErrorTexts()(error)
  const status = useScans(({ scans }) => scans.find((scan) => scan.ean === ean)?.finding.status)

  if (status === "found")
    return <Notice kind="success" message={t("found")} action={{ label: t("view"), onPress: onOpen }} />
  if (status === "unknown") {
    return (
      <Notice
        kind="warning"
        icon="search"
        message={`${t("unknown")}\n${t("numberRead", { number: formatEan(ean) })}`}
      />
    )
  }

  const isOffline = error instanceof Unreachable
  return (
    <Notice
      kind="warning"
      icon={isOffline ? "wifi-off" : undefined}
      message={`${error instanceof Refused && error.status < 500 ? message : `${title}.`} ${t("kept")}`}
      action={isOffline ? undefined : { label: common("retry"), onPress: onOpen }}
    />
  )
}
