import { z } from "zod"

/** The body of every answer from 400 up. Some refusals add what the caller needs to go on, such as the new cart. */
export const refusalBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** For a form: the field's path, such as `address.postcode`, and what is wrong with it. */
  fields: z.record(z.string(), z.string()).optional(),
})
export type RefusalBody = z.infer<typeof refusalBody>
