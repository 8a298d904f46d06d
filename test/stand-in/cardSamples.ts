import { sampleId } from "./samples"

export const noMembership = { card: null, savings: { prices: 0, shipping: 0 } }

export const membership = {
  card: { cardNumber: "2900001234566", tier: "premium", status: "active" },
  savings: { prices: 5700, shipping: 2970 },
}

export const claim = {
  id: sampleId(60),
  storeName: "Kiel",
  purchaseDate: "2027-01-03",
  receiptNumber: "AB001234",
  amount: 4990,
  hasPhoto: false,
  status: "submitted",
  agentNote: null,
  createdAt: "2027-01-04T17:02:00.000Z",
}
