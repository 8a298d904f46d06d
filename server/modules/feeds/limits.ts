export const MAX_ROWS = 2_500_000
export const MAX_GIGABYTES = 4
export const MAX_FILE_BYTES = MAX_GIGABYTES * 1024 ** 3
export const MAX_ROW_BYTES = 1024 ** 2
export const MAX_QUANTITY = 1_000_000_000

/** The header is looked for in so many rows. */
export const HEAD_ROWS = 50

// A report counts everything, and lists so many refused rows, warnings of a kind, and changed rows of a kind.
export const LISTED_REFUSALS = 100_000
export const LISTED_WARNINGS = 100
export const LISTED_DIFFERENCES = 100
