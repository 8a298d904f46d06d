/** The digit that completes the first twelve of an EAN-13. */
export function eanCheckDigit(digits: string): number {
  let sum = 0
  for (let place = 0; place < 12; place++) sum += Number(digits[place]) * (place % 2 === 0 ? 1 : 3)
  return (10 - (sum % 10)) % 10
}

export const withCheckDigit = (twelveDigits: string) => `${twelveDigits}${eanCheckDigit(twelveDigits)}`

export type EanReading = { ean: string; fault?: undefined } | { ean?: undefined; fault: "shape" | "check_digit" }

/** Reads a code as it is printed or typed. A UPC-A, and a GTIN-14 that starts with 0, mean the same EAN-13. */
export function readEan(text: string): EanReading {
  const digits = text.replace(/[\s-]/g, "")
  if (!/^(\d{12,13}|0\d{13})$/.test(digits)) return { fault: "shape" }
  const ean = digits.padStart(13, "0").slice(-13)
  return eanCheckDigit(ean) === Number(ean[12]) ? { ean } : { fault: "check_digit" }
}

/** Groups the digits as a label prints them: 4 006381 333931. */
export const formatEan = (ean: string) => `${ean.slice(0, 1)} ${ean.slice(1, 7)} ${ean.slice(7)}`
