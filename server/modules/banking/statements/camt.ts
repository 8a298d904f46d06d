import { sepaIban } from "@zwirn/contract/payments/iban"
import { z } from "zod"
import { brokenEntry, notAStatement } from "./faults"
import { identify, type Unidentified } from "./identities"
import { allAt, readXml, textAt, textsAt, type XmlElement } from "./xml"

/** One payment on a statement. */
export interface Movement {
  /** The same in every file that holds it. */
  identity: string
  /** For an entry without the bank's reference: the same wherever a download breaks its day into pages. */
  place?: string
  bookedOn: string
  /** In cents, and below 0 for money that left the account. */
  amount: number
  currency: string
  /** What was ordered, before the fees that banks add to a returned debit. */
  instructedAmount?: number
  isReturn: boolean
  endToEndId: string
  mandateReference?: string
  batchId?: string
  /** The other party. */
  name: string | null
  iban: string | null
  text: string
}

function centsAt(element: XmlElement, ...paths: string[]) {
  const text = textAt(element, ...paths) ?? ""
  const [, whole, fraction = ""] = /^\+?(?=.*\d)(\d{0,13})(?:\.(\d{0,2})0*)?$/.exec(text) ?? []
  return whole === undefined ? undefined : Number(whole + fraction.padEnd(2, "0"))
}

const SIGNS = new Map([
  ["CRDT", 1],
  ["DBIT", -1],
])
const signAt = (element: XmlElement) => SIGNS.get(textAt(element, "CdtDbtInd") ?? "")

const partyAt = (details: XmlElement, role: string) => ({
  name: textAt(details, `${role}/Pty/Nm`, `${role}/Nm`),
  iban: textAt(details, `${role}Acct/Id/IBAN`),
})

const readDetails = (details: XmlElement) => ({
  cents: centsAt(details, "Amt", "AmtDtls/TxAmt/Amt", "AmtDtls/InstdAmt/Amt"),
  sign: signAt(details),
  isReturn: allAt(details, "RtrInf").length > 0,
  instructedAmount: centsAt(details, "AmtDtls/InstdAmt/Amt"),
  endToEndId: textAt(details, "Refs/EndToEndId"),
  mandateReference: textAt(details, "Refs/MndtId"),
  batchId: textAt(details, "Refs/PmtInfId", "Refs/MsgId"),
  debtor: partyAt(details, "RltdPties/Dbtr"),
  creditor: partyAt(details, "RltdPties/Cdtr"),
  text:
    [...textsAt(details, "RmtInf/Ustrd"), ...textsAt(details, "RmtInf/Strd/CdtrRefInf/Ref")].join(" ") ||
    textAt(details, "AddtlTxInf"),
})
type Details = Partial<ReturnType<typeof readDetails>>

/** A batch is taken apart only if its parts add up to what was booked. */
function partsOf(all: Details[], amount: number, sign: number): (Details & { amount: number })[] {
  if (all.length < 2) return [{ ...all[0], amount }]
  const parts = all.map((details) => ({ ...details, amount: (details.cents ?? NaN) * (details.sign ?? sign) }))
  return parts.reduce((sum, part) => sum + part.amount, 0) === amount ? parts : [{ amount }]
}

const day = z.iso.date().regex(/^[12]/)

function readEntry(entry: XmlElement, details: Details[], account: string, position: number): Unidentified[] {
  if ((textAt(entry, "Sts/Cd", "Sts") ?? "BOOK") !== "BOOK") return []
  const [cents, currency, sign] = [centsAt(entry, "Amt"), allAt(entry, "Amt")[0]?.attributes.Ccy, signAt(entry)]
  const date = textAt(entry, "BookgDt/Dt", "BookgDt/DtTm", "ValDt/Dt", "ValDt/DtTm")
  const bookedOn = day.safeParse(date?.slice(0, 10)).data
  if (cents === undefined || !currency || !sign || !bookedOn) throw brokenEntry(position)

  const bankReference = textsAt(entry, "AcctSvcrRef").find((one) => !/^(NONREF|NOTPROVIDED)$/.test(one))
  const isReversal = /^(true|1)$/.test(textAt(entry, "RvslInd") ?? "")
  const batchId = textAt(entry, "NtryDtls/Btch/PmtInfId", "NtryDtls/Btch/MsgId")
  const text = textAt(entry, "AddtlNtryInf") ?? ""

  return partsOf(details, cents * sign, sign).map((part) => {
    const isReturn = isReversal || part.isReturn === true
    // A return should name the parties in the roles that they had in the payment itself, but may swap them.
    const parties = part.amount > 0 !== isReturn ? [part.debtor, part.creditor] : [part.creditor, part.debtor]
    const party = parties.find((one) => one?.iban !== account)
    return {
      bankReference,
      bookedOn,
      amount: part.amount,
      currency,
      isReturn,
      instructedAmount: part.instructedAmount,
      endToEndId: part.endToEndId ?? "",
      mandateReference: part.mandateReference,
      batchId: batchId ?? part.batchId,
      name: party?.name ?? null,
      iban: (party?.iban && sepaIban.safeParse(party.iban).data) ?? null,
      text: part.text ?? text,
    }
  })
}

// A statement's later pages open with an interim balance.
const OPENING_BALANCES = ["OPBD", "PRCD", "ITBD"]

function openingOf(statement: XmlElement) {
  const balances = allAt(statement, "Bal")
  const [opening] = OPENING_BALANCES.flatMap((code) =>
    balances.filter((one) => textAt(one, "Tp/CdOrPrtry/Cd") === code),
  )
  return opening && (centsAt(opening, "Amt") ?? 0) * (signAt(opening) ?? 1)
}

const accountOf = (statement: XmlElement) => textAt(statement, "Acct/Id/IBAN", "Acct/Id/Othr/Id") ?? ""

/** Reads the booked entries of a camt.053 file, of version 2 or later. */
export async function readStatements(file: AsyncIterable<Uint8Array>) {
  const statements: { id: string; account: string; movements: Movement[] }[] = []
  const movements: Unidentified[] = []
  const details: Details[] = []
  let position = 0

  function takeEntry(entry: XmlElement, statement: XmlElement) {
    for (const movement of readEntry(entry, details.splice(0), accountOf(statement), ++position)) {
      // Without a copy, each text would keep its whole piece of the file in memory.
      movements.push(structuredClone(movement))
    }
  }

  function takeStatement(statement: XmlElement) {
    statements.push({
      id: textAt(statement, "Id") ?? "",
      account: accountOf(statement),
      movements: identify(movements.splice(0), openingOf(statement), Number(textAt(statement, "StmtPgntn/PgNb") ?? 1)),
    })
  }

  await readXml(
    file,
    ["Document", "BkToCstmrStmt"],
    new Map([
      ["Stmt", takeStatement],
      ["Ntry", takeEntry],
      ["TxDtls", (element) => void details.push(readDetails(element))],
    ]),
  )
  if (statements.length === 0) throw notAStatement()
  return statements
}
