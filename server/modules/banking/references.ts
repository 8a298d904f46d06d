// The ids that the shop gives to the bank, and finds again in its statements.

export const debitId = (orderNumber: string) => `DD-${orderNumber}`
export const orderOfDebit = (endToEndId: string) => /^DD-(Z-\d+)$/i.exec(endToEndId)?.[1]?.toUpperCase()

export const refundId = (orderNumber: string, payoutId: number) => `RF-${orderNumber}-${payoutId}`
export const payoutOfRefund = (endToEndId: string) => /^RF-Z-\d+-(\d{1,15})$/i.exec(endToEndId)?.[1]

/** A file's only batch is named after its message, with `.0` added. */
export const messageOfBatch = (batchId: string) => batchId.replace(/\.0$/, "")

/** The order and invoice numbers in a transfer's text, as people type them and as banks break them into lines. */
export function numbersIn(text: string) {
  const spellings = `${text} ; ${text.replace(/(?<=\d)\s+(?=\d)/g, "")}`.toUpperCase()
  const orders = spellings.matchAll(/(?<!\p{L})Z[\s\p{Pd}]*(\d{6,})/gu)
  const invoices = spellings.matchAll(/(?<!\p{L})RE[\s\p{Pd}]*(\d{4})[\s\p{Pd}]*(\d{6,})/gu)
  return [
    ...Array.from(orders, ([, serial]) => `Z-${serial}`),
    ...Array.from(invoices, ([, year, serial]) => `RE-${year}-${serial}`),
  ]
}
