import { z } from "zod"
import { parseRecentDate, typedDate } from "../typedDate"
import { typedAmount } from "../typedNumbers"
import { receiptAmount, receiptNumber } from "./claim"

/** A receipt as people type it into the form. It gives what the route takes. */
export const typedReceipt = z.object({
  storeId: z.string().min(1),
  purchaseDate: typedDate(parseRecentDate),
  receiptNumber,
  amount: typedAmount.pipe(receiptAmount),
})
