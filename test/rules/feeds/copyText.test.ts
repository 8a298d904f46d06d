import { CopyText } from "@zwirn/server/modules/feeds/copyText"
import { expect, test } from "vitest"

function written(...values) {
  const text = new CopyText()
  text.addRow(120, Object.keys(values), values)
  return String(text.take())
}

test("each kind of value is written as COPY reads it", () => {
  const row = written(0, 1_000_000_000, -8.5, true, false, undefined, "", "\\N", "a\tb\r\nä", ['5" x', "\\"])
  expect(row.split("\t")).toEqual([
    ...["120", "0", "1000000000", "-8.5", "t", "f", "\\N", "", "\\\\N", "a\\tb\\r\\nä"],
    `${String.raw`{"5\\" x","\\\\"}`}\n`,
  ])
})

test("nothing is lost of rows that are longer than the buffer", () => {
  const cells = ["€".repeat(50_000), ...Array(30_000).fill("x".repeat(24)), "😀".repeat(200_000)]
  expect(written(...cells)).toBe(`120\t${cells.join("\t")}\n`)
})
