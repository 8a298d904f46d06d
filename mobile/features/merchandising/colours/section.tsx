import { colourFamilies, colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import {
  colourDraft,
  staffCatalogueRoutes,
  staffColourRoutes,
  type ColourRow,
  type StaffColour,
} from "@zwirn/contract/catalogue/staffRoutes"
import { View } from "react-native"
import { change, live } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { ChoiceChips } from "@/features/consoleKit/forms/ChoiceChips"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { useConsole } from "@/features/consoleKit/place"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useRoom } from "@/features/consoleKit/useRoom"
import { useRouteQuery } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/language"
import { Poster } from "@/ui/media/Poster"
import { Swatch } from "@/ui/product/Swatch"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { useEditingTexts } from "../editing/texts"
import { sectionTexts, useColourTexts } from "./texts"

const SAMPLE_WIDTH = 116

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
  const { scale } = useRoom()
  const editor = useEditor({
    record,
    schema: colourDraft,
    toEntries: (colour) => ({ family: colour?.family ?? "other" }),
    save: (input) => change(staffColourRoutes.save, input),
  })

  return (
    <EditorPage
      editor={editor}
      title={record.name}
      subtitle={editing("products", { count: record.productCount })}
      side={<ChangeTrail kind="colour" record={record} />}
    >
      <Panel>
        <ChoiceChips
          {...useEntry(editor, "family")}
          label={nameOf("family")}
          hint={t("familyHint")}
          options={colourFamilies}
          labelOf={(family) => colourFamilyTable[family].name[language]}
          leadOf={(family) => <Swatch family={family} />}
        />
      </Panel>
      {record.samples.length > 0 && (
        <Panel title={t("samples")}>
          <View className="flex-row flex-wrap gap-3">
            {record.samples.map(({ productId, name, image }) => (
              <Poster
                key={productId}
                title={name}
                image={image}
                width={SAMPLE_WIDTH * scale}
                onPress={() => open(productId, "products")}
              />
            ))}
          </View>
        </Panel>
      )}
    </EditorPage>
  )
}

export const coloursSection = defineSection({
  name: "colours",
  icon: "droplet",
  routes: staffColourRoutes,
  texts: sectionTexts,
  useWaiting: () => useRouteQuery(staffCatalogueRoutes.waiting, {}, live).data?.unknownColours,
  Row,
  Page: ColourEditor,
})
