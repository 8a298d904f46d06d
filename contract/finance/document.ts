import { z } from "zod"
import { cents, instant } from "../fields"

export const issuedDocument = z.object({
  kind: z.enum(["invoice", "credit_note"]),
  number: z.string(),
  total: cents,
  issuedAt: instant,
})
export type IssuedDocument = z.infer<typeof issuedDocument>
