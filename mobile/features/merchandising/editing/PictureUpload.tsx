import { MAX_PICTURE_BYTES, pictureLimits } from "@zwirn/contract/media/pictures"
import { mediaRoutes } from "@zwirn/contract/media/routes"
import { useEffect, useEffectEvent, useState } from "react"
import { View } from "react-native"
import { z } from "zod"
import { useUnsavedChanges } from "@/features/console/kit/place"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { pickPhoto } from "@/lib/device/pickPhoto"
import { useAction } from "@/lib/forms/useAction"
import { useLanguage } from "@/lib/i18n/language"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { useEditingTexts } from "./texts"

// Well above the widest size that is served, so that the compression doesn't show.
const PHOTO_PIXELS = 3200

/** Adds a picture from the device's photos, scaled down, or from a file as it is, which keeps its transparency. */
export function PictureUpload({ onUploaded }: { onUploaded: (picture: string) => void }) {
  const t = useEditingTexts()
  const language = useLanguage()
  const { run, isRunning, failure } = useAction()
  const [attempt, setAttempt] = useState<{ label?: string; problem?: string; picture?: string }>({})
  useUnsavedChanges(isRunning)

  // The form may have been edited during the upload, so the picture goes to the handler of that later moment.
  const handOver = useEffectEvent(onUploaded)
  useEffect(() => {
    if (attempt.picture) handOver(attempt.picture)
  }, [attempt])

  const fromPhotos = () => pickPhoto(PHOTO_PIXELS).catch(() => setAttempt({ problem: t("notAPhoto") }))

  async function fromFile() {
    const file = await parts().pickFile()
    try {
      if (file && file.size > MAX_PICTURE_BYTES) return setAttempt({ problem: pictureLimits[language] })
      return file && z.util.uint8ArrayToBase64(await file.read(0, file.size))
    } finally {
      file?.discard()
    }
  }

  const upload = (label: string, pick: () => Promise<string | void>) =>
    run(async () => {
      setAttempt({ label })
      const content = await pick()
      if (content !== undefined) setAttempt(await api(mediaRoutes.upload, { content }))
    })

  const sources = [
    { label: t("fromPhotos"), icon: "image", pick: fromPhotos },
    { label: t("fromFile"), icon: "folder", pick: fromFile },
  ] as const

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {sources.map(({ label, icon, pick }) => (
          <Button
            key={label}
            variant="outline"
            size="small"
            icon={icon}
            label={label}
            busy={isRunning && attempt.label === label}
            onPress={() => upload(label, pick)}
          />
        ))}
      </View>
      {attempt.problem ? <Notice kind="warning" message={attempt.problem} /> : null}
      <FailureNotice error={failure} />
    </View>
  )
}
