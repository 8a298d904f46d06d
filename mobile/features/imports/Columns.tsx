import { fieldNames, type ImportKind } from "@zwirn/contract/imports/fieldNames"
import type { Choices, ImportRecord } from "@zwirn/contract/imports/import"
import type { SampledColumn } from "@zwirn/contract/imports/report"
import { useState } from "react"
import { View } from "react-native"
import { ChoiceSheet } from "@/features/consoleKit/forms/ChoiceSheet"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useRoom } from "@/features/consoleKit/useRoom"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Icon } from "@/ui/primitives/Icon"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useImportTexts } from "./texts"
import { useFieldName } from "./wording"

const HEADER_WIDTH = 112
const ROW = "min-h-12 flex-row items-center gap-2 border-t border-border py-1.5"

interface Props {
  record: ImportRecord
  map: Choices["map"]
  /** Without it, the columns are only shown. */
  onChange?: (map: Choices["map"]) => void
}

/** Each column of the file with the field that it stands for. */
export function Columns({ record: { kind, columns, report }, map, onChange }: Props) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)
  const [chosen, setChosen] = useState<SampledColumn>()
  const [showsAll, setShowsAll] = useState(false)
  const byHand = new Map(Object.entries(map))
  const shown = columns
    .map((column) => ({ ...column, field: byHand.get(column.header) ?? column.field }))
    .filter(({ field, sample }) => showsAll || field !== null || sample !== "")

  const options = ["", ...Object.keys(fieldNames[kind])].map((value) => ({
    value,
    name: value ? nameOf(value) : t("unused"),
  }))
  const hints = [report?.sheet && t("ofSheet", { sheet: report.sheet }), onChange && t("columnsHint")]

  return (
    <Panel title={t("columns")}>
      <Remark hint={hints.filter(Boolean).join(". ")} />
      <View>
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
      </View>
      {chosen && (
        <ChoiceSheet
          title={t("column", { header: chosen.header })}
          intro={t("sample", { sample: chosen.sample || t("blank") })}
          options={options}
          value={chosen.field ?? ""}
          onChange={(field) => onChange?.({ ...map, [chosen.header]: field })}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Panel>
  )
}

interface ColumnProps {
  kind: ImportKind
  column: SampledColumn
  onPress?: () => void
}

function ColumnRow({ kind, column: { header, field, sample }, onPress }: ColumnProps) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)
  const { scale } = useRoom()
  const meaning = field ? nameOf(field) : t("unused")
  const value = sample || t("blank")
  const content = (
    <SpreadRow className="flex-1">
      <View className="shrink grow" style={{ flexBasis: HEADER_WIDTH * scale }}>
        <Text size="small" weight="semibold" numberOfLines={2}>
          {header}
        </Text>
        <Text size="caption" tone="muted" numberOfLines={1}>
          {value}
        </Text>
      </View>
      <Text size="small" tone={field ? "ink" : "muted"} className="shrink">
        {field ? `→ ${meaning}` : meaning}
      </Text>
    </SpreadRow>
  )
  if (!onPress) return <View className={ROW}>{content}</View>

  return (
    <Tappable label={[header, value, meaning].join(", ")} onPress={onPress} className={ROW}>
      {content}
      <Icon name="chevron-down" size={16} colour="secondary" />
    </Tappable>
  )
}
