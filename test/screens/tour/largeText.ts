import { readdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"

/** react-native-web reports a font scale of 1 for good. The tour's copy of the bundle asks the window. */
export async function letTourSetFontScale(build) {
  const scripts = (await readdir(build, { recursive: true })).filter((file) => file.endsWith(".js"))
  let isReplaced = false
  for (const script of scripts.map((file) => join(build, file))) {
    const code = await readFile(script, "utf8")
    isReplaced ||= code.includes("fontScale: 1,")
    await writeFile(script, code.replaceAll("fontScale: 1,", "fontScale: globalThis.fontScale ?? 1,"))
  }
  if (!isReplaced) throw new Error("The bundle no longer holds react-native-web's fixed font scale.")
}

/** Runs in the page. As on a phone, each text's size and line height grow up to its own limit, and no box does. */
export function enlargeText(fontScale) {
  const enlarged = new WeakSet()

  function enlargeNewTexts() {
    const texts = [
      ...document.querySelectorAll("[class*='css-text-'], [class*='css-textHasAncestor'], input, textarea"),
    ]
    const sizes = texts
      .filter((element) => !enlarged.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        const isFixed = window.tour.propOf(element, "allowFontScaling") === false
        const scale = isFixed
          ? 1
          : Math.min(fontScale, window.tour.propOf(element, "maxFontSizeMultiplier") || Infinity)
        return { element, "font-size": parseFloat(fontSize) * scale, "line-height": parseFloat(lineHeight) * scale }
      })
    for (const { element, ...properties } of sizes) {
      enlarged.add(element)
      for (const [name, pixels] of Object.entries(properties))
        if (pixels) element.style.setProperty(name, `${pixels}px`, "important")
    }
  }

  window.fontScale = fontScale
  visualViewport.dispatchEvent(new Event("resize"))
  enlargeNewTexts()
  new MutationObserver(enlargeNewTexts).observe(document.body, { childList: true, subtree: true })
}
