import { z } from "zod"
import { saying } from "../fieldMessages"
import { parseMoney } from "../money"
import { parseRecentDate, typedDate } from "../typedDate"
import { receiptAmount, receiptNumber } from "./claim"

const typedAmount = z
  .string()
  .refine(
    (text) => !parseMoney(text).fault,
    saying({ de: "Bitte geben Sie einen Eurobetrag wie 49,90 ein.", en: "Please enter euros, such as 49.90." }),
  )
  .transform((text) => parseMoney(text).cents)

/** A receipt as people type it into the form. It gives what the route takes. */
export const typedReceipt = z.object({
  storeId: z.string().min(1),
  purchaseDate: typedDate(parseRecentDate),
  receiptNumber,
  amount: typedAmount.pipe(receiptAmount),
})
