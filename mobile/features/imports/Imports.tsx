import { isRunning, type ImportSummary } from "@zwirn/contract/imports/import"
import { useState } from "react"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { useConsole } from "@/features/console/kit/place"
import { RecordList } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { live } from "@/features/console/kit/staffData"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { Button } from "@/ui/primitives/Button"
import { useImport, useImportingRole, useImportRoutes } from "./api"
import { ImportPage } from "./ImportPage"
import { NewImport } from "./NewImport"
import { useImportTexts } from "./texts"
import { useImportHeadings } from "./wording"

const ORIGINS = ["console", "systems"] as const

export function Imports() {
  const t = useImportTexts()
  return (
    <ListAndRecord
      list={<ImportList />}
      placeholder={{ icon: "upload-cloud", title: t("choose"), hint: t("noneHint") }}
    >
      {(id) => (id === "new" ? <NewImport /> : <ImportPage id={id} />)}
    </ListAndRecord>
  )
}

function ImportList() {
  const t = useImportTexts()
  const { open } = useConsole()
  const hasFeeds = useImportingRole() === "merchandiser"
  const [origin, setOrigin] = useState<(typeof ORIGINS)[number]>("console")
  const fromSystems = origin === "systems"

  return (
    <RecordList
      title={t("title")}
      query={useRoutePages(useImportRoutes().list, { fromSystems }, live)}
      action={<Button size="small" icon="plus" label={t("new")} onPress={() => open("new")} />}
      filters={
        hasFeeds && (
          <ChoiceChips
            label={t("origin")}
            options={ORIGINS}
            labelOf={(one) => t(one)}
            value={origin}
            onChange={setOrigin}
          />
        )
      }
      empty={{ icon: "upload-cloud", title: t("none"), hint: t(fromSystems ? "noFeedsHint" : "noneHint") }}
    >
      {(one) => <ImportRow summary={one} />}
    </RecordList>
  )
}

function ImportRow({ summary }: { summary: ImportSummary }) {
  const t = useImportTexts()
  const { dayAndTime } = useFormats()
  const { title, badge } = useImportHeadings(summary)
  const { id, kind, actor, accepted, refusedCount, updatedAt } = summary
  const outcome = refusedCount
    ? t("refusedCount", { value: refusedCount })
    : t("acceptedCount", { value: accepted ?? 0 })

  return (
    <>
      {isRunning(summary) && <Following key={id} {...summary} />}
      <RecordRow
        id={id}
        title={title}
        aside={dayAndTime(updatedAt)}
        detail={[t(kind), actor].filter(Boolean).join(" · ")}
        note={accepted === null ? undefined : outcome}
        badge={badge}
      />
    </>
  )
}

/** Has the list read again when an import ends whose page isn't open. */
function Following({ id, status }: ImportSummary) {
  useImport(id, status)
  return null
}
