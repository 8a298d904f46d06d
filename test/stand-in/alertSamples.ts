import { order } from "./orderSamples"
import { product, sampleId, variant } from "./samples"

export const noNews = { now: "2027-03-26T08:00:00.000Z", wanted: false, unreadCount: 0, due: [], upcoming: [] }

const alert = { body: "Take a look.", image: null, at: noNews.now, campaignDay: null, unread: true }

export const campaignAlert = {
  ...alert,
  id: sampleId(70),
  topic: "sales",
  title: "Coats",
  target: { name: "Listing", params: { campaign: sampleId(70) } },
  at: "2027-03-26T09:00:00.000Z",
  campaignDay: "2027-03-26",
}

export const shippedAlert = {
  ...alert,
  id: sampleId(71),
  topic: "orders",
  title: "Your parcel is on its way",
  target: { name: "Order", params: { orderId: order.id } },
}

export const priceAlert = {
  ...alert,
  id: sampleId(72),
  topic: "priceDrops",
  title: "Your favourite costs less",
  target: { name: "Product", params: { productId: product.id, variantId: variant.id } },
}
