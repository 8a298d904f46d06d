import type { FileAnswer } from "@zwirn/contract/route"

export interface FileSharer {
  /** Offers a file to be saved, printed or sent. */
  share(name: string, file: FileAnswer): Promise<void>
  /** Removes any copy that sharing left on the device. */
  forget(): void
}
