import type { FileAnswer } from "@zwirn/contract/route"
import { berlinToday } from "@zwirn/contract/typedDate"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { useImportTexts } from "./texts"

interface Props {
  label: string
  fileName: "exportFile" | "refusedFile"
  fetchFile: () => Promise<FileAnswer>
}

export function DownloadButton({ label, fileName, fetchFile }: Props) {
  const t = useImportTexts()
  const { run, isRunning, failure } = useAction()
  const download = () =>
    run(async () => parts().fileSharer.share(t(fileName, { day: berlinToday() }), await fetchFile()))
  return (
    <>
      <FailureNotice error={failure} onRetry={download} />
      <Button variant="outline" size="medium" icon="download" label={label} busy={isRunning} onPress={download} />
    </>
  )
}
