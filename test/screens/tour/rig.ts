/** Runs in the page before the app: it fills the storage, spoils the screen's calls and offers `window.tour`. */
export function rigPage({ storage, apiUrl, calls, state, fault }) {
  localStorage.clear()
  Object.assign(localStorage, storage, { "dev.apiUrl": apiUrl })

  // In a browser a text gives way to its neighbours unasked. On a phone it needs `shrink`, or it pushes them out.
  const asOnPhone = new CSSStyleSheet()
  asOnPhone.replaceSync(":where([class*='css-text-']) { flex-shrink: 0; min-width: 0; max-width: 100% }")
  document.adoptedStyleSheets.push(asOnPhone)

  let underWay = 0
  let changedAt = 0
  let isOffline = false
  const touch = () => void (changedAt = performance.now())
  new MutationObserver(touch).observe(document, { childList: true, subtree: true, characterData: true })

  const spoil = {
    loading: () => new Promise(() => undefined),
    error: () => Promise.resolve(Response.json(fault, { status: 500 })),
    // From the screen's own call on, so that the steps that lead to it still work.
    offline() {
      isOffline = true
      return Promise.reject(new TypeError("Failed to fetch"))
    },
  }[state]

  const send = window.fetch
  window.fetch = (url, request) => {
    if (!String(url).startsWith(apiUrl)) return send(url, request)
    const call = `${request?.method} ${new URL(url).pathname}`
    if (spoil && (isOffline || calls.some((pattern) => new RegExp(pattern).test(call)))) {
      window.tour.hasSpoiled = true
      return spoil()
    }
    underWay++
    return send(url, request)
      .then((response) => (isOffline ? spoil() : response))
      .finally(() => {
        underWay--
        touch()
      })
  }

  const isInView = ({ top, left, bottom, right }) => top < innerHeight && left < innerWidth && bottom > 0 && right > 0
  const isBusy = () =>
    underWay > 0 ||
    !document.querySelector("#root [role]") ||
    document.fonts.status !== "loaded" ||
    [...document.images].some((image) => !image.complete && isInView(image.getBoundingClientRect()))

  let opener
  document.addEventListener("focusin", ({ target }) => {
    if (!document.querySelector("[aria-modal]")) opener = target
  })

  window.tour = {
    hasSpoiled: false,

    /** Another view may have drawn the control anew that opened the sheet. That one can't get the focus back. */
    openerLacksFocus: () => opener?.isConnected && document.activeElement !== opener,

    /** Waits until nothing has loaded or changed for a while. */
    async settle(quietMilliseconds) {
      touch()
      const giveUpAt = changedAt + 20_000
      while ((isBusy() || performance.now() - changedAt < quietMilliseconds) && performance.now() < giveUpAt)
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 30)))
    },

    /** A prop that only a phone acts on, such as `hitSlop`, from the components that made this very element. */
    propOf(element, name) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))]?.return
      for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return)
        if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name]
    },

    /** What matches on the open screen, or in the sheet that covers it. */
    shown(selector) {
      const front = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body
      return [...front.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
      )
    },

    /** Moves the largest scrolling area on by a screenful, or else back to its top. Tells whether it moved on. */
    scrollOn(mayGoOn) {
      const area = ({ clientWidth, clientHeight }) => clientWidth * clientHeight
      const [scroller] = window.tour
        .shown("div")
        .filter(
          (div) => div.scrollHeight > div.clientHeight + 24 && /auto|scroll/.test(getComputedStyle(div).overflowY),
        )
        .sort((a, b) => area(b) - area(a))
      if (!scroller) return false
      const goesOn = mayGoOn && scroller.scrollTop + scroller.clientHeight < scroller.scrollHeight - 24
      scroller.scrollTop = goesOn ? scroller.scrollTop + scroller.clientHeight - 24 : 0
      return goesOn
    },
  }
}
