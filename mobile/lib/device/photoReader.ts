import type { Pixels } from "@zwirn/scanner"
import type { PictureRef } from "expo-camera"
import type { Cut, Size } from "../photoCuts"

/** The camera's picture, which is held in memory, or the address of the copy that the gallery's picker made. */
export type Photo = PictureRef | string

/** A photo that has been turned upright. */
export interface OpenPhoto extends Size {
  pixelsOf(cut: Cut): Promise<Pixels>
}

export interface PhotoReader {
  /** Opens a photo for as long as `work` takes. Afterwards the photo is gone, whether that succeeded or not. */
  consume<Result>(photo: Photo, work: (opened: OpenPhoto) => Promise<Result>): Promise<Result>
}
