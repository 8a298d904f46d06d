import { isRunning, type ImportingRole, type ImportSummary } from "@zwirn/contract/imports/import"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { useFormats } from "@/lib/i18n/formats"
import { ImportPage } from "./ImportPage"
import { NewImport } from "./NewImport"
import { sectionTexts, useImportTexts, viewTexts } from "./texts"
import { useImportHeadings } from "./wording"

function Row({ item }: { item: ImportSummary }) {
  const t = useImportTexts()
  const { dayAndTime } = useFormats()
  const { id, kind, actor, accepted, refusedCount, updatedAt } = item
  const outcome = refusedCount
    ? t("refusedCount", { value: refusedCount })
    : accepted !== null && t("acceptedCount", { value: accepted })

  return (
    <RecordRow
      {...useImportHeadings(item)}
      id={id}
      detail={[t(kind), outcome].filter(Boolean).join(" · ")}
      note={[dayAndTime(updatedAt), actor].filter(Boolean).join(" · ")}
    />
  )
}

const ORIGINS = [
  { ...viewTexts.console, input: { fromSystems: false } },
  { ...viewTexts.systems, input: { fromSystems: true } },
]

export const importsSectionOf = (role: ImportingRole) =>
  defineSection({
    name: "imports",
    icon: "upload-cloud",
    texts: sectionTexts,
    routes: importRoutes[role],
    idField: "importId",
    views: role === "merchandiser" ? ORIGINS : undefined,
    isRunning,
    Row,
    // Each dry run starts from the choices that it was made with.
    Page: ({ record }) => <ImportPage key={record.version} record={record} />,
    New: NewImport,
  })
