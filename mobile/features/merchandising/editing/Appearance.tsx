import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useLanguage } from "@/lib/i18n/language"
import { Input } from "@/ui/forms/Input"
import { Labelled } from "@/ui/forms/Labelled"
import { useFieldNames } from "./fieldNames"
import { PictureUpload } from "./PictureUpload"
import { useEditingTexts } from "./texts"

export const PHONE_WIDTH = 390

type PosterField = "title" | "titleEn" | "image"

export const writePoster = ({ title = "", titleEn = "", image = "" }: Partial<Record<PosterField, string>> = {}) => ({
  title,
  titleEn,
  image,
})

const bound = ({ value, onChange, error }: Entry<string>) => ({ value, onChangeText: onChange, error })

interface Props extends Record<PosterField, Entry<string>> {
  pictureHint: string
  /** Draws it as the shop will, at most as wide as on a phone. */
  children: (shown: { title: string; image: string; width: number }) => ReactNode
}

/** The titles and the picture of a campaign, a trend or an outfit, beside their preview. */
export function Appearance({ title, titleEn, image, pictureHint, children }: Props) {
  const t = useEditingTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const [room, setRoom] = useState(0)
  const shownTitle = (language === "en" && titleEn.value.trim()) || title.value.trim() || t("sampleTitle")

  return (
    <Panel title={t("appearance")}>
      <FieldRow>
        <View className="gap-3">
          <Input {...bound(title)} label={nameOf("title")} />
          <Input {...bound(titleEn)} label={nameOf("titleEn")} hint={t("englishHint")} />
          <Labelled
            label={nameOf("image")}
            error={image.error && (image.value ? image.error : t("choosePicture"))}
            hint={pictureHint}
          >
            <PictureUpload onUploaded={image.onChange} />
          </Labelled>
        </View>
        <Labelled label={t("preview")}>
          <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)} className="overflow-hidden">
            {room > 0 && children({ title: shownTitle, image: image.value, width: Math.min(room, PHONE_WIDTH) })}
          </View>
        </Labelled>
      </FieldRow>
    </Panel>
  )
}
