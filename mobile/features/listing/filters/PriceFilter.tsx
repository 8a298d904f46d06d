import { formatAmount, parseMoney } from "@zwirn/contract/money"
import { useState } from "react"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { Input } from "@/ui/forms/Input"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useListingTexts } from "../texts"
import type { FilterProps } from "./choice"

export function PriceFilter({ choice: { minPrice, maxPrice, sale }, facets, onChange }: FilterProps) {
  const t = useListingTexts()
  const isUpsideDown = (minPrice ?? 0) > (maxPrice ?? Infinity)
  return (
    <>
      <View className="flex-row gap-2">
        <Bound
          label={t("minPrice")}
          cents={minPrice}
          example={facets.price?.min}
          onChange={(cents) => onChange({ minPrice: cents })}
        />
        <Bound
          label={t("maxPrice")}
          cents={maxPrice}
          example={facets.price?.max}
          error={isUpsideDown ? t("belowMinimum") : undefined}
          onChange={(cents) => onChange({ maxPrice: cents })}
        />
      </View>
      <ChoiceRow
        role="checkbox"
        label={t("saleOnly")}
        aside={facets.sale}
        checked={sale ?? false}
        onPress={() => onChange({ sale: !sale || undefined })}
      />
    </>
  )
}

interface BoundProps {
  label: string
  cents: number | undefined
  example: number | undefined
  error?: string
  onChange: (cents: number | undefined) => void
}

function Bound({ label, cents, example, error, onChange }: BoundProps) {
  const t = useListingTexts()
  const language = useLanguage()
  const asText = (amount: number | undefined) => (amount === undefined ? "" : formatAmount(amount, language))
  const [typed, setTyped] = useState("")
  // What was typed shows for as long as it means the current amount.
  const text = parseMoney(typed).cents === cents ? typed : asText(cents)

  return (
    <Input
      label={label}
      inputMode="decimal"
      enterKeyHint="done"
      placeholder={asText(example)}
      value={text}
      error={text.trim() && cents === undefined ? t("notAnAmount") : error}
      onChangeText={(changed) => {
        setTyped(changed)
        onChange(parseMoney(changed).cents)
      }}
      className="flex-1"
    />
  )
}
