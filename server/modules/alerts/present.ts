import type { Alert } from "@zwirn/contract/alerts/alert"
import type { Article } from "@zwirn/contract/catalogue/product"
import { findArticles } from "#modules/catalogue/articles"
import type { OrderNews } from "#modules/orders/news"
import { berlinDay } from "#platform/berlinTime"
import { prepared, type Queryable } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import { campaignWords, orderWords, priceDropWords, restockWords, type Words } from "./wording"

type OrderFacts = Pick<OrderNews, "orderId" | "returnId" | "kind"> & { number: string; image: string | null }

/** Only a price drop has a price. */
interface ArticleFacts {
  variantId: string
  price?: number
  anySize?: boolean
}

export type AlertRow = Pick<Alert, "id" | "unread" | "campaignDay"> & { at: Date } & (
    | { topic: "sales"; facts: null }
    | { topic: "orders"; facts: OrderFacts }
    | { topic: "priceDrops" | "backInStock"; facts: ArticleFacts }
  )

export const ALERT_COLUMNS = `id, topic, at, unread, campaign_day AS "campaignDay", facts`

interface CampaignRow {
  id: string
  title: string
  image: string
  membersOnly: boolean
  isOpen: boolean
}

const CAMPAIGNS = prepared(`
  SELECT id, in_language($2, title, title_en) AS title, image, members_only AS "membersOnly",
         starts_at <= $3 AND ends_at > $3 AND ($4 OR NOT members_only) AS "isOpen"
  FROM campaigns WHERE id = ANY ($1)`)

type Content = Words & Pick<Alert, "image" | "target"> & { stillHolds: boolean }

const aboutCampaign = (campaign: CampaignRow, isOfToday: boolean): Content => ({
  ...campaignWords(campaign),
  image: campaign.image,
  target: { name: "Listing", params: { campaign: campaign.id } },
  // Yesterday's would be a second one today.
  stillHolds: campaign.isOpen && isOfToday,
})

const aboutOrder = ({ orderId, returnId, kind, number, image }: OrderFacts): Content => ({
  ...orderWords(kind, number),
  image,
  target: returnId ? { name: "Return", params: { orderId, returnId } } : { name: "Order", params: { orderId } },
  stillHolds: true,
})

const aboutArticle = (article: Article, { variantId, price: droppedTo, anySize }: ArticleFacts): Content => ({
  ...(droppedTo === undefined ? restockWords(article) : priceDropWords(article, droppedTo)),
  image: article.image,
  target: {
    name: "Product",
    params: { productId: article.productId, ...(anySize ? { colour: article.colour } : { variantId }) },
  },
  stillHolds: droppedTo === undefined ? article.onlineStock > 0 : article.price <= droppedTo,
})

/** Words the alerts, and says of each whether it is still true. One whose campaign was deleted is left out. */
export async function presentAlerts(db: Queryable, rows: AlertRow[], audience: Audience, now: Date) {
  const { language, isMember } = audience
  const campaignIds = rows.flatMap(({ id, topic }) => (topic === "sales" ? id : []))
  const variantIds = rows.flatMap(({ facts }) => (facts && "variantId" in facts ? facts.variantId : []))
  const campaigns =
    campaignIds.length > 0 ? await db.all<CampaignRow>(CAMPAIGNS, [campaignIds, language, now, isMember]) : []
  const articles = variantIds.length > 0 ? await findArticles(db, variantIds, audience) : undefined

  function contentOf(row: AlertRow) {
    if (row.topic === "orders") return aboutOrder(row.facts)
    if (row.topic === "sales") {
      const campaign = campaigns.find(({ id }) => id === row.id)
      return campaign && aboutCampaign(campaign, row.campaignDay === berlinDay(now))
    }
    const article = articles?.get(row.facts.variantId)
    return article && aboutArticle(article, row.facts)
  }

  return rows.flatMap((row) => {
    const content = contentOf(row)
    if (!content) return []
    const { facts, at, ...stored } = row
    const { title, body, stillHolds, ...shown } = content
    const alert: Alert = { ...stored, ...shown, title: title[language], body: body[language], at: at.toISOString() }
    return { alert, stillHolds }
  })
}
