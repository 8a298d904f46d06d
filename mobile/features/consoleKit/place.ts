import type { Role } from "@zwirn/contract/accounts/user"
import type { Text } from "@zwirn/contract/language"
import { createContext, use, useEffect } from "react"

/** Stands in place of a record's id for the page that makes one. */
export const NEW_RECORD = "new"

export interface Place {
  section?: string
  recordId?: string
}

export interface Whereabouts extends Place {
  role: Exclude<Role, "customer">
  /** The title of the section whose record led to this one. */
  cameFrom?: Text
  /** Opens a record of this section or of another, or with no id the list alone. Asks first about unsaved changes. */
  open: (recordId: string | undefined, section?: string) => void
  /** The same without asking, for when the record has just been created or deleted. */
  moveOn: (recordId: string | undefined) => void
  /** Counts the caller as holding unsaved changes. Gives the way to stop. */
  holdUnsaved: () => () => void
}

export const ConsoleContext = createContext<Whereabouts | undefined>(undefined)

export function useConsole() {
  const whereabouts = use(ConsoleContext)
  if (!whereabouts) throw new Error("This part belongs inside the console")
  return whereabouts
}

/** While this is true, every way out of the record asks first. */
export function useUnsavedChanges(hasChanges: boolean) {
  const { holdUnsaved } = useConsole()
  useEffect(() => (hasChanges ? holdUnsaved() : undefined), [hasChanges, holdUnsaved])
}
