import { MAX_PICTURES } from "@zwirn/contract/catalogue/staffProduct"
import { View } from "react-native"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { Labelled } from "@/ui/forms/Labelled"
import { Picture } from "@/ui/media/Picture"
import { IconButton } from "@/ui/primitives/IconButton"
import { RemoveButton } from "@/ui/primitives/RemoveButton"
import { useFieldNames } from "../editing/fieldNames"
import { movedForward } from "../editing/movedForward"
import { PictureUpload } from "../editing/PictureUpload"
import { useProductEditorTexts } from "./texts"

/** The pictures of one colour, in their order. */
export function Gallery({ value: images, onChange, error }: Entry<string[]>) {
  const t = useProductEditorTexts()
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
                  iconSize={18}
                  disabled={index === 0}
                  onPress={() => onChange(movedForward(images, index))}
                />
                <RemoveButton name={name} onPress={() => onChange(images.filter((other) => other !== image))} />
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
