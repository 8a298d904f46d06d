import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { XMLParser } from "fast-xml-parser"
import { randomUUID } from "node:crypto"
import { devEnvironment } from "../../../dev/server/devSettings"
import { IBAN } from "../../support/orders"
import { addCustomer } from "../../support/people"

const tag = (name, content) => (content ? `<${name}>${content}</${name}>` : "")
const euros = (cents, currency = "EUR") => `<Amt Ccy="${currency}">${(Math.abs(cents) / 100).toFixed(2)}</Amt>`

const details = ({ amount, text, endToEndId, mandate, instructed, isReturn, name = "Mara Vogel", iban = IBAN }) => `
  <TxDtls>
    <Refs>${tag("EndToEndId", endToEndId ?? "NOTPROVIDED")}${tag("MndtId", mandate)}</Refs>${euros(amount)}
    ${instructed ? `<AmtDtls><InstdAmt>${euros(instructed)}</InstdAmt></AmtDtls>` : ""}
    <RltdPties><Dbtr><Pty><Nm>${name}</Nm></Pty></Dbtr>${tag("DbtrAcct", tag("Id", tag("IBAN", iban)))}</RltdPties>
    ${tag("RmtInf", tag("Ustrd", text))}${isReturn ? "<RtrInf><Rsn><Cd>MS03</Cd></Rsn></RtrInf>" : ""}
  </TxDtls>`

const entry = ({
  reference = randomUUID().slice(4),
  status = "BOOK",
  day = "2027-03-01",
  currency,
  batchId,
  parts,
  ...payment
}) => `
  <Ntry>
    ${euros(payment.amount, currency)}<CdtDbtInd>${payment.amount < 0 ? "DBIT" : "CRDT"}</CdtDbtInd>
    <Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>${day}</Dt></BookgDt>${tag("AcctSvcrRef", reference)}<BkTxCd/>
    <NtryDtls>${tag("Btch", tag("PmtInfId", batchId)) || (parts ?? [payment]).map(details).join("")}</NtryDtls>
  </Ntry>`

/** A camt.053.001.08 file. Amounts are in cents, and below 0 for money that left the account. */
export const statementOf = (
  entries,
  { account = devEnvironment.RETAILER_IBAN, opening = 0 } = {},
) => `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08"><BkToCstmrStmt>
  <GrpHdr><MsgId>1</MsgId><CreDtTm>2027-03-02T06:00:00+01:00</CreDtTm></GrpHdr>
  <Stmt><Id>${randomUUID().slice(4)}</Id><Acct><Id><IBAN>${account}</IBAN></Id></Acct>
    <Bal><Tp><CdOrPrtry><Cd>OPBD</Cd></CdOrPrtry></Tp>${euros(opening)}<CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>2027-03-01</Dt></Dt></Bal>
    ${entries.map(entry).join("")}
  </Stmt>
</BkToCstmrStmt></Document>`

const parser = new XMLParser({ parseTagValue: false, isArray: (name) => name.endsWith("TxInf") })

/** A pain.008 or pain.001 file as the bank reads it. */
export function readPain(xml) {
  const batch = Object.values(parser.parse(xml).Document)[0].PmtInf
  const items = (batch.DrctDbtTxInf ?? batch.CdtTrfTxInf).map((item) => ({
    number: /Z-\d+/.exec(item.RmtInf.Ustrd)[0],
    endToEndId: item.PmtId.EndToEndId,
    amount: Math.round((item.InstdAmt ?? item.Amt.InstdAmt) * 100),
    name: (item.Dbtr ?? item.Cdtr).Nm,
    iban: (item.DbtrAcct ?? item.CdtrAcct).Id.IBAN,
    mandate: item.DrctDbtTx?.MndtRltdInf.MndtId,
  }))
  return { batchId: batch.PmtInfId, day: batch.ReqdColltnDt ?? batch.ReqdExctnDt.Dt, items }
}

/** An agent who carries files between the shop and its bank. */
export async function bankClerk(shop) {
  const agent = await addCustomer(shop, { role: "agent" })
  const upload = (file, more = {}) =>
    shop.send(bankingRoutes.importStatement, { file: Buffer.from(file), ...more }, agent)

  async function exportFile(kind) {
    const { file } = await shop.call(bankingRoutes.createFile, { kind }, agent)
    if (!file) return { items: [] }
    const xml = String(await shop.call(bankingRoutes.file, { fileId: file.id }, agent))
    return { ...file, xml, ...readPain(xml) }
  }

  return {
    agent,
    upload,
    exportFile,
    book: async (...entries) => (await upload(statementOf(entries))).body,
    /** Exports, and gives what the file holds for one order. */
    exportFor: async (kind, order) => (await exportFile(kind)).items.filter(({ number }) => number === order.number),
  }
}
