/**
 * Spreads a discount over single pieces in proportion to their prices, by largest remainder.
 * Gives the shares of each line's pieces.
 */
export function spreadDiscount(discount: number, lines: { price: number; quantity: number }[]) {
  // A discount times a price can pass 2^53.
  const subtotal = BigInt(lines.reduce((sum, { price, quantity }) => sum + price * quantity, 0) || 1)
  const piecesByLine = lines.map(({ price, quantity }) => {
    const weighted = BigInt(discount) * BigInt(price)
    return Array.from({ length: quantity }, () => ({
      share: Number(weighted / subtotal),
      remainder: Number(weighted % subtotal),
    }))
  })

  const pieces = piecesByLine.flat().sort((a, b) => b.remainder - a.remainder)
  const centsLeft = discount - pieces.reduce((sum, { share }) => sum + share, 0)
  for (const piece of pieces.slice(0, centsLeft)) piece.share++
  return piecesByLine.map((line) => line.map(({ share }) => share))
}
