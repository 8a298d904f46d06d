import { isHoliday } from "@zwirn/contract/stores/berlinCalendar"
import anyAscii from "any-ascii"
import { DateTime } from "luxon"
import { Document } from "sepa"
import type { Debit } from "#modules/finance/debits"
import { DEBIT_NOTICE_DAYS } from "#modules/finance/howToPay"
import type { Payout } from "#modules/finance/refunds"
import { inBerlin } from "#platform/berlinTime"
import type { Context } from "#platform/context"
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

function startMessage({ settings, clock }: Context, format: string, messageId: string) {
  const now = inBerlin(clock.now())
  const retailer = bankSpelling(settings.RETAILER_NAME)
  const message = new Document(format)
  Object.assign(message.grpHdr, { id: messageId, created: asShown(now), initiatorName: retailer })
  const batch = message.createPaymentInfo()
  message.addPaymentInfo(batch)

  type Transaction = ReturnType<typeof batch.createTransaction>
  function finish(terms: Partial<typeof batch>, transactions: Partial<Transaction>[]) {
    Object.assign(batch, terms)
    for (const fields of transactions) batch.addTransaction(Object.assign(batch.createTransaction(), fields))
    return message.toString()
  }
  return { now, retailer, finish }
}

export function debitsXml(context: Context, messageId: string, debits: Debit[]) {
  const { settings, secrets } = context
  const { now, retailer, finish } = startMessage(context, "pain.008.001.08", messageId)
  return finish(
    {
      sequenceType: "RCUR",
      collectionDate: asShown(onBankDay(onBankDay(now).plus({ days: DEBIT_NOTICE_DAYS }))),
      creditorName: retailer,
      creditorIBAN: settings.RETAILER_IBAN,
      creditorBIC: settings.RETAILER_BIC,
      creditorId: settings.SEPA_CREDITOR_ID,
    },
    debits.map((debit) => ({
      end2endId: debitId(debit.orderNumber),
      amount: debit.amount / 100,
      debtorName: bankSpelling(debit.holder),
      debtorIBAN: secrets.unseal(debit.sealedIban),
      mandateId: debit.mandateReference,
      mandateSignatureDate: asShown(DateTime.fromISO(debit.signedOn)),
      remittanceInfo: `Zwirn Bestellung ${debit.orderNumber}`,
    })),
  )
}

export function refundsXml(context: Context, messageId: string, payouts: Payout<"bank">[]) {
  const { settings, secrets } = context
  const { now, retailer, finish } = startMessage(context, "pain.001.001.09", messageId)
  return finish(
    {
      requestedExecutionDate: asShown(onBankDay(now)),
      debtorName: retailer,
      debtorIBAN: settings.RETAILER_IBAN,
      debtorBIC: settings.RETAILER_BIC,
    },
    payouts.map((payout) => ({
      end2endId: refundId(payout.orderNumber, payout.id),
      amount: payout.amount / 100,
      creditorName: bankSpelling(payout.payer),
      creditorIBAN: secrets.unseal(payout.sealedIban),
      remittanceInfo: `Zwirn Erstattung ${payout.orderNumber}`,
    })),
  )
}
