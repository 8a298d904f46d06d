import type { StaffProduct } from "@zwirn/contract/catalogue/staffProduct"
import { staffProductRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { typedProduct, writeProduct } from "@zwirn/contract/catalogue/typedProduct"
import { change } from "@/features/consoleKit/api"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useLanguage } from "@/lib/i18n/language"
import { Field } from "@/ui/forms/Field"
import { CategoryChoice } from "../editing/CategoryChoice"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { ShopLink } from "../editing/ShopLink"
import { useEditingTexts } from "../editing/texts"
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
  const editor = useEditor({
    record,
    schema: typedProduct,
    toEntries: (product) => (product ? writeProduct(product, language) : NEW_PRODUCT),
    save: (input) => change(staffProductRoutes.save, input),
  })

  return (
    <EditorPage
      editor={editor}
      title={record?.name ?? t("add")}
      badge={record && (badgeOf(record, hasStock(record)) ?? { label: editing("published"), look: "success" })}
      actions={
        record && !badgeOf(record, true) && <ShopLink to={{ name: "Product", params: { productId: record.id } }} />
      }
    >
      <Panel>
        <FieldRow>
          <Field form={editor} name="name" label={nameOf("name")} />
          <BrandChoice {...useEntry(editor, "brand")} />
          <CategoryChoice {...useEntry(editor, "category")} canAdd none={editing("none")} />
          <DepartmentChoice {...useEntry(editor, "departments")} />
        </FieldRow>
      </Panel>
      <Colourways {...useEntry(editor, "colourways")} saved={record?.colourways} />
      <Panel title={t("details")}>
        <FieldRow>
          <Field form={editor} name="nameEn" label={nameOf("nameEn")} hint={editing("englishHint")} />
          <FitChoice {...useEntry(editor, "fit")} />
        </FieldRow>
        {LONG_TEXTS.map((name) => (
          <Field key={name} form={editor} name={name} label={nameOf(name)} multiline />
        ))}
      </Panel>
      <Panel>
        <Tick {...useEntry(editor, "withdrawn")} label={nameOf("withdrawn")} detail={t("withdrawnHint")} />
      </Panel>
      <ChangeTrail kind="product" record={record} />
    </EditorPage>
  )
}
