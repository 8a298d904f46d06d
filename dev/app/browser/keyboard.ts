const ROLES_BY_KEY: Record<string, string[] | undefined> = {
  Enter: ["link"],
  " ": ["checkbox", "radio", "switch", "tab"],
}

/** react-native-web leaves these keys to the browser, which acts on them only for its own elements. */
export function pressControlsByKey() {
  document.addEventListener(
    "keydown",
    (event) => {
      const { target, key } = event
      if (!(target instanceof HTMLElement) || !ROLES_BY_KEY[key]?.includes(target.role ?? "")) return
      event.preventDefault()
      if (!event.repeat) target.click()
    },
    { capture: true },
  )
}
