import { colourFamilies, colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import {
  colourDraft,
  staffCatalogueRoutes,
  staffColourRoutes,
  type ColourRow,
  type StaffColour,
} from "@zwirn/contract/catalogue/staffRoutes"
import { View } from "react-native"
import { NoSuchRecord } from "@/features/console/kit/LoadedRecord"
import { useConsole } from "@/features/console/kit/place"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { live } from "@/features/console/kit/staffData"
import { api } from "@/lib/api/client"
import { useRouteQuery } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/language"
import { Poster } from "@/ui/media/Poster"
import { ToggleChip } from "@/ui/primitives/Chip"
import { Swatch } from "@/ui/product/Swatch"
import { ChangeTrail } from "../editing/ChangeTrail"
import { defineSection } from "../editing/defineSection"
import { useFieldNames } from "../editing/fieldNames"
import { FormCard, Remark } from "../editing/layout"
import { useEditingTexts } from "../editing/texts"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
import { sectionTexts, useColourTexts } from "./texts"

function Row({ item: { id, name, family, productCount } }: { item: ColourRow }) {
  const t = useColourTexts()
  const editing = useEditingTexts()
  const familyName = colourFamilyTable[family].name[useLanguage()]
  return (
    <RecordRow
      id={id}
      title={name}
      note={editing("products", { count: productCount })}
      badge={family === "other" ? { label: t("open"), look: "warning" } : { label: familyName, look: "neutral" }}
      lead={<Swatch family={family} />}
    />
  )
}

function ColourEditor({ record }: { record: StaffColour }) {
  const t = useColourTexts()
  const editing = useEditingTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const { open } = useConsole()
  const editor = useRecordEditor({
    record,
    schema: colourDraft,
    toEntries: (colour) => ({ family: colour?.family ?? "other" }),
    save: (input) => api(staffColourRoutes.save, input),
  })
  const chosen = useEntry(editor, "family")

  return (
    <RecordPage
      title={record.name}
      subtitle={editing("products", { count: record.productCount })}
      side={<ChangeTrail kind="colour" record={record} />}
      footer={<SaveBar editor={editor} />}
    >
      <FormCard title={nameOf("family")}>
        <View role="radiogroup" aria-label={nameOf("family")} className="flex-row flex-wrap gap-2">
          {colourFamilies.map((family) => (
            <ToggleChip
              key={family}
              role="radio"
              label={colourFamilyTable[family].name[language]}
              lead={<Swatch family={family} />}
              checked={family === chosen.value}
              onPress={() => chosen.onChange(family)}
            />
          ))}
        </View>
        <Remark hint={t("familyHint")} />
      </FormCard>
      {record.samples.length > 0 && (
        <FormCard title={t("samples")}>
          <View className="flex-row flex-wrap gap-3">
            {record.samples.map(({ productId, name, image }) => (
              <Poster
                key={productId}
                title={name}
                image={image}
                width={116}
                onPress={() => open(productId, "products")}
              />
            ))}
          </View>
        </FormCard>
      )}
    </RecordPage>
  )
}

export const coloursSection = defineSection({
  name: "colours",
  title: { de: "Farben", en: "Colours" },
  icon: "droplet",
  routes: staffColourRoutes,
  texts: sectionTexts,
  useWaiting: () => useRouteQuery(staffCatalogueRoutes.waiting, {}, live).data?.unknownColours,
  Row,
  Editor: ({ record }) => (record ? <ColourEditor record={record} /> : <NoSuchRecord />),
})
