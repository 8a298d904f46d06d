import { brandDraft, staffBrandRoutes, type BrandRow } from "@zwirn/contract/catalogue/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { api } from "@/lib/api/client"
import { Field } from "@/ui/forms/Field"
import { ChangeTrail } from "../editing/ChangeTrail"
import { defineSection } from "../editing/defineSection"
import { useFieldNames } from "../editing/fieldNames"
import { FormCard } from "../editing/layout"
import { useEditingTexts } from "../editing/texts"
import { Tick } from "../editing/Tick"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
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
  const editor = useRecordEditor({
    record,
    schema: brandDraft,
    toEntries: (brand) => ({ name: brand?.name ?? "", exclusive: brand?.exclusive ?? false }),
    save: (input) => api(staffBrandRoutes.save, input),
  })

  return (
    <RecordPage
      title={record?.name ?? t("add")}
      subtitle={record && editing("products", { count: record.productCount })}
      side={<ChangeTrail kind="brand" record={record} />}
      footer={<SaveBar editor={editor} />}
    >
      <FormCard>
        <Field form={editor} name="name" label={nameOf("name")} hint={record && t("nameHint")} next={editor.submit} />
        <Tick {...useEntry(editor, "exclusive")} label={nameOf("exclusive")} detail={t("exclusiveHint")} />
      </FormCard>
    </RecordPage>
  )
}

export const brandsSection = defineSection({
  name: "brands",
  title: { de: "Marken", en: "Brands" },
  icon: "award",
  routes: staffBrandRoutes,
  texts: sectionTexts,
  Row,
  Editor,
})
