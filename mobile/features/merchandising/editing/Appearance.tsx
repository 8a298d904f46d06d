import { View } from "react-native"
import { Input } from "@/ui/forms/Input"
import { Picture } from "@/ui/media/Picture"
import { useFieldNames } from "./fieldNames"
import { FormCard, Labelled } from "./layout"
import { PictureUpload } from "./PictureUpload"
import { useEditingTexts } from "./texts"
import type { Entry } from "./useEntry"

type PosterField = "title" | "titleEn" | "image"

export const writePoster = ({ title = "", titleEn = "", image = "" }: Partial<Record<PosterField, string>> = {}) => ({
  title,
  titleEn,
  image,
})

const bound = ({ value, onChange, error }: Entry<string>) => ({ value, onChangeText: onChange, error })

/** The titles and the picture of a campaign, a trend or an outfit. */
export function Appearance({
  title,
  titleEn,
  image,
  pictureHint,
}: Record<PosterField, Entry<string>> & { pictureHint: string }) {
  const t = useEditingTexts()
  const nameOf = useFieldNames()
  return (
    <FormCard title={t("appearance")}>
      <Input {...bound(title)} label={nameOf("title")} />
      <Input {...bound(titleEn)} label={nameOf("titleEn")} hint={t("englishHint")} />
      <Labelled
        label={nameOf("image")}
        error={image.error && (image.value ? image.error : t("choosePicture"))}
        hint={pictureHint}
      >
        <View className="flex-row items-center gap-3">
          <Picture source={image.value} width={56} height={56} contentFit="contain" className="rounded-tile" />
          <View className="flex-1">
            <PictureUpload onUploaded={image.onChange} />
          </View>
        </View>
      </Labelled>
    </FormCard>
  )
}
