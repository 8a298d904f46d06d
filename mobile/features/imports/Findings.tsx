import type { ImportRecord, KeptReport } from "@zwirn/contract/imports/import"
import type { Difference, Remark } from "@zwirn/contract/imports/report"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { berlinToday } from "@zwirn/contract/typedDate"
import { useConsole } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { Panel } from "@/features/consoleKit/record/Panel"
import { ReportLines } from "@/features/consoleKit/record/reports"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { Text } from "@/ui/primitives/Text"
import { useImportTexts } from "./texts"
import { OPAQUE_FIELDS, useFieldName, useValueName } from "./wording"

/** The refused rows, the changed values, and the first warning of each kind. */
export function Findings({ id, kind, columns, report }: ImportRecord & { report: KeptReport }) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)
  const valueOf = useValueName()
  const { refusedRows } = importRoutes[useConsole().role]
  const { refused, refusedCount, warnings, warningCounts, differences, changes } = report
  const listedRows = new Set(differences.map(({ row }) => row)).size
  const firstWarnings = Object.entries(warningCounts).flatMap(([code, count]) => {
    const first = warnings.find((warning) => warning.code === code)
    return first ? { ...first, further: count - 1 } : []
  })

  // A remark on a column that the file lacks names the field instead.
  const columnName = (column: string) => (columns.some(({ header }) => header === column) ? column : nameOf(column))
  const excerpt = (isExcerpt: boolean) => (isExcerpt ? t("excerpt") : undefined)
  const download = async () =>
    parts().fileSharer.share(t("refusedFile", { day: berlinToday() }), await api(refusedRows, { importId: id }))

  const wordRemark = ({ row, column, cause, further }: Remark & { further?: number }) => ({
    about: t("place", {
      row: further ? `${row} ${t("likewise", { value: further })}` : row,
      within: columnName(column),
    }),
    text: cause,
  })

  const wordDifference = ({ row, item, field, before, after }: Difference) => ({
    about: t("place", { row, within: item }),
    text: OPAQUE_FIELDS.includes(field) ? (
      nameOf(field)
    ) : (
      <>
        {`${nameOf(field)}: ${valueOf(field, before) || t("blank")} → `}
        <Text size="small" weight="semibold">
          {valueOf(field, after) || t("blank")}
        </Text>
      </>
    ),
  })

  return (
    <>
      {refused.length > 0 && (
        <Panel title={t("refusedRows")}>
          <ReportLines items={refused} wordsFor={wordRemark} afterword={excerpt(refusedCount > refused.length)} />
          <ActionButton variant="outline" icon="download" label={t("download")} action={download} />
        </Panel>
      )}
      {differences.length > 0 && (
        <Panel title={t("differences")}>
          <ReportLines
            items={differences}
            wordsFor={wordDifference}
            afterword={excerpt(Object.values(changes).some(({ changed }) => changed > listedRows))}
          />
        </Panel>
      )}
      {firstWarnings.length > 0 && (
        <Panel title={t("warnings")}>
          <ReportLines items={firstWarnings} wordsFor={wordRemark} />
        </Panel>
      )}
    </>
  )
}
