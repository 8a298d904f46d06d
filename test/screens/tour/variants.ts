export const STATES = ["full", "empty", "loading", "error", "offline"]
export const LANGUAGES = ["de", "en"]

/** In the order of a visit. Large text comes last, because it isn't undone. */
export const VIEWS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 1024, height: 768, insets: { top: 24, bottom: 20 } },
  wide: { width: 1440, height: 900, insets: { top: 0, bottom: 0 } },
  large: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
}

export function statesOf({ calls, empty }) {
  const has = { full: true, empty, loading: calls, error: calls, offline: calls }
  return STATES.filter((state) => has[state])
}

export const viewsOf = ({ name }) =>
  Object.keys(VIEWS).filter((view) => view !== "wide" || !name.startsWith("console/"))
