import { colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { colourFamily } from "@zwirn/contract/catalogue/colours"
import type { StaffColourway } from "@zwirn/contract/catalogue/staffProduct"
import type { TypedColourway, TypedProduct, TypedVariant } from "@zwirn/contract/catalogue/typedProduct"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { View } from "react-native"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { errorsAt, messageIn, type Entries } from "@/features/consoleKit/forms/useEntry"
import { useConsole } from "@/features/consoleKit/place"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useLanguage } from "@/lib/i18n/language"
import { Notice } from "@/ui/feedback/Notice"
import { Input } from "@/ui/forms/Input"
import { Button } from "@/ui/primitives/Button"
import { Chip, ToggleChip } from "@/ui/primitives/Chip"
import { Swatch } from "@/ui/product/Swatch"
import { useFieldNames } from "../editing/fieldNames"
import { colourwayLike, mapValues, without, withPricesOf } from "./entries"
import { Gallery } from "./Gallery"
import { Sizes, type SizesProps } from "./Sizes"
import { useProductEditorTexts } from "./texts"

/** Only the server knows the family that a name has been assigned to. */
const familyOf = ({ colour }: TypedColourway, saved: StaffColourway | undefined) =>
  saved?.colour === colour ? saved.family : colourFamily(colour)

function NameAndPictures({ value: colourway, onChange, errors, saved, isAdded }: SizesProps & { isAdded: boolean }) {
  const t = useProductEditorTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const { open } = useConsole()
  const family = familyOf(colourway, saved)

  return (
    <FieldRow>
      <View className="gap-2">
        <Input
          label={nameOf("colour")}
          value={colourway.colour}
          autoFocus={isAdded}
          onChangeText={(colour) => onChange({ ...colourway, colour })}
          error={messageIn(errorsAt(errors, "colour"))}
          hint={family === "other" ? undefined : t("inFamily", { family: colourFamilyTable[family].name[language] })}
        />
        {family === "other" && saved?.colour === colourway.colour && saved.colour !== "" && (
          <Notice
            kind="info"
            message={t("unknownColour")}
            action={{ label: t("assign"), onPress: () => open(saved.colourId, "colours") }}
          />
        )}
      </View>
      <Gallery
        value={colourway.images}
        onChange={(images) => onChange({ ...colourway, images })}
        error={messageIn(errorsAt(errors, "images"))}
      />
    </FieldRow>
  )
}

/** A product's colours, of which one is open at a time. */
export function Colourways({
  value: all,
  onChange,
  errors,
  saved = [],
}: Entries<TypedProduct["colourways"]> & { saved?: StaffColourway[] }) {
  const t = useProductEditorTexts()
  const entries = Object.entries(all)
  const [chosenPlace, choose] = useState(0)
  const place = Math.min(chosenPlace, entries.length - 1)
  const hasSeveral = entries.length > 1

  const fieldOf = (key: string, value: TypedColourway) => ({
    value,
    saved: saved.find(({ id }) => id === value.id),
    errors: errorsAt(errors, key),
    onChange: (changed: TypedColourway) => onChange({ ...all, [key]: changed }),
  })
  const priceAllColours = (model: TypedVariant) => onChange(mapValues(all, (one) => withPricesOf(model, one)))

  function addColour() {
    onChange({ ...all, [`new-${randomUUID()}`]: colourwayLike(entries[place]?.[1]) })
    choose(entries.length)
  }

  return (
    <Panel title={t("colourways")}>
      <View role="radiogroup" aria-label={t("colours")} className="flex-row flex-wrap gap-2">
        {entries.map(([key, colourway], index) => {
          const field = fieldOf(key, colourway)
          const name = colourway.colour.trim() || t("unnamed")
          const mark =
            messageIn(field.errors) && ({ icon: "alert-circle", spokenLabel: t("hasErrors", { name }) } as const)
          return (
            <ToggleChip
              {...mark}
              key={key}
              role="radio"
              label={name}
              lead={<Swatch family={familyOf(colourway, field.saved)} />}
              checked={index === place}
              onPress={() => choose(index)}
            />
          )
        })}
        <Chip icon="plus" label={t("addColour")} onPress={addColour} />
      </View>
      {entries.map(([key, colourway], index) => (
        // The others are only hidden, so that their uploads go on.
        <View key={key} className={index === place ? "gap-3" : "hidden"}>
          {index === place && (
            <Sizes {...fieldOf(key, colourway)} onPriceAllColours={hasSeveral ? priceAllColours : undefined} />
          )}
          <View className="my-1 border-t border-border" />
          <NameAndPictures {...fieldOf(key, colourway)} isAdded={colourway.id === null && hasSeveral} />
          {colourway.id === null && hasSeveral && (
            <Button
              variant="danger"
              size="small"
              label={t("removeColour")}
              onPress={() => onChange(without(all, key))}
              className="self-start"
            />
          )}
        </View>
      ))}
    </Panel>
  )
}
