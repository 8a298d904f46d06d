import type { Difference, ImportReport, Progress, Remark } from "@zwirn/contract/imports/report"
import { atIntervals } from "#modules/feeds/progress"

const SHOWN_REFUSALS = 200
const SHOWN_WARNINGS = 3
const SHOWN_DIFFERENCES = 40
const PROGRESS_INTERVAL = 2000

const number = (value: number) => value.toLocaleString("en-GB")
const section = (title: string, lines: string[]) =>
  lines.length > 0 ? [title, ...lines.map((line) => `  ${line}`), ""] : []
const andMore = (count: number) => (count > 0 ? [`… and ${number(count)} more (see --json)`] : [])

const remarkLine = ({ row, column, cause }: Remark) => `Row ${row}, ${column}: ${cause}`

const differenceLine = ({ row, item, field, before, after }: Difference) =>
  `Row ${row}, ${item}, ${field}: ${before ?? "none"} → ${after ?? "none"}`.replaceAll("\n", " ")

function columnLines({ columns }: ImportReport) {
  const unused = columns.filter(({ field }) => !field).map(({ header }) => header)
  return [
    ...columns.filter(({ field }) => field).map(({ header, field }) => `${header} → ${field}`),
    ...(unused.length > 0 ? [`Not used: ${unused.join(", ")}`] : []),
  ]
}

const warningLines = ({ warnings, warningCounts }: ImportReport) =>
  Object.entries(warningCounts).flatMap(([kind, count]) => [
    ...warnings
      .filter(({ code }) => code === kind)
      .slice(0, SHOWN_WARNINGS)
      .map(remarkLine),
    ...andMore(count - SHOWN_WARNINGS),
  ])

const changeLines = ({ changes, differences }: ImportReport) => [
  ...Object.entries(changes).map(
    ([kind, { added, changed, removed }]) =>
      `${kind}: ${number(added)} new, ${number(changed)} changed${removed > 0 ? `, ${number(removed)} removed` : ""}`,
  ),
  ...differences.slice(0, SHOWN_DIFFERENCES).map(differenceLine),
  ...(differences.length > SHOWN_DIFFERENCES ? ["…"] : []),
]

export function describeReport(report: ImportReport) {
  const { accepted, refused, refusedCount, dryRun, sheet } = report
  return [
    ...section(sheet === null ? "Columns" : `Columns of the sheet "${sheet}"`, columnLines(report)),
    ...section("Warnings", warningLines(report)),
    ...section("Refused", [
      ...refused.slice(0, SHOWN_REFUSALS).map(remarkLine),
      ...andMore(refusedCount - SHOWN_REFUSALS),
    ]),
    ...section(dryRun ? "Would change" : "Changes", changeLines(report)),
    `${number(accepted)} accepted, ${number(refusedCount)} refused.${dryRun ? " This was a dry run: nothing has changed." : ""}`,
  ].join("\n")
}

const STEPS: Record<Progress["step"], string> = {
  waiting: "Waiting for another import",
  reading: "Reading rows",
  comparing: "Comparing with the shop",
  pictures: "Reading pictures",
  saving: "Saving",
}

/** Prints a line to standard error for each step, and further ones while a step lasts. */
export const progressPrinter = () =>
  atIntervals(PROGRESS_INTERVAL, ({ step, done }) => console.error(`${STEPS[step]}…${done ? ` ${number(done)}` : ""}`))
