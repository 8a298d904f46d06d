// Each function runs in the page, and gives what is wrong with the open screen.

export function faultsOfLayout() {
  const SLACK = 1.5
  const range = document.createRange()
  const quote = (text) => `"${text.trim().slice(0, 60)}"`

  function clipping(element) {
    range.selectNodeContents(element)
    const own = element.getBoundingClientRect()
    const isShortenedOnPurpose = window.tour.propOf(element, "numberOfLines") > 0
    const { left, right } = isShortenedOnPurpose ? own : range.getBoundingClientRect()
    let scrollsX = false
    let scrollsY = getComputedStyle(element).display === "inline"

    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box)
      const edge = box.getBoundingClientRect()
      scrollsX ||= /auto|scroll/.test(style.overflowX)
      scrollsY ||= /auto|scroll/.test(style.overflowY)
      const clips = style.overflowX !== "visible"
      if (!clips && style.backgroundColor === "rgba(0, 0, 0, 0)") continue
      // Such as a carousel's other slides.
      if (clips && (right <= edge.left || left >= edge.right)) return
      if (!scrollsX && (left < edge.left - SLACK || right > edge.right + SLACK))
        return right > innerWidth + SLACK ? "wider than the screen" : "wider than its box"
      if (!scrollsY && (own.top < edge.top - SLACK || own.bottom > edge.bottom + SLACK)) return "higher than its box"
    }
  }

  // A longer word fills a whole line at 200 %, and has to break somewhere.
  const brokenWords = (node) =>
    [...node.data.matchAll(/(?<![^\s(-])[\p{L}\d,]{2,22}(?![^\s.:)-])/gu)].filter(({ 0: word, index }) => {
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      return new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size > 1
    })

  const textFaults = window.tour.shown("[class*='css-text']:not([aria-hidden] *)").flatMap((element) => {
    const nodes = [...element.childNodes].filter((node) => node instanceof Text && /[\p{L}\d]/u.test(node.data))
    if (nodes.length === 0) return []
    const fault = clipping(element)
    const words = nodes.flatMap(brokenWords).map(([word]) => `broken inside a word: ${quote(word)}`)
    return fault ? [`${fault}: ${quote(element.textContent)}`, ...words] : words
  })

  const roles = ["button", "link", "tab", "checkbox", "radio", "switch"].map((role) => `[role=${role}]`)
  const controlFaults = window.tour.shown(`:is(${roles}, input, textarea):not([aria-hidden] *)`).flatMap((control) => {
    const { width, height } = control.getBoundingClientRect()
    const slop = window.tour.propOf(control, "hitSlop") ?? 0
    const reach = (...sides) =>
      sides.reduce((sum, side) => sum + (typeof slop === "number" ? slop : (slop[side] ?? 0)), 0)
    const name = quote(control.ariaLabel ?? control.textContent)
    if (width > innerWidth + SLACK) return [`wider than the screen: ${name}`]
    const smallest = Math.min(width + reach("left", "right"), height + reach("top", "bottom"))
    return smallest < 43.5 ? [`a touch target of ${Math.round(smallest)}: ${name}`] : []
  })

  const pageFaults = document.documentElement.scrollWidth > innerWidth ? ["the page scrolls sideways"] : []
  return [...textFaults, ...controlFaults, ...pageFaults]
}

/** What scrolls may pass under the system's bars. */
export function faultsOfSafeArea({ top, bottom }) {
  const scrolls = (box) => box && (/auto|scroll/.test(getComputedStyle(box).overflowY) || scrolls(box.parentElement))
  return window.tour.shown("[tabindex='0'][aria-label], input").flatMap((control) => {
    const edge = control.getBoundingClientRect()
    const isClear = edge.top >= top - 1 && edge.bottom <= innerHeight - bottom + 1
    return isClear || scrolls(control) ? [] : `under the status bar or the home bar: "${control.ariaLabel}"`
  })
}

export function faultsOfWording() {
  const RAW = {
    "an id": /[\da-f]{8}-[\da-f]{4}-[\da-f]{4}/,
    "an ISO date": /\b\d{4}-\d\d-\d\d(?![\d-]|\S*\.[a-z]{3})/,
    "an enum value or a text's key": /(?<![\w@.-])[a-z]+(_[a-z]+)+(?![\w@.-])|^[a-z]+([A-Z][a-z]+)+$/,
    "a missing value": /\b(undefined|null|NaN|Invalid Date)\b|\[object|\{\{/,
  }
  const texts = window.tour
    .shown("[class*='css-text'], [aria-label]")
    .flatMap((element) => [element.ariaLabel, element.value, element.children.length === 0 && element.textContent])
  return texts
    .filter(Boolean)
    .flatMap((text) =>
      Object.keys(RAW).flatMap((kind) => (RAW[kind].test(text) ? `${kind}: "${text.slice(0, 80)}"` : [])),
    )
}

/** For a screen whose calls have failed. The header and the tabs are always there, and don't count. */
export function faultsOfDeadEnd({ top }) {
  const HEADER_HEIGHT = 56
  if (window.tour.shown("[role=progressbar]").length > 0) return ["still loading"]
  const ways = window.tour
    .shown(":is([role=button], [role=link]):not([aria-disabled=true], [aria-label=Schließen], [aria-label=Close])")
    .filter((control) => control.getBoundingClientRect().top >= top + HEADER_HEIGHT)
  return ways.length === 0 ? ["no way on"] : []
}
