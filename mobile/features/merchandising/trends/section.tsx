import { staffTrendRoutes, trendDraft } from "@zwirn/contract/inspiration/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { typedInstantOrNone, writeInstant } from "@zwirn/contract/typedInstant"
import { change } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { Poster } from "@/ui/media/Poster"
import { Appearance, PHONE_WIDTH, writePoster } from "../editing/Appearance"
import { ChangeTrail } from "../editing/ChangeTrail"
import { chosenFilter, ItemFilter } from "../editing/ItemFilter"
import { Publication, usePublication } from "../editing/Publication"
import { PublishedRow } from "../editing/PublishedRow"
import { ShopLink } from "../editing/ShopLink"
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
  const { badge, isLive } = usePublication(record?.publishedAt)
  const editor = useEditor({ record, schema, toEntries, save: (input) => change(staffTrendRoutes.save, input) })
  const [title, titleEn, image] = [useEntry(editor, "title"), useEntry(editor, "titleEn"), useEntry(editor, "image")]

  return (
    <EditorPage
      editor={editor}
      title={record?.title ?? t("add")}
      badge={badge}
      actions={record && isLive && <ShopLink to={{ name: "Listing", params: { trend: record.id } }} />}
    >
      <Appearance {...{ title, titleEn, image }} pictureHint={t("pictureHint")}>
        {(shown) => <Poster {...shown} width={Math.min(shown.width, PHONE_WIDTH / 2)} />}
      </Appearance>
      <ItemFilter {...useEntry(editor, "filter")} />
      <Publication {...useEntry(editor, "publishedAt")} />
      <ChangeTrail kind="trend" record={record} />
    </EditorPage>
  )
}

export const trendsSection = defineSection({
  name: "trends",
  icon: "trending-up",
  routes: staffTrendRoutes,
  texts: sectionTexts,
  Row: PublishedRow,
  Page: Editor,
  New: Editor,
})
