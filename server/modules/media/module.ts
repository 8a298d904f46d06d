import { servedWidth } from "@zwirn/contract/media/pictures"
import { mediaRoutes } from "@zwirn/contract/media/routes"
import { recordAudit } from "#modules/audit/auditTrail"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { checkPicture, savePicture } from "./pictures"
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
      handle(mediaRoutes.upload, async ({ db, clock }, { input, viewer }) => {
        const picture = await checkPicture(Buffer.from(input.content, "base64"))
        const subject = { kind: "picture", id: picture.hash }
        await db.transaction(async (tx) => {
          await savePicture(tx, picture)
          await recordAudit(tx, { actorId: viewer.id, subject, action: "created", at: clock.now() })
        })
        return { picture: picture.path }
      }),
    ],
  }
}
