import { formatAmount } from "@zwirn/contract/money"
import type { Claim } from "@zwirn/contract/receipts/claim"
import { writeDate } from "@zwirn/contract/typedDate"
import sharp from "sharp"

const row = (y: number, label: string, value: string) =>
  `<text x="210" y="${y}">${label}</text><text x="690" y="${y}" text-anchor="end">${value}</text>`

/** A till's receipt that lies on a table, as a JPEG. */
export function drawReceipt(storeName: string, receipt: Pick<Claim, "purchaseDate" | "receiptNumber" | "amount">) {
  const amount = formatAmount(receipt.amount, "de")
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="monospace" font-size="28" fill="#333">
      <rect width="900" height="1200" fill="#8C7B69"/>
      <g transform="rotate(-2 450 600)">
        <path d="M170 90h560v1000${"l-14 14l-14 -14".repeat(20)}z" fill="#FBFAF6"/>
        <g text-anchor="middle">
          <text x="450" y="230" font-size="64" font-weight="bold" letter-spacing="12">ZWIRN</text>
          <text x="450" y="290">${storeName}</text>
          <text x="450" y="980">Vielen Dank!</text>
        </g>
        <path d="M210 350h480M210 540h480M210 860h480" stroke="#333" stroke-width="2" stroke-dasharray="10 8"/>
        ${row(425, "Datum", writeDate(receipt.purchaseDate))}${row(480, "Bon-Nr.", receipt.receiptNumber)}
        ${row(620, "Bekleidung", amount)}<g font-weight="bold">${row(730, "SUMME EUR", amount)}</g>
        ${row(785, "Kartenzahlung", amount)}
      </g>
    </svg>`
  return sharp(Buffer.from(drawing)).jpeg().toBuffer()
}
