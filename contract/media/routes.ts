import { z } from "zod"
import { queryInteger } from "../fields"
import { defineRoute, file } from "../route"
import { MAX_PICTURE_BYTES, picture, PICTURE_PATH } from "./pictures"

export const mediaRoutes = {
  picture: defineRoute({
    method: "GET",
    path: `${PICTURE_PATH}:hash`,
    access: "public",
    input: z.object({ hash: z.string().regex(/^[0-9a-f]{32}$/), width: queryInteger(10_000).optional() }),
    output: file,
  }),
  upload: defineRoute({
    method: "POST",
    path: "/staff/pictures",
    access: "merchandiser",
    maxBodyBytes: Math.ceil(MAX_PICTURE_BYTES * 1.34),
    timeoutMilliseconds: 120_000,
    input: z.object({ content: z.base64() }),
    output: z.object({ picture }),
    status: 201,
  }),
}
