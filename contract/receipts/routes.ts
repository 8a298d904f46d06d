import { z } from "zod"
import { feedOf, feedRequest } from "../cards/tillFeed"
import { saying } from "../fieldMessages"
import { cents, count, id, instant, lineOrEmpty, lines } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { defineRoute, file } from "../route"
import { calendarDay } from "../typedDate"
import {
  claim,
  claimRecord,
  claimStatus,
  MAX_PHOTO_MEGABYTES,
  purchase,
  receiptAmount,
  receiptNumber,
  verdict,
} from "./claim"

const oneClaim = z.object({ claimId: id })

export const receiptRoutes = {
  submit: defineRoute({
    method: "POST",
    path: "/receipts",
    access: "customer",
    maxBodyBytes: 2 * MAX_PHOTO_MEGABYTES * 1024 ** 2,
    input: z.object({
      storeId: id,
      purchaseDate: calendarDay,
      receiptNumber,
      amount: receiptAmount,
      /** The picture's bytes in base64. */
      photo: z.string().nullish(),
    }),
    output: claim,
    status: 201,
  }),
  mine: defineRoute({
    method: "GET",
    path: "/receipts",
    access: "customer",
    input: z.object({ cursor: serialCursor }),
    // Newest first. `waiting` counts the undecided ones of all pages.
    output: pageOf(claim).extend({ waiting: count }),
  }),
  photo: defineRoute({
    method: "GET",
    path: "/receipts/:claimId/photo",
    access: "customer",
    input: oneClaim,
    output: file,
  }),
  purchases: defineRoute({
    method: "GET",
    path: "/cards/mine/purchases",
    access: "customer",
    input: z.object({
      cursor: z
        .string()
        .transform((cursor) => cursor.split("_"))
        .pipe(z.tuple([calendarDay, id]))
        .optional(),
    }),
    // Newest first.
    output: pageOf(purchase),
  }),

  search: defineRoute({
    method: "GET",
    path: "/staff/receipts",
    access: "agent",
    input: z.object({
      /** The start of a receipt's number, a card's number or a customer's e-mail address. */
      q: lineOrEmpty(254).optional(),
      status: claimStatus.optional(),
      cursor: serialCursor,
    }),
    // Those that wait come oldest first, and any other list newest first.
    output: pageOf(claimRecord),
  }),
  record: defineRoute({
    method: "GET",
    path: "/staff/receipts/:claimId",
    access: "agent",
    input: oneClaim,
    output: claimRecord,
  }),
  recordPhoto: defineRoute({
    method: "GET",
    path: "/staff/receipts/:claimId/photo",
    access: "agent",
    input: oneClaim,
    output: file,
  }),
  decide: defineRoute({
    method: "POST",
    path: "/staff/receipts/:claimId/decision",
    access: "agent",
    input: oneClaim
      .extend({ status: verdict, note: lines(1000).optional() })
      .refine(({ status, note }) => status === "approved" || note, {
        path: ["note"],
        ...saying({ de: "Bitte nennen Sie den Grund der Ablehnung.", en: "Please give the reason for rejecting it." }),
      }),
    output: claimRecord,
  }),

  tillFeed: defineRoute({
    method: "GET",
    path: "/till/receipts",
    access: "till",
    input: feedRequest,
    output: feedOf({
      claimId: id,
      cardNumber: z.string(),
      storeCode: z.string(),
      purchaseDate: calendarDay,
      receiptNumber: z.string(),
      amount: cents,
      approvedAt: instant,
    }),
  }),
}
