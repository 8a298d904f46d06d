import { z } from "zod"
import { article } from "../catalogue/product"
import { count, id, instant, line, queryFlag } from "../fields"
import { pageOf } from "../paging"
import { defineRoute, nothing } from "../route"
import { alert, alertPrefs } from "./alert"

export const MAX_DUE = 50
export const MAX_STOCK_WATCHES = 50

const alertNews = z.object({
  /** By the server's clock, since a phone's may be wrong. */
  now: instant,
  /** False while there is nothing to show and nothing to wait for. */
  wanted: z.boolean(),
  unreadCount: count,
  /** Recent, unread and still true, newest first. A phone shows those that it has not shown before. */
  due: z.array(alert).max(MAX_DUE),
  /** The campaign alerts of the next 48 hours. A phone schedules these and withdraws any other. */
  upcoming: z.array(alert),
})
export type AlertNews = z.infer<typeof alertNews>

/** The sold-out sizes that the customer is waiting for, newest first. */
const stockWatches = z.object({ articles: z.array(article) })

const watchRoute = <const Method extends "PUT" | "DELETE">(method: Method) =>
  defineRoute({
    method,
    path: "/stock-watches/:variantId",
    access: "customer",
    input: z.object({ variantId: id }),
    output: stockWatches,
  })

export const alertRoutes = {
  prefs: defineRoute({
    method: "GET",
    path: "/me/notifications",
    access: "customer",
    input: nothing,
    output: alertPrefs,
  }),
  changePrefs: defineRoute({
    method: "PATCH",
    path: "/me/notifications",
    access: "customer",
    input: alertPrefs.extend({ pushToken: line(500) }).partial(),
    output: alertPrefs,
  }),
  inbox: defineRoute({
    method: "GET",
    path: "/alerts",
    access: "customer",
    input: z.object({ cursor: id.optional() }),
    output: pageOf(alert),
  }),
  news: defineRoute({ method: "GET", path: "/alerts/news", access: "customer", input: nothing, output: alertNews }),
  markRead: defineRoute({
    method: "POST",
    path: "/alerts/:alertId/reading",
    access: "customer",
    input: z.object({ alertId: id, andOlder: z.boolean().default(false) }),
    output: nothing,
  }),
  watches: defineRoute({
    method: "GET",
    path: "/stock-watches",
    access: "customer",
    input: nothing,
    output: stockWatches,
  }),
  watch: watchRoute("PUT"),
  unwatch: watchRoute("DELETE"),
  // For the campaign editor. The campaign need not be saved yet.
  reach: defineRoute({
    method: "GET",
    path: "/staff/campaign-reach",
    access: "merchandiser",
    input: z.object({ campaignId: id, startsAt: instant, membersOnly: queryFlag }),
    output: z.object({
      /** Those who want such alerts and may see the campaign. */
      subscribers: count,
      /** Those of them whose one alert of that day would be this campaign's. */
      reached: count,
      notifiedAt: instant.nullable(),
    }),
  }),
}
