import type { Brightness } from "@/lib/device/brightness"

/** A page can't change the screen, so it only marks what a phone would do. */
export const markedBrightness: Brightness = {
  raise() {
    document.documentElement.setAttribute("data-brightness", "full")
    return () => document.documentElement.removeAttribute("data-brightness")
  },
}
