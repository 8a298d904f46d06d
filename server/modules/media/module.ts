import { servedWidth } from "@zwirn/contract/media/pictures"
import { mediaRoutes } from "@zwirn/contract/media/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { createRenditions, RENDITION_TYPE } from "./renditions"

export function mediaModule(): ServerModule {
  const rendition = createRenditions()
  return {
    endpoints: [
      handle(mediaRoutes.picture, async ({ db }, { input }) => ({
        mediaType: RENDITION_TYPE,
        bytes: await rendition(db, input.hash, servedWidth(input.width)),
        cacheForGood: true,
      })),
    ],
  }
}
