/** Raise this when the same texts would give other terms. Stored ones are then made anew. */
export const TERMS_VERSION = 2

/** A term is a mark and a stem. The mark says how the word belongs to the piece, and so how well it matches. */
export const MARK = {
  /** Its brand as a whole, in that very form. */
  brand: "b",
  brandWord: "r",
  /** A word of its name. */
  word: "w",
  /** A synonym of such a word, or a part of one that says what the piece is or is like. */
  part: "p",
  /** Its category, wider kind, material or fit. */
  kind: "k",
  /** A garment that its name only mentions, as in Gürteltasche, or a guessed start of a word. */
  mention: "m",
  /** A colour, department or garment as part of a proper name, in that very form. */
  literal: "l",
  /** A word of its description. */
  text: "t",
  colourName: "n",
  shade: "s",
  family: "f",
  department: "d",
} as const

export type Mark = (typeof MARK)[keyof typeof MARK]

export interface Term {
  mark: Mark
  stem: string
  /** As the catalogue writes it, if a typing error may be corrected to it. */
  spelling?: string
}

/** A term in a tsvector or tsquery. Stems hold only letters and digits, so it needs no quotes. */
export const lexeme = ({ mark, stem }: Term) => `${mark}_${stem}`
