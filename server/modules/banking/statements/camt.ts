import { createHash } from "node:crypto"
import { iban } from "@zwirn/contract/payments/iban"
import { z } from "zod"
import { brokenEntry, notAStatement } from "./faults"
import { allAt, parseXml, textAt, textsAt } from "./xml"

/** One payment on a statement. */
export interface Movement {
  /** The same in every file that holds it. */
  identity: string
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

function centsAt(node: unknown, ...paths: string[]) {
  const [, whole, fraction = ""] = /^\+?(?=.*\d)(\d{0,13})(?:\.(\d{0,2})0*)?$/.exec(textAt(node, ...paths) ?? "") ?? []
  return whole === undefined ? undefined : Number(whole + fraction.padEnd(2, "0"))
}

const SIGNS = new Map([
  ["CRDT", 1],
  ["DBIT", -1],
])
const signAt = (node: unknown) => SIGNS.get(textAt(node, "CdtDbtInd") ?? "")

/** A batch is taken apart only if its parts add up to what was booked. */
function partsOf(entry: unknown, amount: number, sign: number): { details?: unknown; amount: number }[] {
  const all = allAt(entry, "NtryDtls/TxDtls")
  if (all.length < 2) return [{ details: all[0], amount }]
  const parts = all.map((details) => ({
    details,
    amount: (centsAt(details, "Amt", "AmtDtls/TxAmt/Amt", "AmtDtls/InstdAmt/Amt") ?? NaN) * (signAt(details) ?? sign),
  }))
  return parts.reduce((sum, part) => sum + part.amount, 0) === amount ? parts : [{ amount }]
}

function describe(entry: unknown, details: unknown, amount: number) {
  const isReturn = allAt(details, "RtrInf").length > 0 || /^(true|1)$/.test(textAt(entry, "RvslInd") ?? "")
  // A return names the parties in the roles that they had in the payment itself.
  const party = amount > 0 !== isReturn ? "RltdPties/Dbtr" : "RltdPties/Cdtr"
  const remittance = [...textsAt(details, "RmtInf/Ustrd"), ...textsAt(details, "RmtInf/Strd/CdtrRefInf/Ref")]
  return {
    isReturn,
    instructedAmount: centsAt(details, "AmtDtls/InstdAmt/Amt"),
    endToEndId: textAt(details, "Refs/EndToEndId") ?? "",
    mandateReference: textAt(details, "Refs/MndtId"),
    batchId:
      textAt(entry, "NtryDtls/Btch/PmtInfId", "NtryDtls/Btch/MsgId") ?? textAt(details, "Refs/PmtInfId", "Refs/MsgId"),
    name: textAt(details, `${party}/Pty/Nm`, `${party}/Nm`) ?? null,
    iban: iban.safeParse(textAt(details, `${party}Acct/Id/IBAN`)).data ?? null,
    text: remittance.join(" ") || (textAt(details, "AddtlTxInf") ?? textAt(entry, "AddtlNtryInf") ?? ""),
  }
}

const day = z.iso.date().regex(/^[12]/)

function readMovements(statement: unknown): Movement[] {
  const page = [textAt(statement, "Id"), textAt(statement, "StmtPgntn/PgNb")]
  const seen = new Map<string, number>()

  return allAt(statement, "Ntry").flatMap((entry, index) => {
    if ((textAt(entry, "Sts/Cd", "Sts") ?? "BOOK") !== "BOOK") return []
    const [cents, currency, sign] = [centsAt(entry, "Amt"), textAt(entry, "Amt/@_Ccy"), signAt(entry)]
    const bookedOn = day.safeParse(
      textAt(entry, "BookgDt/Dt", "BookgDt/DtTm", "ValDt/Dt", "ValDt/DtTm")?.slice(0, 10),
    ).data
    if (cents === undefined || !currency || !sign || !bookedOn) throw brokenEntry(index + 1)

    // The bank's own reference tells an entry in any file. Without one, only its statement does.
    const origin = textAt(entry, "AcctSvcrRef")?.replace(/^(NONREF|NOTPROVIDED)$/, "") || page
    return partsOf(entry, cents * sign, sign).map(({ details, amount }) => {
      const movement = { bookedOn, amount, currency, ...describe(entry, details, amount) }
      const marks = JSON.stringify([origin, bookedOn, amount, movement.iban, movement.endToEndId])
      const twins = seen.get(marks) ?? 0
      seen.set(marks, twins + 1)
      return { ...movement, identity: createHash("sha256").update(`${marks}${twins}`).digest("base64url") }
    })
  })
}

/** Reads the booked entries of a camt.053 file, of version 2 or later. */
export function readStatements(bytes: Buffer) {
  const statements = allAt(parseXml(bytes), "Document/BkToCstmrStmt/Stmt")
  if (statements.length === 0) throw notAStatement()
  return statements.map((statement) => ({
    id: textAt(statement, "Id") ?? "",
    account: textAt(statement, "Acct/Id/IBAN", "Acct/Id/Othr/Id") ?? "",
    movements: readMovements(statement),
  }))
}
