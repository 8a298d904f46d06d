/** Brands that differ only in letter case or spacing are one. */
export const brandKey = (name: string) => name.normalize("NFC").trim().replace(/\s+/g, " ").toUpperCase().toLowerCase()
