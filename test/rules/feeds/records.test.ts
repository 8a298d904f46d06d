import { dialect, readRecords } from "@zwirn/server/modules/feeds/records"
import { parse } from "csv-parse/sync"
import * as fc from "fast-check"
import { expect, test } from "vitest"

const cell = fc.constantFrom("", "a", "ä b", " c ", '""', '"d"', '"e;f"', '"g""h"', '"i\nj"', '5" k', '"l" m', ' "n"')
const line = fc.tuple(fc.array(cell, { minLength: 1, maxLength: 3 }), fc.constantFrom("\n", "\r\n", "\r"))
const text = fc
  .tuple(fc.array(line), cell)
  .map(([lines, last]) => lines.map(([cells, end]) => cells.join(";") + end).join("") + last)

const trimmed = (records) => records.map((cells) => cells.map((one) => one.trim()))

async function* inPieces(whole, size) {
  for (let start = 0; start < whole.length; start += size) yield whole.slice(start, start + size)
}

test("splitting simple lines gives what the parser gives, wherever the file's pieces end", () =>
  fc.assert(
    fc.asyncProperty(text, fc.integer({ min: 1, max: 20 }), async (whole, size) => {
      const records = []
      for await (const batch of readRecords(inPieces(whole, size), ";", { row: 1, cells: ["a", "b"] }))
        records.push(...batch)
      expect(trimmed(records)).toEqual(trimmed(parse(whole, dialect(";"))))
    }),
    { numRuns: 1000 },
  ))
