import { PICTURE_PATH } from "@zwirn/contract/media/pictures"
import { paragraphs, remembering } from "#modules/feeds/cells"
import { insecureLink } from "./causes"
import type { CatalogueField, CatalogueRow } from "./layout"

const LINK = /^(?:https?:)?\/\//i
// A link may hold commas itself, so one ends only where the next picture begins.
const BEFORE_LINK = new RegExp(`[,;|\\s](?=(?:https?:)?//|${PICTURE_PATH})`, "i")
const MAX_NAME_LENGTH = 2000

const listText = paragraphs(100_000)

const pictureList = remembering((cell) =>
  (listText(cell) ?? "")
    .split(BEFORE_LINK)
    .flatMap((part) => (LINK.test(part) ? part.trim().replace(/[,;|]$/, "") : part.split(/[,;|\n]/)))
    .map((name) => name.trim().slice(0, MAX_NAME_LENGTH))
    .filter(Boolean),
)

/** The `https` links and the names of files in a field's columns. */
export const readPictures = (row: CatalogueRow, field: CatalogueField) =>
  row
    .readAll(field, pictureList)
    .flat()
    .map((name) => {
      if (/^http:/i.test(name)) row.warn(field, insecureLink)
      return LINK.test(name) ? name.replace(LINK, "https://").replace(/\s/g, "%20") : name
    })
