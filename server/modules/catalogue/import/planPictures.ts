import { readFile, realpath, stat } from "node:fs/promises"
import { dirname, isAbsolute, join, sep } from "node:path"
import { MAX_PICTURES } from "@zwirn/contract/catalogue/staffProduct"
import { MAX_PICTURE_BYTES } from "@zwirn/contract/media/pictures"
import { pMapIterable } from "p-map"
import { quoted, type Cause } from "#modules/feeds/causes"
import { keep } from "#modules/feeds/staging"
import {
  checkPicture,
  isStoredPicture,
  pictureTooLarge,
  savePicture,
  type CheckedPicture,
} from "#modules/media/pictures"
import { Refusal } from "#platform/http/refusal"
import { missingPicture, pictureNotUploaded } from "./causes"
import type { CatalogueFeed } from "./layout"

const PAGE = 500

// A colour shows its own pictures, then those of the product that belong to no colour.
const ADD_GALLERIES = `
  UPDATE planned_colourways pc
  SET pictures = coalesce(
    nullif(pc.pictures || ARRAY(SELECT name FROM unnest(gallery.names) name
                                WHERE name <> ALL (coalesce(own.names, '{}'))), '{}'),
    gallery.names)
  FROM (SELECT product_id, array_agg(picture.name ORDER BY row, place) AS names
        FROM staged JOIN homes USING (group_key), unnest(gallery) WITH ORDINALITY AS picture (name, place)
        WHERE gallery IS NOT NULL GROUP BY product_id) AS gallery
  LEFT JOIN (SELECT product_id, array_agg(name) AS names FROM planned_colourways, unnest(pictures) name
             GROUP BY product_id) AS own USING (product_id)
  WHERE gallery.product_id = pc.product_id`

const FILES = `
  SELECT row_number() OVER (ORDER BY min(row)) AS number, name, min(row) AS row, min(place) AS place, NULL::text AS path
  FROM planned_colourways, unnest(pictures) WITH ORDINALITY AS picture (name, place)
  WHERE NOT starts_with(name, 'https://') AND NOT ${isStoredPicture("name")}
  GROUP BY name`

const REPLACE_FILES = `
  UPDATE planned_colourways pc SET pictures = found.paths[:${MAX_PICTURES}]
  FROM (SELECT row, array_agg(path ORDER BY place) FILTER (WHERE path IS NOT NULL) AS paths
        FROM (SELECT pc.row, CASE WHEN file.name IS NULL THEN picture.name ELSE file.path END AS path,
                     min(picture.place) AS place
              FROM planned_colourways pc
              CROSS JOIN unnest(pictures) WITH ORDINALITY AS picture (name, place)
              LEFT JOIN picture_files file USING (name)
              GROUP BY 1, 2) AS distinct_paths
        GROUP BY row) AS found
  WHERE found.row = pc.row AND pc.pictures IS DISTINCT FROM found.paths[:${MAX_PICTURES}]`

/** Nothing outside `folder` is read, wherever a name or a symbolic link leads. */
async function readBeside(folder: string, name: string) {
  if (isAbsolute(name)) return undefined
  const path = await realpath(join(folder, name.replaceAll("\\", "/")))
  if (!path.startsWith(join(folder, sep))) return undefined
  const file = await stat(path)
  if (file.size > MAX_PICTURE_BYTES) throw pictureTooLarge()
  return file.isFile() ? readFile(path) : undefined
}

async function loadPicture(folder: string, name: string): Promise<CheckedPicture | Cause> {
  try {
    const bytes = await readBeside(folder, name)
    return bytes ? await checkPicture(bytes) : missingPicture(name)
  } catch (error) {
    if (!(error instanceof Refusal)) return missingPicture(name)
    return { code: error.code, de: `${quoted(name)}: ${error.text.de}`, en: `${quoted(name)}: ${error.text.en}` }
  }
}

async function loadFiles({ tx, path, table, remarks, dryRun, isUpload, onProgress }: CatalogueFeed, count: number) {
  const folder = await realpath(dirname(path))
  const load = async (name: string) => (isUpload ? pictureNotUploaded(name) : loadPicture(folder, name))
  const fields = (["image_link", "image_src", "additional_image_link"] as const).filter((one) => table.placement[one])
  await tx.run("CREATE INDEX ON picture_files (number)")

  for (let done = 0; done < count; done += PAGE) {
    onProgress({ step: "pictures", done })
    const page = "number > $1::integer AND number <= $1 + $2::integer"
    const files = await tx.all<{ name: string; row: number; place: number }>(
      `SELECT name, row, place FROM picture_files WHERE ${page} ORDER BY number`,
      [done, PAGE],
    )
    const loading = pMapIterable(files, async (file) => ({ ...file, loaded: await load(file.name) }), {
      concurrency: 8,
    })

    const paths: (string | null)[] = []
    for await (const { row, place, loaded } of loading) {
      paths.push("path" in loaded ? loaded.path : null)
      if (!("path" in loaded)) remarks.warn(row, fields.at(place === 1 ? 0 : -1) ?? "image_link", loaded)
      else if (!dryRun) await savePicture(tx, loaded)
    }
    await tx.run(`UPDATE picture_files SET path = ($3::text[])[number - $1] WHERE ${page}`, [done, PAGE, paths])
  }
}

/** Settles the pictures of `planned_colourways`. Links stay links, and files beside the feed are stored. */
export async function planPictures(feed: CatalogueFeed) {
  await feed.tx.run(ADD_GALLERIES)
  await loadFiles(feed, await keep(feed.tx, "picture_files", FILES))
  await feed.tx.run(REPLACE_FILES)
}
