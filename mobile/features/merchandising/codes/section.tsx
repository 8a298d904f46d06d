import { discountTerms } from "@zwirn/contract/discounts/discount"
import { staffDiscountRoutes, type CodeRow, type DiscountCode } from "@zwirn/contract/discounts/routes"
import { typedCodeSettings } from "@zwirn/contract/discounts/typedSettings"
import type { Language } from "@zwirn/contract/language"
import { formatAmount } from "@zwirn/contract/money"
import { berlinToday, writeDate } from "@zwirn/contract/typedDate"
import { writeInstant } from "@zwirn/contract/typedInstant"
import type { z } from "zod"
import { change } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { ChoiceChips } from "@/features/consoleKit/forms/ChoiceChips"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useLanguage } from "@/lib/i18n/language"
import { Field } from "@/ui/forms/Field"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { InstantField } from "../editing/InstantField"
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

function Row({ item }: { item: CodeRow }) {
  const wordsFor = useCodeWords()
  return <RecordRow {...wordsFor(item)} id={item.id} title={item.code} />
}

function Editor({ record }: { record?: DiscountCode }) {
  const t = useCodeTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const wordsFor = useCodeWords()
  const editor = useEditor({
    record,
    schema: typedCodeSettings,
    toEntries: (code) => writeCode(code, language),
    save: (input) => change(staffDiscountRoutes.save, input),
  })
  const kind = useEntry(editor, "kind")
  const words = record && wordsFor(record)
  const limit = { form: editor, inputMode: "numeric", placeholder: t("unlimited") } as const

  return (
    <EditorPage
      editor={editor}
      title={record?.code ?? t("add")}
      subtitle={words && `${words.detail} · ${words.note}`}
      badge={words?.badge}
      side={record && <ChangeTrail kind="discount_code" record={record} />}
    >
      <Panel title={t("discount")}>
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
          <Field form={editor} name="value" next="minSubtotal" label={nameOf(kind.value)} inputMode="decimal" />
          <Field form={editor} name="minSubtotal" label={nameOf("minSubtotal")} inputMode="decimal" />
        </FieldRow>
      </Panel>
      <Panel title={t("validity")}>
        <InstantField {...useEntry(editor, "startsAt")} label={nameOf("startsAt")} />
        <InstantField {...useEntry(editor, "endsAt")} label={nameOf("endsAt")} hint={t("noEnd")} />
        <Tick {...useEntry(editor, "active")} label={nameOf("active")} detail={t("activeHint")} />
      </Panel>
      <Panel title={t("limits")}>
        <FieldRow narrow>
          <Field {...limit} name="maxUses" next="maxUsesPerCustomer" label={nameOf("maxUses")} />
          <Field {...limit} name="maxUsesPerCustomer" label={nameOf("maxUsesPerCustomer")} />
        </FieldRow>
        <Tick {...useEntry(editor, "membersOnly")} label={nameOf("membersOnly")} />
      </Panel>
    </EditorPage>
  )
}

export const codesSection = defineSection({
  name: "codes",
  icon: "percent",
  routes: staffDiscountRoutes,
  texts: sectionTexts,
  Row,
  Page: Editor,
  New: Editor,
})
