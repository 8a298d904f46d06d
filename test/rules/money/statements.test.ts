import { readStatements } from "@zwirn/server/modules/banking/statements/camt"
import { expect, test } from "vitest"
import { devEnvironment } from "../../../dev/server/devSettings"
import { statementOf } from "../../api/banking/bank"

const clean = statementOf([{ amount: 4990, name: "Jörg Müller", text: "Z-100001 für Kleid" }])

/** After its first line the file arrives byte by byte, so that letters and names are torn apart. */
async function* arriving(bytes) {
  yield bytes.subarray(0, 60)
  for (const byte of bytes.subarray(60)) yield Uint8Array.of(byte)
}
const movementsIn = async (file) => (await readStatements(arriving(Buffer.from(file))))[0].movements

test.each([
  ["a byte order mark and CRLF", `\uFEFF${clean.replaceAll("\n", "\r\n")}`],
  ["Latin-1, as declared", Buffer.from(clean.replace("UTF-8", "ISO-8859-1"), "latin1")],
  ["namespace prefixes", clean.replace(/<(\/?)(?=[A-Z])/g, "<$1ns2:")],
  ["character references", clean.replaceAll("ü", "&#xFC;")],
  ["an empty line before it", `\n${clean}`],
  ["a name in CDATA", clean.replace("Jörg Müller", "<![CDATA[Jörg]]> Müller")],
  ["five decimals", clean.replaceAll("49.90", "49.90000")],
  ["one decimal", clean.replaceAll("49.90", "49.9")],
  ["a time of booking", clean.replace("<BookgDt><Dt>2027-03-01</Dt>", "<BookgDt><DtTm>2027-03-01T09:00:00</DtTm>")],
  ["version 2's elements", clean.replace(/<\/?Pty>/g, "").replace("<Cd>BOOK</Cd>", "BOOK")],
])("a statement reads the same with %s", async (_quirk, file) => {
  expect(await movementsIn(file)).toMatchObject([{ amount: 4990, name: "Jörg Müller" }])
  expect(await movementsIn(file)).toEqual(await movementsIn(clean))
})

test.each([
  ["ZIP archive", "PK\u0003\u0004"],
  ["not complete XML", clean.slice(0, -40)],
  ["not complete XML", "Buchungstag;Betrag\n01.03.2027;49,90"],
  ["not in the encoding", Buffer.from(clean, "latin1")],
  ["not a camt.053", clean.replaceAll("BkToCstmrStmt", "BkToCstmrAcctRpt")],
  ["Entry 1", clean.replaceAll("49.90", "49,90")],
  ["Entry 1", clean.replaceAll("49.90", "49.905")],
  ["not complete XML", ""],
  ["not complete XML", clean.replace("<Document", '<!DOCTYPE a [<!ENTITY b "c">]>$&').replace("Kleid", "&b;")],
])("a file is refused with the cause: %s", (cause, file) => expect(movementsIn(file)).rejects.toThrow(cause))

test("a batch whose parts don't add up is not taken apart", async () => {
  const file = statementOf([{ amount: 500, parts: [{ amount: 200, text: "Z-100001" }, { amount: 200 }] }])
  expect(await movementsIn(file)).toMatchObject([{ amount: 500, text: "" }])
})

test.each([
  ["Dbtr", "Cdtr"],
  ["Cdtr", "Dbtr"],
])("a refund that came back is from the customer, if the bank names the shop as %s", async (shops, customers) => {
  const iban = "DE02120300000000202051"
  const party = (role, name, account) =>
    `<${role}><Nm>${name}</Nm></${role}><${role}Acct><Id><IBAN>${account}</IBAN></Id></${role}Acct>`
  const parties = party(shops, "Zwirn", devEnvironment.RETAILER_IBAN) + party(customers, "Jörg", iban)
  const file = statementOf([{ amount: 500, isReturn: true }]).replace(/(?<=<RltdPties>).*(?=<\/RltdPties>)/, parties)
  expect(await movementsIn(file)).toMatchObject([{ name: "Jörg", iban }])
})

test("an account outside SEPA is none that a refund file could pay", async () => {
  const file = statementOf([{ amount: 500, iban: "TR330006100519786457841326" }])
  expect(await movementsIn(file)).toMatchObject([{ amount: 500, iban: null }])
})
