/** The side of the square after which every fabric repeats. A power of two, so that a bit mask wraps around it. */
export const tileSize = 512

/** The value in a weave's tile that leaves the colour as it is. */
export const neutralWeave = 128
