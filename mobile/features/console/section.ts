import type { Text } from "@zwirn/contract/language"
import type { ComponentType } from "react"
import type { IconName } from "@/ui/primitives/Icon"

export interface ConsoleSection {
  /** Its part of the link `console/<name>/<record>`. */
  name: string
  /** At most 13 letters, to fit the rail. */
  title: Text
  icon: IconName
  Screen: ComponentType
  /** How much work is waiting there. */
  useWaiting?: () => number | undefined
}
