/** The reduction against the struck-through price, rounded down so that it never promises too much. */
export const percentOff = (price: number, referencePrice: number) =>
  Math.floor(((referencePrice - price) * 100) / referencePrice)
