import { piece, postalAddress, sampleId, totals } from "./samples"

const invoice = { method: "invoice", name: "Invoice", description: "Pay within 14 days of shipping." }
const placedAt = "2027-01-04T17:02:00.000Z"

export const checkoutTerms = {
  paymentOptions: [{ ...invoice, form: { kind: "none" } }],
  deliveryDays: { min: 2, max: 4 },
}

export const order = {
  ...totals,
  id: sampleId(6),
  number: "Z-104382",
  status: "paid",
  placedAt,
  discountCode: null,
  address: postalAddress,
  items: [{ ...piece, id: sampleId(7), unitPrice: 4999, returnedQty: 0, returnable: [4999] }],
  payment: {
    ...invoice,
    state: "open",
    credited: 0,
    received: 0,
    open: totals.total,
    refundDue: 0,
    refunded: 0,
    howToPay: null,
    failure: null,
  },
  deliveryDays: checkoutTerms.deliveryDays,
  timeline: [{ kind: "placed", at: placedAt, amount: null, returnId: null }],
  tracking: null,
  deliveredAt: null,
  withdrawnAt: null,
  returnWindow: null,
  canCancel: true,
  canReturn: false,
  canWithdraw: true,
  returns: [],
  documents: [],
}

export const deliveredOrder = {
  ...order,
  status: "delivered",
  deliveredAt: "2027-01-07T12:15:00.000Z",
  returnWindow: { lastDay: "2027-02-06", daysLeft: 29 },
  canCancel: false,
  canReturn: true,
}

export const orderReturn = {
  id: sampleId(8),
  orderId: order.id,
  orderNumber: order.number,
  code: "R-104382-1",
  status: "label_issued",
  items: [{ orderItemId: sampleId(7), qty: 1, reason: "size", acceptedQty: null }],
  refund: { goods: 4999, shipping: 495, total: 5494 },
  label: {
    carrier: "Paketdienst",
    parcelNumber: "340000000017",
    dropOffCode: "340000000017",
    sender: { ...postalAddress, name: "Şahin <b>Łukasiewicz-Groß</b>" },
    recipient: { name: "Zwirn Retouren", street: "Garnweg 12", postcode: "20095", city: "Hamburg" },
  },
  labelUrl: `/returns/${sampleId(8)}/label`,
  note: null,
  createdAt: "2027-01-08T09:00:00.000Z",
  refundedAt: null,
}
