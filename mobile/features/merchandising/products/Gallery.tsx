import { MAX_PICTURES } from "@zwirn/contract/catalogue/staffProduct"
import { View } from "react-native"
import { Labelled } from "@/features/consoleKit/forms/layout"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Picture } from "@/ui/media/Picture"
import { IconButton } from "@/ui/primitives/IconButton"
import { useFieldNames } from "../editing/fieldNames"
import { movedForward } from "../editing/movedForward"
import { PictureUpload } from "../editing/PictureUpload"
import { useProductEditorTexts } from "./texts"

/** The pictures of one colour, in their order. */
export function Gallery({ value: images, onChange, error }: Entry<string[]>) {
  const t = useProductEditorTexts()
  const common = useCommonTexts()
  const nameOf = useFieldNames()

  return (
    <Labelled label={nameOf("images")} hint={t("picturesHint")} error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        {images.map((image, index) => {
          const name = t("picture", { number: index + 1 })
          return (
            <View key={image}>
              <Picture source={image} width={88} className="rounded-tile" />
              <View className="flex-row">
                <IconButton
                  label={t("moveForward", { name })}
                  icon="arrow-left"
                  iconSize={16}
                  disabled={index === 0}
                  onPress={() => onChange(movedForward(images, index))}
                />
                <IconButton
                  label={common("removeNamed", { name })}
                  icon="trash-2"
                  iconSize={16}
                  onPress={() => onChange(images.filter((other) => other !== image))}
                />
              </View>
            </View>
          )
        })}
      </View>
      {images.length < MAX_PICTURES && (
        <PictureUpload onUploaded={(image) => onChange([...new Set([...images, image])])} />
      )}
    </Labelled>
  )
}
