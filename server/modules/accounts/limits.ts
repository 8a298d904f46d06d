import type { AttemptLimit } from "#platform/http/rateLimits"

/** For each route. It leaves room for a store's Wi-Fi, where many people share one address. */
export const callsPerNetwork: AttemptLimit = { name: "account-calls", attempts: 120, seconds: 60 }

export const passwordsPerAddress: AttemptLimit = { name: "passwords", attempts: 10, seconds: 15 * 60 }

/** Keeps a mailbox from being flooded, and holds guesses at its codes to 25 an hour. */
export const codesPerAddress: AttemptLimit = { name: "codes", attempts: 5, seconds: 60 * 60 }

/** Keeps one account from having codes sent to any number of mailboxes. */
export const emailChangesPerAccount: AttemptLimit = { name: "email-changes", attempts: 10, seconds: 60 * 60 }
