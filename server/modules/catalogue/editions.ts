import type { Transaction } from "#platform/database/database"

/** Tells all processes that the menus which they keep are outdated. */
export const startEdition = (tx: Transaction) => tx.run("SELECT nextval('listing_editions')")

export const EDITION = "SELECT last_value AS edition FROM listing_editions"
