import { outfitDraft, staffOutfitRoutes, type StaffPiece } from "@zwirn/contract/inspiration/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { typedInstantOrNone, writeInstant } from "@zwirn/contract/typedInstant"
import { z } from "zod"
import { change } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { OUTFIT_RATIO } from "@/features/outfits/OutfitCarousel"
import { useOutfitTexts } from "@/features/outfits/texts"
import { Poster } from "@/ui/media/Poster"
import { Appearance, writePoster } from "../editing/Appearance"
import { ChangeTrail } from "../editing/ChangeTrail"
import { Publication, usePublication } from "../editing/Publication"
import { PublishedRow } from "../editing/PublishedRow"
import { ShopLink } from "../editing/ShopLink"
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
  const { badge, isLive } = usePublication(record?.publishedAt)
  const editor = useEditor({ record, schema, toEntries, save: (input) => change(staffOutfitRoutes.save, input) })
  const [title, titleEn, image] = [useEntry(editor, "title"), useEntry(editor, "titleEn"), useEntry(editor, "image")]
  const pieces = useEntry(editor, "pieces")
  const detail = outfits("pieces", { count: pieces.value.length })

  return (
    <EditorPage
      editor={editor}
      title={record?.title ?? t("add")}
      badge={badge}
      actions={record && isLive && <ShopLink to={{ name: "Outfit", params: { outfitId: record.id } }} />}
    >
      <Appearance {...{ title, titleEn, image }} pictureHint={t("pictureHint")}>
        {(shown) => <Poster {...shown} height={shown.width / OUTFIT_RATIO} detail={detail} />}
      </Appearance>
      <Pieces department={useEntry(editor, "department")} pieces={pieces} />
      <Publication {...useEntry(editor, "publishedAt")} />
      <ChangeTrail kind="outfit" record={record} />
    </EditorPage>
  )
}

export const outfitsSection = defineSection({
  name: "outfits",
  icon: "layers",
  routes: staffOutfitRoutes,
  texts: sectionTexts,
  Row: PublishedRow,
  Page: Editor,
  New: Editor,
})
