const collator = new Intl.Collator("de")

/** From A to Z as a German reader expects it, whatever the database's locale. */
export const compareNames = (left: string, right: string) => collator.compare(left, right)
