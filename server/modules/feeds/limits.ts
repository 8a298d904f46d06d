export const MAX_ROWS = 2_500_000
export const MAX_GIGABYTES = 4
export const MAX_FILE_BYTES = MAX_GIGABYTES * 1024 ** 3
export const MAX_ROW_BYTES = 1024 ** 2
export const MAX_QUANTITY = 1_000_000_000

/** The header is looked for in so many rows. */
export const HEAD_ROWS = 50

/** A report counts all refused rows, and lists so many. */
export const MAX_LISTED_REFUSALS = 100_000
