/** Turns the picker's copy of a photo into an upright JPEG in base64, and leaves no file behind. */
export type PhotoShrinker = (uri: string, maxPixels: number) => Promise<string>
