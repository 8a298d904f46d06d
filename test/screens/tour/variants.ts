export const STATES = ["full", "empty", "loading", "error", "offline"]
export const LANGUAGES = ["de", "en"]

/** In the order of a visit. Large text comes last, because it isn't undone. */
export const VIEWS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
  wide: { width: 1440, height: 900 },
  large: { width: 390, height: 844, fontScale: 2 },
}

export function statesOf({ calls, empty }) {
  const has = { full: true, empty, loading: calls, error: calls, offline: calls }
  return STATES.filter((state) => has[state])
}

export const viewsOf = ({ name }) =>
  Object.keys(VIEWS).filter((view) => view !== "wide" || !name.startsWith("console/"))
