import { fieldNames, type ImportKind } from "@zwirn/contract/imports/fieldNames"
import type { Choices, ImportRecord } from "@zwirn/contract/imports/import"
import type { SampledColumn } from "@zwirn/contract/imports/report"
import { useState } from "react"
import { View } from "react-native"
import { SearchField } from "@/ui/forms/SearchField"
import { Card } from "@/ui/layout/Card"
import { Sheet } from "@/ui/layout/Sheet"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useImportTexts } from "./texts"
import { useFieldName } from "./wording"

const ROW = "min-h-12 flex-row items-center gap-2 border-t border-border py-1.5"
const MANY_FIELDS = 12

interface Props {
  record: ImportRecord
  map: Choices["map"]
  /** Without it, the columns are only shown. */
  onChange?: (map: Choices["map"]) => void
}

/** Each column of the file with the field that it stands for. */
export function Columns({ record: { kind, columns, report }, map, onChange }: Props) {
  const t = useImportTexts()
  const [chosen, setChosen] = useState<SampledColumn>()
  const [showsAll, setShowsAll] = useState(false)
  const byHand = new Map(Object.entries(map))
  const shown = columns
    .map((column) => ({ ...column, field: byHand.get(column.header) ?? column.field }))
    .filter(({ field, sample }) => showsAll || field !== null || sample !== "")

  return (
    <Card title={t("columns")}>
      <Text size="small" tone="secondary" className="mb-2">
        {[report?.sheet && t("ofSheet", { sheet: report.sheet }), onChange && t("columnsHint")]
          .filter(Boolean)
          .join(". ")}
      </Text>
      {shown.map((column, index) => (
        <ColumnRow key={index} kind={kind} column={column} onPress={onChange && (() => setChosen(column))} />
      ))}
      {shown.length < columns.length && (
        <TextLink
          label={t("emptyColumns", { value: columns.length - shown.length })}
          onPress={() => setShowsAll(true)}
          className="-mb-3"
        />
      )}
      {chosen && (
        <FieldSheet
          kind={kind}
          column={chosen}
          onChoose={(field) => onChange?.({ ...map, [chosen.header]: field })}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Card>
  )
}

interface ColumnProps {
  kind: ImportKind
  column: SampledColumn
}

function ColumnRow({ kind, column: { header, field, sample }, onPress }: ColumnProps & { onPress?: () => void }) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)
  const meaning = field ? nameOf(field) : t("unused")
  const value = sample || t("empty")
  const content = (
    <>
      <View className="flex-1">
        <Text size="small" weight="semibold" numberOfLines={2}>
          {header}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={1}>
          {value}
        </Text>
      </View>
      <Text size="small" tone={field ? "ink" : "muted"} className="max-w-[50%] text-right">
        {meaning}
      </Text>
    </>
  )
  if (!onPress) return <View className={ROW}>{content}</View>

  return (
    <Tappable label={[header, value, meaning].join(", ")} onPress={onPress} className={ROW}>
      {content}
      <Icon name="chevron-down" size={16} colour="secondary" />
    </Tappable>
  )
}

function FieldSheet({
  kind,
  column,
  onChoose,
  onClose,
}: ColumnProps & { onChoose: (field: string) => void; onClose: () => void }) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)
  const [search, setSearch] = useState("")
  const fields = Object.keys(fieldNames[kind])
  const found = fields.filter((field) => nameOf(field).toLowerCase().includes(search.trim().toLowerCase()))

  function choose(field: string) {
    onChoose(field)
    onClose()
  }

  return (
    <Sheet title={t("column", { header: column.header })} onClose={onClose}>
      <Text size="small" tone="secondary">
        {t("sample", { sample: column.sample || t("empty") })}
      </Text>
      {fields.length > MANY_FIELDS && <SearchField label={t("findField")} value={search} onChangeText={setSearch} />}
      <View role="radiogroup" aria-label={column.header}>
        {["", ...found].map((field) => (
          <ChoiceRow
            key={field}
            role="radio"
            label={field ? nameOf(field) : t("unused")}
            checked={field === (column.field ?? "")}
            onPress={() => choose(field)}
          />
        ))}
      </View>
    </Sheet>
  )
}
