import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import type { KeptReport } from "@zwirn/contract/imports/import"
import type { Difference, Remark } from "@zwirn/contract/imports/report"
import { useState, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { api } from "@/lib/api/client"
import { Card } from "@/ui/layout/Card"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useImportRoutes } from "./api"
import { DownloadButton } from "./DownloadButton"
import { useImportTexts } from "./texts"
import { OPAQUE_FIELDS, useFieldName, useValueName } from "./wording"

const FIRST_SHOWN = 5
const FURTHER_SHOWN = 25

/** The refused rows, the changed values, and the first warning of each kind. */
export function Findings({ id, kind, report }: { id: string; kind: ImportKind; report: KeptReport }) {
  const t = useImportTexts()
  const { refusedRows } = useImportRoutes()
  const { refused, refusedCount, warnings, warningCounts, differences, changes } = report
  const listedRows = new Set(differences.map(({ row }) => row)).size

  return (
    <>
      <Entries
        title={t("refusedRows")}
        isExcerpt={refusedCount > refused.length}
        entries={refused.map((remark, index) => (
          <RemarkEntry key={index} remark={remark} />
        ))}
      >
        <DownloadButton
          label={t("download")}
          fileName="refusedFile"
          fetchFile={() => api(refusedRows, { importId: id })}
        />
      </Entries>
      <Entries
        title={t("differences")}
        isExcerpt={Object.values(changes).some(({ changed }) => changed > listedRows)}
        entries={differences.map((one, index) => (
          <DifferenceEntry key={index} kind={kind} difference={one} />
        ))}
      />
      <Entries
        title={t("warnings")}
        entries={Object.entries(warningCounts).flatMap(([code, count]) => {
          const first = warnings.find((warning) => warning.code === code)
          return first ? [<RemarkEntry key={code} remark={first} further={count - 1} />] : []
        })}
      />
    </>
  )
}

interface EntriesProps {
  title: string
  entries: ReactElement[]
  isExcerpt?: boolean
  children?: ReactNode
}

function Entries({ title, entries, isExcerpt, children }: EntriesProps) {
  const t = useImportTexts()
  const [shown, setShown] = useState(FIRST_SHOWN)
  if (entries.length === 0) return null

  const hasMore = shown < entries.length
  return (
    <Card title={title} className="gap-3">
      {entries.slice(0, shown)}
      {hasMore && <TextLink label={t("showMore")} onPress={() => setShown(shown + FURTHER_SHOWN)} className="-my-3" />}
      {!hasMore && isExcerpt && (
        <Text size="caption" tone="muted">
          {t("excerpt")}
        </Text>
      )}
      {children}
    </Card>
  )
}

function Entry({ place, children }: { place: string; children: ReactNode }) {
  return (
    <View accessible className="gap-0.5">
      <Text size="caption" tone="muted">
        {place}
      </Text>
      <Text selectable size="small">
        {children}
      </Text>
    </View>
  )
}

function RemarkEntry({ remark: { row, column, cause }, further = 0 }: { remark: Remark; further?: number }) {
  const t = useImportTexts()
  const rows = further > 0 ? `${row} ${t("likewise", { value: further })}` : row
  return <Entry place={t("place", { row: rows, within: column })}>{cause}</Entry>
}

function DifferenceEntry({ kind, difference }: { kind: ImportKind; difference: Difference }) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)
  const valueOf = useValueName()
  const { row, item, field, before, after } = difference
  return (
    <Entry place={t("place", { row, within: item })}>
      {nameOf(field)}
      {!OPAQUE_FIELDS.includes(field) && (
        <>
          {`: ${valueOf(field, before) || t("empty")} → `}
          <Text size="small" weight="semibold">
            {valueOf(field, after) || t("empty")}
          </Text>
        </>
      )}
    </Entry>
  )
}
