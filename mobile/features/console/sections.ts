import type { ConsoleSection } from "./section"

const agent: ConsoleSection[] = []

const merchandiser: ConsoleSection[] = []

/** In the rail's order. */
export const sectionsOf = { agent, merchandiser }
