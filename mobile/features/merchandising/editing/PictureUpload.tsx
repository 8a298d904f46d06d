import { useMutation } from "@tanstack/react-query"
import { MAX_PICTURE_BYTES, pictureLimits } from "@zwirn/contract/media/pictures"
import { mediaRoutes } from "@zwirn/contract/media/routes"
import { useImperativeHandle, useRef } from "react"
import { View } from "react-native"
import { z } from "zod"
import { objection } from "@/features/consoleKit/api"
import { fieldUpload } from "@/features/consoleKit/forms/EditorPage"
import { pickWholeFile } from "@/features/consoleKit/pickWholeFile"
import { useUnsavedChanges } from "@/features/consoleKit/place"
import { api } from "@/lib/api/client"
import { pickPhoto } from "@/lib/device/pickPhoto"
import { useAction } from "@/lib/forms/useAction"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { notAPhoto, useEditingTexts } from "./texts"

// Well above the widest size that is served, so that the compression doesn't show.
const PHOTO_PIXELS = 3200

const fromPhotos = () =>
  pickPhoto(PHOTO_PIXELS).catch(() => {
    throw objection(422, notAPhoto)
  })

async function fromFile() {
  const file = await pickWholeFile(MAX_PICTURE_BYTES, pictureLimits)
  return file && z.util.uint8ArrayToBase64(file.bytes)
}

const SOURCES = [
  { name: "fromPhotos", pick: fromPhotos },
  { name: "fromFile", pick: fromFile },
] as const

/** Adds a picture from the device's photos, scaled down, or from a file as it is, which keeps its transparency. */
export function PictureUpload({ onUploaded }: { onUploaded: (picture: string) => void }) {
  const t = useEditingTexts()
  const { run, isRunning, failure } = useAction()
  useUnsavedChanges(isRunning)

  // The picture goes to the form as it is by then, and nowhere if its field has gone.
  const handOver = useRef<typeof onUploaded>(null)
  useImperativeHandle(handOver, () => onUploaded)

  const { mutateAsync: upload, variables: chosen } = useMutation({
    ...fieldUpload,
    async mutationFn({ pick }: (typeof SOURCES)[number]) {
      const content = await pick()
      if (content === undefined) return
      const { picture } = await api(mediaRoutes.upload, { content })
      handOver.current?.(picture)
    },
  })

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {SOURCES.map((source) => (
          <Button
            key={source.name}
            variant="outline"
            size="small"
            label={t(source.name)}
            busy={isRunning && chosen === source}
            onPress={() => run(() => upload(source))}
          />
        ))}
      </View>
      <FailureNotice error={failure} />
    </View>
  )
}
