import type { BackgroundTask } from "./backgroundTask"
import type { Brightness } from "./brightness"
import type { FilePicker } from "./filePicker"
import type { FileSharer } from "./fileSharer"
import type { PhotoReader } from "./photoReader"
import type { PhotoShrinker } from "./photoShrinker"
import type { Printer } from "./printer"
import type { PushChannel } from "./pushChannel"
import type { TokenStore } from "./tokenStore"

/** The parts of a phone that the app knows only by their interface. */
export interface Device {
  tokenStore: TokenStore
  fileSharer: FileSharer
  pickFile: FilePicker
  printer: Printer
  photoReader: PhotoReader
  shrinkPhoto: PhotoShrinker
  brightness: Brightness
  pushChannel: PushChannel
  backgroundTask: BackgroundTask
  /** Opens the phone's settings for this app, where a refused permission can be given. */
  openSettings(): Promise<void>
  shareText(message: string): Promise<void>
}

/** What an entry point hands to `createApp`. */
export interface AppParts extends Device {
  apiUrl: string
}

let installed: AppParts | undefined

export function installParts(given: AppParts) {
  installed = given
}

export function parts(): AppParts {
  if (!installed) throw new Error("createApp has not been called")
  return installed
}
