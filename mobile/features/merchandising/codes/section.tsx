import { discountTerms } from "@zwirn/contract/discounts/discount"
import { staffDiscountRoutes, type DiscountCode } from "@zwirn/contract/discounts/routes"
import { typedCodeSettings } from "@zwirn/contract/discounts/typedSettings"
import type { Language } from "@zwirn/contract/language"
import { formatAmount } from "@zwirn/contract/money"
import { berlinToday, writeDate } from "@zwirn/contract/typedDate"
import { writeInstant } from "@zwirn/contract/typedInstant"
import type { z } from "zod"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { api } from "@/lib/api/client"
import { useLanguage } from "@/lib/i18n/language"
import { Field } from "@/ui/forms/Field"
import { ChangeTrail } from "../editing/ChangeTrail"
import { defineSection } from "../editing/defineSection"
import { useFieldNames } from "../editing/fieldNames"
import { InstantField } from "../editing/InstantField"
import { FieldRow, FormCard } from "../editing/layout"
import { Tick } from "../editing/Tick"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
import { sectionTexts, useCodeTexts } from "./texts"
import { useCodeWords } from "./useCodeWords"

const writeCode = (code: DiscountCode | undefined, language: Language): z.input<typeof typedCodeSettings> => ({
  code: code?.code ?? "",
  kind: code?.kind ?? "percent",
  value: code?.kind === "amount" ? formatAmount(code.value, language) : String(code?.value ?? ""),
  minSubtotal: code?.minSubtotal ? formatAmount(code.minSubtotal, language) : "",
  startsAt: code ? writeInstant(code.startsAt) : { day: writeDate(berlinToday()), time: "00:00", exact: "" },
  endsAt: writeInstant(code?.endsAt),
  maxUses: String(code?.maxUses ?? ""),
  maxUsesPerCustomer: String(code?.maxUsesPerCustomer ?? ""),
  membersOnly: code?.membersOnly ?? false,
  active: code?.active ?? true,
})

function Row({ item }: { item: DiscountCode }) {
  const wordsFor = useCodeWords()
  return <RecordRow {...wordsFor(item)} id={item.id} title={item.code} />
}

function Editor({ record }: { record?: DiscountCode }) {
  const t = useCodeTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const wordsFor = useCodeWords()
  const editor = useRecordEditor({
    record,
    schema: typedCodeSettings,
    toEntries: (code) => writeCode(code, language),
    save: ({ recordId, ...settings }) => api(staffDiscountRoutes.save, { ...settings, codeId: recordId }),
  })
  const kind = useEntry(editor, "kind")
  const words = record && wordsFor(record)
  const limit = { form: editor, inputMode: "numeric", placeholder: t("unlimited") } as const

  return (
    <RecordPage
      title={record?.code ?? t("add")}
      subtitle={words?.note}
      badge={words?.badge}
      side={<ChangeTrail kind="discount_code" record={record} />}
      footer={<SaveBar editor={editor} />}
    >
      <FormCard title={t("discount")}>
        {!record && (
          <Field
            form={editor}
            name="code"
            next="value"
            label={t("code")}
            hint={t("codeHint")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <ChoiceChips {...kind} label={t("kind")} options={discountTerms.shape.kind.options} labelOf={t} />
        <FieldRow narrow>
          <Field form={editor} name="value" next="minSubtotal" label={t(`${kind.value}Value`)} inputMode="decimal" />
          <Field form={editor} name="minSubtotal" label={t("minSubtotal")} inputMode="decimal" />
        </FieldRow>
      </FormCard>
      <FormCard title={t("validity")}>
        <InstantField {...useEntry(editor, "startsAt")} label={nameOf("startsAt")} />
        <InstantField {...useEntry(editor, "endsAt")} label={nameOf("endsAt")} hint={t("noEnd")} />
        <Tick {...useEntry(editor, "active")} label={t("active")} detail={t("activeHint")} />
      </FormCard>
      <FormCard title={t("limits")}>
        <FieldRow narrow>
          <Field {...limit} name="maxUses" next="maxUsesPerCustomer" label={t("maxUses")} />
          <Field {...limit} name="maxUsesPerCustomer" label={t("maxUsesPerCustomer")} />
        </FieldRow>
        <Tick {...useEntry(editor, "membersOnly")} label={nameOf("membersOnly")} />
      </FormCard>
    </RecordPage>
  )
}

export const codesSection = defineSection({
  name: "codes",
  title: { de: "Rabattcodes", en: "Codes" },
  icon: "percent",
  routes: { list: staffDiscountRoutes.list, read: staffDiscountRoutes.code },
  idField: "codeId",
  texts: sectionTexts,
  Row,
  Editor,
})
