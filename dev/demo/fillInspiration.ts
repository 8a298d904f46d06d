import { readFile } from "node:fs/promises"
import type { Text } from "@zwirn/contract/language"
import { filter } from "@zwirn/contract/listing/filter"
import { saveOutfit } from "@zwirn/server/modules/inspiration/outfits"
import { storePicture } from "@zwirn/server/modules/media/pictures"
import { saveCampaign } from "@zwirn/server/modules/selections/campaigns"
import { saveTrend } from "@zwirn/server/modules/selections/trends"
import { inBerlin } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import type { DemoFiles } from "./demoFiles"

const COLOURWAYS = `
  SELECT array_agg(c.id ORDER BY piece.position) AS ids
  FROM unnest($1::text[], $2::text[]) WITH ORDINALITY AS piece (group_key, colour, position)
  JOIN products p USING (group_key)
  JOIN colourways c ON c.product_id = p.id AND c.colour = piece.colour`

export async function fillInspiration({ db, clock }: Context, { campaigns, trends, outfits }: DemoFiles) {
  const midnightIn = (days: number) => inBerlin(clock.now()).startOf("day").plus({ days }).toJSDate()
  const poster = async ({ title, picture }: { title: Text; picture: string }) => ({
    title: title.de,
    titleEn: title.en,
    image: await storePicture(db, await readFile(picture)),
  })

  for (const campaign of campaigns) {
    await saveCampaign(db, {
      ...(await poster(campaign)),
      filter: filter.parse(campaign.filter),
      membersOnly: campaign.membersOnly,
      startsAt: midnightIn(campaign.startsInDays),
      endsAt: midnightIn(campaign.endsInDays),
    })
  }
  for (const trend of trends) {
    await saveTrend(db, { ...(await poster(trend)), filter: filter.parse(trend.filter), publishedAt: midnightIn(0) })
  }
  for (const { pieces, department, daysAgo, ...outfit } of outfits) {
    const { ids } = await db.one<{ ids: number[] }>(COLOURWAYS, [
      pieces.map(({ groupId }) => groupId),
      pieces.map(({ colour }) => colour),
    ])
    await saveOutfit(db, {
      ...(await poster(outfit)),
      department,
      colourwayIds: ids,
      publishedAt: midnightIn(-daysAgo),
    })
  }
}
