export interface Brightness {
  /** Turns the screen up fully. Gives the way back to what it was. */
  raise(): () => void
}
