import { brandDraft, staffBrandRoutes, type BrandRow } from "@zwirn/contract/catalogue/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { change } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { Panel } from "@/features/consoleKit/record/Panel"
import { Field } from "@/ui/forms/Field"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { ShopLink } from "../editing/ShopLink"
import { useEditingTexts } from "../editing/texts"
import { sectionTexts, useBrandTexts } from "./texts"

function Row({ item: { id, name, exclusive, productCount } }: { item: BrandRow }) {
  const editing = useEditingTexts()
  const nameOf = useFieldNames()
  return (
    <RecordRow
      id={id}
      title={name}
      note={editing("products", { count: productCount })}
      badge={exclusive && { label: nameOf("exclusive"), look: "neutral" }}
    />
  )
}

function Editor({ record }: { record?: RouteOutput<typeof staffBrandRoutes.read> }) {
  const t = useBrandTexts()
  const editing = useEditingTexts()
  const nameOf = useFieldNames()
  const editor = useEditor({
    record,
    schema: brandDraft,
    toEntries: (brand) => ({ name: brand?.name ?? "", exclusive: brand?.exclusive ?? false }),
    save: (input) => change(staffBrandRoutes.save, input),
  })

  return (
    <EditorPage
      editor={editor}
      title={record?.name ?? t("add")}
      subtitle={record && editing("products", { count: record.productCount })}
      actions={
        record && record.productCount > 0 && <ShopLink to={{ name: "Listing", params: { brand: [record.name] } }} />
      }
      side={record && <ChangeTrail kind="brand" record={record} />}
    >
      <Panel>
        <Field form={editor} name="name" label={nameOf("name")} hint={record && t("nameHint")} next={editor.submit} />
        <Tick {...useEntry(editor, "exclusive")} label={nameOf("exclusive")} detail={t("exclusiveHint")} />
      </Panel>
    </EditorPage>
  )
}

export const brandsSection = defineSection({
  name: "brands",
  icon: "award",
  routes: staffBrandRoutes,
  texts: sectionTexts,
  Row,
  Page: Editor,
  New: Editor,
})
