import { outfitDraft, staffOutfitRoutes, type StaffPiece } from "@zwirn/contract/inspiration/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { typedInstantOrNone, writeInstant } from "@zwirn/contract/typedInstant"
import { z } from "zod"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { OUTFIT_RATIO } from "@/features/outfits/OutfitCarousel"
import { useOutfitTexts } from "@/features/outfits/texts"
import { api } from "@/lib/api/client"
import { Poster } from "@/ui/media/Poster"
import { Appearance, writePoster } from "../editing/Appearance"
import { ChangeTrail } from "../editing/ChangeTrail"
import { defineSection } from "../editing/defineSection"
import { Preview } from "../editing/Preview"
import { Publication, usePublicationBadge } from "../editing/Publication"
import { PublishedRow } from "../editing/PublishedRow"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
import { Pieces } from "./Pieces"
import { sectionTexts, useOutfitEditorTexts } from "./texts"

type SavedOutfit = RouteOutput<typeof staffOutfitRoutes.read>

const schema = outfitDraft.extend({
  publishedAt: typedInstantOrNone,
  pieces: z
    .custom<StaffPiece[]>()
    .transform((pieces) => pieces.map(({ colourwayId }) => ({ colourwayId })))
    .pipe(outfitDraft.shape.pieces),
})

const toEntries = (outfit: SavedOutfit | undefined) => ({
  ...writePoster(outfit),
  department: outfit?.department ?? "women",
  pieces: outfit?.pieces ?? [],
  publishedAt: writeInstant(outfit?.publishedAt),
})

function Editor({ record }: { record?: SavedOutfit }) {
  const t = useOutfitEditorTexts()
  const outfits = useOutfitTexts()
  const badge = usePublicationBadge(record?.publishedAt)
  const editor = useRecordEditor({ record, schema, toEntries, save: (input) => api(staffOutfitRoutes.save, input) })
  const [title, titleEn, image] = [useEntry(editor, "title"), useEntry(editor, "titleEn"), useEntry(editor, "image")]
  const pieces = useEntry(editor, "pieces")
  const detail = outfits("pieces", { count: pieces.value.length })

  const side = (
    <>
      <Preview title={title.value} titleEn={titleEn.value}>
        {(shown) => <Poster {...shown} height={shown.width / OUTFIT_RATIO} image={image.value} detail={detail} />}
      </Preview>
      <ChangeTrail kind="outfit" record={record} />
    </>
  )
  return (
    <RecordPage title={record?.title ?? t("add")} badge={badge} side={side} footer={<SaveBar editor={editor} />}>
      <Appearance {...{ title, titleEn, image }} pictureHint={t("pictureHint")} />
      <Pieces department={useEntry(editor, "department")} pieces={pieces} />
      <Publication {...useEntry(editor, "publishedAt")} />
    </RecordPage>
  )
}

export const outfitsSection = defineSection({
  name: "outfits",
  title: { de: "Outfits", en: "Outfits" },
  icon: "layers",
  routes: staffOutfitRoutes,
  texts: sectionTexts,
  Row: PublishedRow,
  Editor,
})
