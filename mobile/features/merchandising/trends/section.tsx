import { staffTrendRoutes, trendDraft } from "@zwirn/contract/inspiration/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { typedInstantOrNone, writeInstant } from "@zwirn/contract/typedInstant"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { api } from "@/lib/api/client"
import { Poster } from "@/ui/media/Poster"
import { Appearance, writePoster } from "../editing/Appearance"
import { ChangeTrail } from "../editing/ChangeTrail"
import { defineSection } from "../editing/defineSection"
import { chosenFilter, ItemFilter } from "../editing/ItemFilter"
import { Preview } from "../editing/Preview"
import { Publication, usePublicationBadge } from "../editing/Publication"
import { PublishedRow } from "../editing/PublishedRow"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
import { sectionTexts, useTrendTexts } from "./texts"

type SavedTrend = RouteOutput<typeof staffTrendRoutes.read>

const schema = trendDraft.extend({ filter: chosenFilter, publishedAt: typedInstantOrNone })

const toEntries = (trend: SavedTrend | undefined) => ({
  ...writePoster(trend),
  filter: trend?.filter ?? {},
  publishedAt: writeInstant(trend?.publishedAt),
})

function Editor({ record }: { record?: SavedTrend }) {
  const t = useTrendTexts()
  const editor = useRecordEditor({ record, schema, toEntries, save: (input) => api(staffTrendRoutes.save, input) })
  const [title, titleEn, image] = [useEntry(editor, "title"), useEntry(editor, "titleEn"), useEntry(editor, "image")]

  const side = (
    <>
      <Preview title={title.value} titleEn={titleEn.value}>
        {(shown) => <Poster {...shown} image={image.value} />}
      </Preview>
      <ChangeTrail kind="trend" record={record} />
    </>
  )
  return (
    <RecordPage
      title={record?.title ?? t("add")}
      badge={usePublicationBadge(record?.publishedAt)}
      side={side}
      footer={<SaveBar editor={editor} />}
    >
      <Appearance {...{ title, titleEn, image }} pictureHint={t("pictureHint")} />
      <ItemFilter {...useEntry(editor, "filter")} />
      <Publication {...useEntry(editor, "publishedAt")} />
    </RecordPage>
  )
}

export const trendsSection = defineSection({
  name: "trends",
  title: { de: "Trends", en: "Trends" },
  icon: "trending-up",
  routes: staffTrendRoutes,
  texts: sectionTexts,
  Row: PublishedRow,
  Editor,
})
