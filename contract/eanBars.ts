/** An EAN-13 is measured in modules: the width of its narrowest bar. */
export const CODE_MODULES = 95
/** A till needs 11 empty modules on the left and 7 on the right. */
export const QUIET_MODULES = 11

/** The widths of each digit's four stripes. */
export const STRIPES = ["3211", "2221", "2122", "1411", "1132", "1231", "1114", "1312", "1213", "3112"]

/** The first digit isn't drawn: it says which of the next six are mirrored. */
export const MIRRORED = "000000 001011 001101 001110 010011 011001 011100 010101 010110 011010".split(" ")

const [EDGE_GUARD, CENTRE_GUARD] = ["111", "11111"]

/** The black bars of an EAN-13, in modules. */
export function barsOf(ean: string) {
  const [first = 0, ...drawn] = [...ean].map(Number)
  const digits = drawn.map((digit, place) => {
    const stripes = [...(STRIPES[digit] ?? "")]
    return (MIRRORED[first]?.[place] === "1" ? stripes.reverse() : stripes).join("")
  })
  const widths = [EDGE_GUARD, ...digits.slice(0, 6), CENTRE_GUARD, ...digits.slice(6), EDGE_GUARD].join("")

  let end = 0
  return [...widths]
    .map(Number)
    .map((width) => ({ start: (end += width) - width, width }))
    .filter((_, index) => index % 2 === 0)
}
