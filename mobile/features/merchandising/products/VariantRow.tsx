import { sizeName } from "@zwirn/contract/catalogue/sizes"
import type { StaffVariant } from "@zwirn/contract/catalogue/staffProduct"
import type { TypedVariant } from "@zwirn/contract/catalogue/typedProduct"
import { cva } from "class-variance-authority"
import { useState } from "react"
import { TextInput, View } from "react-native"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { errorsAt, messageIn, type Entries } from "@/features/consoleKit/forms/useEntry"
import { useRoom } from "@/features/consoleKit/useRoom"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import { MAX_FONT_SCALE } from "@/theme/tokens"
import { Input } from "@/ui/forms/Input"
import { Button } from "@/ui/primitives/Button"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useFieldNames } from "../editing/fieldNames"
import { useProductEditorTexts } from "./texts"

const COLUMNS = ["price", "salePrice", "memberPrice", "stock"] as const
const NUMBERS = ["size", "sku", "ean"] as const

const cell = cva("min-h-11 w-full rounded-tile border bg-surface px-2 font-regular text-[16px] text-ink", {
  variants: { invalid: { true: "border-danger", false: "border-outline" } },
})

function Head({ name, className }: { name: (typeof COLUMNS)[number] | "size"; className?: string }) {
  const nameOf = useFieldNames()
  return (
    <Text aria-hidden size="caption" tone="secondary" className={className}>
      {nameOf(name)}
    </Text>
  )
}

export const ColumnHeads = () => (
  <View className="flex-row gap-1.5">
    <Head name="size" className="w-[28%]" />
    {COLUMNS.map((name) => (
      <Head key={name} name={name} className="flex-1" />
    ))}
  </View>
)

/** What the shop makes of a saved variant, where its fields don't tell. */
function Consequences({ variant: { price, salePrice, referencePrice, reserved } }: { variant: StaffVariant }) {
  const t = useProductEditorTexts()
  const { money } = useFormats()
  const struck = referencePrice === null ? t("notStruck") : t("struck", { price: money(referencePrice) })
  const notes = [
    salePrice !== null && referencePrice !== price && struck,
    reserved > 0 && t("reserved", { count: reserved }),
  ]
  if (!notes.some(Boolean)) return null
  return (
    <Text size="caption" tone="secondary" className="text-right">
      {notes.filter(Boolean).join(" · ")}
    </Text>
  )
}

interface Props extends Entries<TypedVariant> {
  /** Missing for a size that has not been saved yet. Only such a one can be removed, since orders refer to the others. */
  saved: StaffVariant | undefined
  onRemove: () => void
}

export function VariantRow({ value: variant, onChange, errors, saved, onRemove }: Props) {
  const t = useProductEditorTexts()
  const common = useCommonTexts()
  const nameOf = useFieldNames()
  const { isWide } = useRoom()
  const [isOpen, setOpen] = useState(false)
  const size = sizeName(variant.size, useLanguage())
  const ean = variant.ean || (saved?.ean ?? t("newEan"))

  const errorOf = (name: string) => messageIn(errorsAt(errors, name))
  const bound = (name: (typeof COLUMNS | typeof NUMBERS)[number]) => ({
    value: variant[name],
    onChangeText: (text: string) => onChange({ ...variant, [name]: text }),
  })
  if (!isOpen && NUMBERS.some(errorOf)) setOpen(true)

  return (
    <View className={isWide ? "gap-1" : "gap-1 border-t border-border pb-1"}>
      <View className={isWide ? "flex-row items-center gap-1.5" : "gap-1"}>
        <Tappable
          label={t("numbersOf", { size, ean })}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          className={isWide ? "min-h-11 w-[28%] flex-row items-center pr-1" : "min-h-11 flex-row items-center"}
        >
          <View className={isWide ? "flex-1" : "flex-1 flex-row flex-wrap items-baseline gap-x-2"}>
            <Text size="small" weight="bold">
              {size}
            </Text>
            <Text size="caption" tone="muted">
              {ean}
            </Text>
          </View>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} colour="secondary" />
        </Tappable>
        <View className={isWide ? "flex-1 flex-row gap-1.5" : "flex-row flex-wrap gap-1.5"}>
          {COLUMNS.map((name) => (
            <View key={name} className={isWide ? "flex-1" : "grow basis-[120px] gap-1"}>
              {!isWide && <Head name={name} />}
              <TextInput
                {...bound(name)}
                aria-label={t("cell", { field: nameOf(name), size })}
                aria-invalid={Boolean(errorOf(name))}
                inputMode={name === "stock" ? "numeric" : "decimal"}
                inputAccessoryViewButtonLabel={common("done")}
                selectTextOnFocus
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className={cell({ invalid: Boolean(errorOf(name)) })}
              />
            </View>
          ))}
        </View>
      </View>
      {COLUMNS.filter(errorOf).map((name) => (
        <Remark key={name} error={`${nameOf(name)}: ${errorOf(name)}`} />
      ))}
      {saved && <Consequences variant={saved} />}
      {isOpen && (
        <View className="my-1 gap-3 rounded-card bg-base p-3">
          <FieldRow narrow>
            {NUMBERS.map((name) => (
              <Input
                {...bound(name)}
                key={name}
                label={nameOf(name)}
                error={errorOf(name)}
                inputMode={name === "ean" ? "numeric" : "text"}
                autoCorrect={false}
              />
            ))}
          </FieldRow>
          {!saved && <Remark hint={t("eanHint")} />}
          {!saved && (
            <Button variant="danger" size="small" label={t("removeSize")} onPress={onRemove} className="self-start" />
          )}
        </View>
      )}
    </View>
  )
}
