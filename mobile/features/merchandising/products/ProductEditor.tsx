import type { StaffProduct } from "@zwirn/contract/catalogue/staffProduct"
import { staffProductRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { typedProduct, writeProduct } from "@zwirn/contract/catalogue/typedProduct"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { api } from "@/lib/api/client"
import { useLanguage } from "@/lib/i18n/language"
import { Field } from "@/ui/forms/Field"
import { Card } from "@/ui/layout/Card"
import { CategoryChoice } from "../editing/CategoryChoice"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { FieldRow, FormCard } from "../editing/layout"
import { useEditingTexts } from "../editing/texts"
import { Tick } from "../editing/Tick"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
import { BrandChoice, DepartmentChoice, FitChoice } from "./choices"
import { Colourways } from "./Colourways"
import { NEW_PRODUCT } from "./entries"
import { useProductEditorTexts } from "./texts"
import { useProductBadge } from "./useProductBadge"

const LONG_TEXTS = ["description", "descriptionEn", "material", "makerContact"] as const

const hasStock = ({ colourways }: StaffProduct) =>
  colourways.some(({ variants }) => variants.some(({ stock, reserved }) => stock > reserved))

export function ProductEditor({ record }: { record?: StaffProduct }) {
  const t = useProductEditorTexts()
  const editing = useEditingTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const badgeOf = useProductBadge()
  const editor = useRecordEditor({
    record,
    schema: typedProduct,
    toEntries: (product) => (product ? writeProduct(product, language) : NEW_PRODUCT),
    save: (input) => api(staffProductRoutes.save, input),
  })

  return (
    <RecordPage
      title={record?.name ?? t("add")}
      badge={record && (badgeOf(record, hasStock(record)) ?? { label: editing("published"), look: "success" })}
      footer={<SaveBar editor={editor} />}
    >
      <FormCard>
        <FieldRow>
          <Field form={editor} name="name" label={nameOf("name")} />
          <BrandChoice {...useEntry(editor, "brand")} />
          <CategoryChoice {...useEntry(editor, "category")} canAdd none={editing("none")} />
          <DepartmentChoice {...useEntry(editor, "departments")} />
        </FieldRow>
      </FormCard>
      <Colourways {...useEntry(editor, "colourways")} saved={record?.colourways} />
      <FormCard title={t("details")}>
        <FieldRow>
          <Field form={editor} name="nameEn" label={nameOf("nameEn")} hint={editing("englishHint")} />
          <FitChoice {...useEntry(editor, "fit")} />
          {LONG_TEXTS.map((name) => (
            <Field key={name} form={editor} name={name} label={nameOf(name)} multiline />
          ))}
        </FieldRow>
      </FormCard>
      <Card padding="rows">
        <Tick {...useEntry(editor, "withdrawn")} label={nameOf("withdrawn")} detail={t("withdrawnHint")} />
      </Card>
      <ChangeTrail kind="product" record={record} />
    </RecordPage>
  )
}
