import { setImmediate as letOthersRun } from "node:timers/promises"
import { isHoliday } from "@zwirn/contract/stores/berlinCalendar"
import anyAscii from "any-ascii"
import type { DateTime } from "luxon"
import { Document } from "sepa"
import type { Debit } from "#modules/finance/debits"
import { DEBIT_NOTICE_DAYS } from "#modules/finance/howToPay"
import type { Payout } from "#modules/finance/refunds"
import { inBerlin } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import { inSlices } from "./bankWork"
import { debitId, refundId } from "./references"

// SEPA's Latin set, and what German banks take besides.
const FOREIGN = /[^A-Za-z\d/?:().,'+ ÄÖÜäöüß&*$%-]/gu

/** One character that the bank doesn't take would have the whole file refused. */
const bankSpelling = (name: string) =>
  name
    .normalize()
    .replace(FOREIGN, (letter) => anyAscii(letter))
    .replace(FOREIGN, " ")
    .replace(/ +/g, " ")
    .trim()
    .slice(0, 70) || "NOTPROVIDED"

/** The library writes dates in the machine's zone, so it is given one that shows Berlin's calendar and clock there. */
const asShown = (time: DateTime) => time.setZone("system", { keepLocalTime: true }).toJSDate()

const onBankDay = (day: DateTime): DateTime =>
  day.weekday > 5 || isHoliday(day.toFormat("yyyy-MM-dd")) ? onBankDay(day.plus({ days: 1 })) : day

type Batch = ReturnType<Document["createPaymentInfo"]>

interface Message<Item> {
  format: string
  id: string
  items: Item[]
  termsOf: (now: DateTime, retailer: string) => Partial<Batch>
  fieldsOf: (item: Item) => Partial<ReturnType<Batch["createTransaction"]>>
}

const AROUND_TRANSACTIONS = /^(.*?)(<\w+TxInf>.*)(<\/PmtInf>.*)$/s

/**
 * The library builds a whole file as a tree, which for 20,000 items stops the process for two seconds. So it writes a
 * file for each slice, and their transactions are joined under the first one's head.
 */
async function writeMessage<Item extends { amount: number }>({ settings, clock }: Context, message: Message<Item>) {
  const { format, id, items, termsOf, fieldsOf } = message
  const [now, retailer] = [inBerlin(clock.now()), bankSpelling(settings.RETAILER_NAME)]
  let written = 0

  function write(slice: Item[]) {
    const file = new Document(format)
    Object.assign(file.grpHdr, { id, created: asShown(now), initiatorName: retailer })
    const batch = Object.assign(file.createPaymentInfo(), termsOf(now, retailer))
    file.addPaymentInfo(batch)
    for (const item of slice) {
      const fields = { ...fieldsOf(item), id: String(written++), amount: item.amount / 100 }
      batch.addTransaction(Object.assign(batch.createTransaction(), fields))
    }
    const [, head, transactions, tail] = AROUND_TRANSACTIONS.exec(file.toString()) ?? []
    if (!head || !transactions || !tail) throw new Error("The bank file has no transactions")
    return { head, transactions, tail }
  }

  const parts: string[] = []
  for (const slice of inSlices(items)) {
    const { head, transactions, tail } = write(slice)
    const before = parts.length === 0 ? withTotals(head, items) : ""
    parts.push(before + transactions + (written === items.length ? tail : ""))
    await letOthersRun()
  }
  return parts.join("")
}

export const totalOf = (items: { amount: number }[]) => items.reduce((sum, { amount }) => sum + amount, 0)

const withTotals = (head: string, items: { amount: number }[]) =>
  head
    .replace(/(?<=<NbOfTxs>)\d+/g, String(items.length))
    .replace(/(?<=<CtrlSum>)[\d.]+/g, (totalOf(items) / 100).toFixed(2))

export function debitsXml(context: Context, id: string, items: Debit[]) {
  const { settings, secrets } = context
  return writeMessage(context, {
    format: "pain.008.001.08",
    id,
    items,
    termsOf: (now, retailer) => ({
      sequenceType: "RCUR",
      collectionDate: asShown(onBankDay(onBankDay(now).plus({ days: DEBIT_NOTICE_DAYS }))),
      creditorName: retailer,
      creditorIBAN: settings.RETAILER_IBAN,
      creditorBIC: settings.RETAILER_BIC,
      creditorId: settings.SEPA_CREDITOR_ID,
    }),
    fieldsOf: (debit) => ({
      end2endId: debitId(debit.orderNumber),
      debtorName: bankSpelling(debit.holder),
      debtorIBAN: secrets.unseal(debit.sealedIban),
      mandateId: debit.mandateReference,
      mandateSignatureDate: new Date(`${debit.signedOn}T12:00`),
      remittanceInfo: `Zwirn Bestellung ${debit.orderNumber}`,
    }),
  })
}

export function refundsXml(context: Context, id: string, items: Payout<"bank">[]) {
  const { settings, secrets } = context
  return writeMessage(context, {
    format: "pain.001.001.09",
    id,
    items,
    termsOf: (now, retailer) => ({
      requestedExecutionDate: asShown(onBankDay(now)),
      debtorName: retailer,
      debtorIBAN: settings.RETAILER_IBAN,
      debtorBIC: settings.RETAILER_BIC,
    }),
    fieldsOf: (payout) => ({
      end2endId: refundId(payout.orderNumber, payout.id),
      creditorName: bankSpelling(payout.payer),
      creditorIBAN: secrets.unseal(payout.sealedIban),
      remittanceInfo: `Zwirn Erstattung ${payout.orderNumber}`,
    }),
  })
}
