import { sizeName } from "@zwirn/contract/catalogue/sizes"
import type { StaffColourway } from "@zwirn/contract/catalogue/staffProduct"
import type { TypedColourway, TypedVariant } from "@zwirn/contract/catalogue/typedProduct"
import { useState } from "react"
import { View } from "react-native"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { errorsAt, messageIn, type Entries } from "@/features/consoleKit/forms/useEntry"
import { useRoom } from "@/features/consoleKit/useRoom"
import { useLanguage } from "@/lib/i18n/language"
import { Labelled } from "@/ui/forms/Labelled"
import { Chip } from "@/ui/primitives/Chip"
import { without, withPricesOf, withSizes } from "./entries"
import { NewSizes } from "./NewSizes"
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
  const { isWide } = useRoom()
  const [isAdding, setAdding] = useState(false)
  const { variants } = colourway
  const [first, second] = Object.values(variants)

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
      <View className="items-start gap-1.5">
        <Chip icon="plus" label={t("addSizes")} onPress={() => setAdding(true)} />
        <Remark error={messageIn(errorsAt(errors, "sizes"))} />
      </View>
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
      {isAdding && (
        <NewSizes onAdd={(sizes) => onChange(withSizes(colourway, sizes))} onClose={() => setAdding(false)} />
      )}
    </>
  )
}
