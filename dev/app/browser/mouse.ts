const DRAG_PIXELS = 10

const scrollsSideways = (target: EventTarget): target is HTMLElement =>
  target instanceof HTMLElement && getComputedStyle(target).overflowX === "auto"

/** Has the mouse act as a finger does: a drag moves a rail, and never ends as a tap. */
export function swipeByMouse() {
  let start: { x: number; rail?: HTMLElement; scrollLeft: number } | undefined
  let hasDragged = false
  const on = <Type extends keyof DocumentEventMap>(type: Type, listener: (event: DocumentEventMap[Type]) => void) =>
    document.addEventListener(type, listener, { capture: true })

  on("pointerdown", (event) => {
    const rail = event.composedPath().find(scrollsSideways)
    start = event.pointerType === "mouse" ? { x: event.clientX, rail, scrollLeft: rail?.scrollLeft ?? 0 } : undefined
    hasDragged = false
  })
  on("pointermove", ({ buttons, clientX }) => {
    if (!start || buttons === 0) return
    hasDragged ||= Math.abs(clientX - start.x) > DRAG_PIXELS
    if (hasDragged && start.rail) start.rail.scrollLeft = start.scrollLeft + start.x - clientX
  })
  on("selectstart", (event) => start?.rail && event.preventDefault())
  // A click by the keyboard has no `detail`.
  on("click", (event) => hasDragged && event.detail > 0 && event.stopPropagation())
}
