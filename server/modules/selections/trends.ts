import { randomUUID } from "node:crypto"
import type { Trend } from "@zwirn/contract/inspiration/routes"
import { filter, type Filter } from "@zwirn/contract/listing/filter"
import type { Context } from "#platform/context"
import { prepared, type Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import type { Audience } from "#platform/http/viewer"
import { showsIn, type Visit } from "./visit"

const MAX_ON_HOME = 8

export interface NewTrend {
  title: string
  titleEn?: string
  image: string
  filter: Filter
  /** Null for a draft. */
  publishedAt: Date | null
}

/** Adds a trend or replaces it, and gives its id. */
export async function saveTrend(db: Queryable, trend: NewTrend, id: string = randomUUID()) {
  await db.run(
    `INSERT INTO trends (id, title, title_en, image, filter, published_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET title = $2, title_en = $3, image = $4, filter = $5, published_at = $6`,
    [id, trend.title, trend.titleEn || null, trend.image, filter.parse(trend.filter), trend.publishedAt],
  )
  return id
}

const columns = (language: string) => `id, in_language(${language}, title, title_en) AS title, image`

const BY_ID = prepared(`SELECT ${columns("$1")}, filter FROM trends WHERE published_at <= $2 AND id = $3`)

export async function readTrend({ db, clock }: Context, trendId: string, { language }: Audience) {
  const row = await db.first<Trend & { filter: Filter }>(BY_ID, [language, clock.now(), trendId])
  if (!row) throw notFound()
  const { filter, ...trend } = row
  return { trend, filter }
}

export const latestTrends = ({ language, now, department }: Visit) => `
  SELECT ${columns(language)} FROM trends WHERE published_at <= ${now} AND ${showsIn(department)}
  ORDER BY published_at DESC, id LIMIT ${MAX_ON_HOME}`
