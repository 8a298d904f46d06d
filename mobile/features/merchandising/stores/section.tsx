import type { Language } from "@zwirn/contract/language"
import type { RouteOutput } from "@zwirn/contract/route"
import { staffStoreRoutes, storeDraft, type StoreRow } from "@zwirn/contract/stores/staffRoutes"
import { typedDegrees } from "@zwirn/contract/typedNumbers"
import { View } from "react-native"
import { change } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { Panel } from "@/features/consoleKit/record/Panel"
import { timesOf } from "@/features/stores/useStoreWords"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import { Notice } from "@/ui/feedback/Notice"
import { Field } from "@/ui/forms/Field"
import { Text } from "@/ui/primitives/Text"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { OpeningHours } from "./OpeningHours"
import { sectionTexts, useStoreEditorTexts } from "./texts"
import { useFeedState } from "./useFeedState"

type SavedStore = RouteOutput<typeof staffStoreRoutes.read>

const schema = storeDraft.extend({
  lat: typedDegrees.pipe(storeDraft.shape.lat),
  lng: typedDegrees.pipe(storeDraft.shape.lng),
})

const writeDegrees = (degrees: number | undefined, language: Language) =>
  String(degrees ?? "").replace(".", language === "de" ? "," : ".")

const writeStore = (store: SavedStore | undefined, language: Language) => ({
  code: store?.code ?? "",
  name: store?.name ?? "",
  street: store?.street ?? "",
  postcode: store?.postcode ?? "",
  city: store?.city ?? "",
  lat: writeDegrees(store?.lat, language),
  lng: writeDegrees(store?.lng, language),
  openingHours: store?.openingHours?.map(timesOf) ?? Array.from({ length: 7 }, () => ""),
  closed: store?.closed ?? false,
})

function Row({ item }: { item: StoreRow }) {
  const { age, badge } = useFeedState(item)
  return (
    <RecordRow
      id={item.id}
      title={item.name}
      aside={item.code}
      detail={[item.street, item.city].filter(Boolean).join(", ")}
      note={age}
      badge={badge}
    />
  )
}

function Editor({ record }: { record?: SavedStore }) {
  const t = useStoreEditorTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const { dateAndTime } = useFormats()
  const { age, isOutdated, badge } = useFeedState(record)
  const editor = useEditor({
    record,
    schema,
    toEntries: (store) => writeStore(store, language),
    save: (input) => change(staffStoreRoutes.save, input),
  })

  const side = record && (
    <>
      <Panel title={t("feed")}>
        <View>
          <Text>{age}</Text>
          <Remark hint={record.lastFeedAt ? dateAndTime(record.lastFeedAt) : undefined} />
        </View>
        {isOutdated && <Notice kind="warning" message={t("feedOutdated")} />}
      </Panel>
      <ChangeTrail kind="store" record={record} />
    </>
  )

  return (
    <EditorPage editor={editor} title={record?.name ?? t("add")} badge={record && badge} side={side}>
      <Panel title={t("address")}>
        <Field form={editor} name="name" next="code" label={nameOf("name")} />
        <Field
          form={editor}
          name="code"
          next="street"
          label={nameOf("code")}
          hint={t("codeHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Field form={editor} name="street" next="postcode" label={nameOf("street")} />
        <FieldRow narrow>
          <Field form={editor} name="postcode" next="city" label={nameOf("postcode")} inputMode="numeric" />
          <Field form={editor} name="city" next="lat" label={nameOf("city")} />
        </FieldRow>
        <FieldRow narrow>
          <Field form={editor} name="lat" next="lng" label={nameOf("lat")} inputMode="decimal" />
          <Field form={editor} name="lng" label={nameOf("lng")} inputMode="decimal" />
        </FieldRow>
        <Tick {...useEntry(editor, "closed")} label={nameOf("closed")} detail={t("closedHint")} />
      </Panel>
      <OpeningHours {...useEntry(editor, "openingHours")} />
    </EditorPage>
  )
}

export const storesSection = defineSection({
  name: "stores",
  icon: "map-pin",
  routes: staffStoreRoutes,
  texts: sectionTexts,
  Row,
  Page: Editor,
  New: Editor,
})
