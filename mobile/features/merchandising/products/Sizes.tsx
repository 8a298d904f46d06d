import { sizeName } from "@zwirn/contract/catalogue/sizes"
import type { StaffColourway } from "@zwirn/contract/catalogue/staffProduct"
import type { TypedColourway, TypedVariant } from "@zwirn/contract/catalogue/typedProduct"
import { useState } from "react"
import { View } from "react-native"
import { useConsole, useUnsavedChanges } from "@/features/console/kit/place"
import { useLanguage } from "@/lib/i18n/language"
import { Input } from "@/ui/forms/Input"
import { Button } from "@/ui/primitives/Button"
import { Chip } from "@/ui/primitives/Chip"
import { Labelled, Remark } from "../editing/layout"
import { errorsAt, messageIn, type Entries } from "../editing/useEntry"
import { without, withPricesOf, withSizes } from "./entries"
import { useProductEditorTexts } from "./texts"
import { ColumnHeads, VariantRow } from "./VariantRow"

export interface SizesProps extends Entries<TypedColourway> {
  saved: StaffColourway | undefined
  /** Missing if the product has no other colours. */
  onPriceAllColours?: (model: TypedVariant) => void
}

/** The sizes of one colour, with their prices and stock. */
export function Sizes({ value: colourway, onChange, errors, saved, onPriceAllColours }: SizesProps) {
  const t = useProductEditorTexts()
  const language = useLanguage()
  const { hasSideColumn: isWide } = useConsole()
  const [newSizes, setNewSizes] = useState("")
  useUnsavedChanges(newSizes !== "")
  const { variants } = colourway
  const [first, second] = Object.values(variants)

  function addSizes() {
    onChange(withSizes(colourway, newSizes))
    setNewSizes("")
  }

  return (
    <>
      {first && (
        <View className="gap-1.5">
          {isWide && <ColumnHeads />}
          {Object.entries(variants).map(([id, variant]) => (
            <VariantRow
              key={id}
              value={variant}
              errors={errorsAt(errors, `variants.${id}`)}
              saved={saved?.variants.find((one) => one.id === id)}
              onChange={(changed) => onChange({ ...colourway, variants: { ...variants, [id]: changed } })}
              onRemove={() => onChange({ ...colourway, variants: without(variants, id) })}
            />
          ))}
        </View>
      )}
      {first && (second ?? onPriceAllColours) && (
        <Labelled label={t("copyPrices", { size: sizeName(first.size, language) })}>
          <View className="flex-row flex-wrap gap-2">
            {second && (
              <Chip icon="copy" label={t("thisColour")} onPress={() => onChange(withPricesOf(first, colourway))} />
            )}
            {onPriceAllColours && <Chip icon="copy" label={t("allColours")} onPress={() => onPriceAllColours(first)} />}
          </View>
        </Labelled>
      )}
      <View className="flex-row items-end gap-2">
        <Input
          label={t("newSizes")}
          placeholder={t("newSizesExample")}
          value={newSizes}
          onChangeText={setNewSizes}
          onSubmitEditing={addSizes}
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
        <Button variant="outline" label={t("addSizes")} disabled={newSizes.trim() === ""} onPress={addSizes} />
      </View>
      <Remark error={messageIn(errorsAt(errors, "sizes"))} />
    </>
  )
}
