import pLimit from "p-limit"
import sharp from "sharp"

// No picture is worked on twice, so a cache would only hold memory.
sharp.cache(false)

/** Runs one piece of work on a picture's pixels at a time, since each takes tens of megabytes. */
export const inPixelTurn = pLimit(1)
