import { PHOTO_PIXELS } from "@zwirn/contract/receipts/claim"
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker"
import { useState } from "react"
import { View } from "react-native"
import { pickPhoto } from "@/lib/device/pickPhoto"
import { useAction } from "@/lib/forms/useAction"
import { Notice } from "@/ui/feedback/Notice"
import { useSettingsAction } from "@/ui/feedback/useSettingsAction"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { IconButton } from "@/ui/primitives/IconButton"
import { Text } from "@/ui/primitives/Text"
import { ReceiptPhoto } from "./ReceiptPhoto"
import { useReceiptTexts } from "./texts"

const SOURCES = [
  { name: "camera", icon: "camera", launch: launchCameraAsync, failure: "cameraFailed" },
  { name: "gallery", icon: "image", launch: launchImageLibraryAsync, failure: "notAPhoto" },
] as const
type Source = (typeof SOURCES)[number]

/** The photo of a form, as a JPEG in base64. */
export function usePhotoChoice() {
  const { run, isRunning } = useAction()
  const [photo, setPhoto] = useState<string>()
  const [attempt, setAttempt] = useState<{ source: Source; problem?: Source["failure"] | "cameraDenied" }>()

  async function take({ name, launch }: Source) {
    // The system's gallery needs no permission.
    if (name === "camera" && !(await requestCameraPermissionsAsync()).granted) return "cameraDenied" as const
    setPhoto(await pickPhoto(PHOTO_PIXELS, launch))
    return undefined
  }

  const pick = (source: Source) =>
    run(async () => {
      setAttempt({ source })
      setAttempt({ source, problem: await take(source).catch(() => source.failure) })
    })

  return { ...attempt, photo, isPicking: isRunning, pick, remove: () => setPhoto(undefined) }
}

export function PhotoField({ photo, source, problem, isPicking, pick, remove }: ReturnType<typeof usePhotoChoice>) {
  const t = useReceiptTexts()
  const toSettings = useSettingsAction()

  return (
    <View className="gap-1.5">
      <Text size="small" weight="semibold">
        {t("optionalPhoto")}
      </Text>
      {photo ? (
        <Card padding="tight" className="flex-row items-center gap-3">
          <View className="w-14">
            <ReceiptPhoto photo={photo} />
          </View>
          <Text size="small" tone="secondary" className="flex-1">
            {t("photoPrivacy")}
          </Text>
          <IconButton icon="trash-2" iconSize={18} label={t("removePhoto")} onPress={remove} />
        </Card>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map((offered) => (
            <Button
              key={offered.name}
              variant="outline"
              size="medium"
              icon={offered.icon}
              label={t(offered.name)}
              busy={isPicking && offered === source}
              onPress={() => pick(offered)}
              className="grow"
            />
          ))}
        </View>
      )}
      {problem && (
        <Notice kind="warning" message={t(problem)} action={problem === "cameraDenied" ? toSettings : undefined} />
      )}
    </View>
  )
}
