import { useState } from "react"
import { View } from "react-native"
import { Input } from "@/ui/forms/Input"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { Chip } from "@/ui/primitives/Chip"
import { sizesIn } from "./entries"
import { useProductEditorTexts } from "./texts"

const COMMON_RUNS = ["XS, S, M, L, XL", "34, 36, 38, 40, 42", "46, 48, 50, 52, 54", "98, 104, 110, 116", "Onesize"]

/** Takes sizes in a sheet, so that none can be typed and then left out of a save. */
export function NewSizes({ onAdd, onClose }: { onAdd: (sizes: string[]) => void; onClose: () => void }) {
  const t = useProductEditorTexts()
  const [text, setText] = useState("")
  const sizes = sizesIn(text)

  function add() {
    onAdd(sizes)
    onClose()
  }

  const label = sizes.length > 0 ? t("addCounted", { count: sizes.length }) : t("addSizes")
  return (
    <Sheet
      title={t("addSizes")}
      onClose={onClose}
      footer={<Button label={label} disabled={sizes.length === 0} onPress={add} />}
    >
      <Input
        label={t("newSizes")}
        hint={t("newSizesHint")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View className="flex-row flex-wrap gap-2">
        {COMMON_RUNS.map((run) => (
          <Chip key={run} label={run} onPress={() => setText(run)} />
        ))}
      </View>
    </Sheet>
  )
}
