import { usePreventRemove, useRoute } from "@react-navigation/native"
import { useCallback, useEffect, useEffectEvent, useState } from "react"
import type { Place } from "@/features/consoleKit/place"
import { useGo } from "@/lib/navigation/useGo"
import { useAskToDiscard } from "@/ui/forms/useLeaveGuard"

interface Visit extends Place {
  /** The record in another section that led here, and to which "back" returns. */
  origin?: Visit
}

/** Where the console is. The rail, the lists, the back button and links all pass its one guard of unsaved changes. */
export function useGuardedPlace({ section, recordId }: Place, isStacked: boolean) {
  const go = useGo()
  const { key } = useRoute()
  const askToDiscard = useAskToDiscard()
  const [visit, setVisit] = useState<Visit>({ section, recordId })
  const [unsavedCount, setUnsavedCount] = useState(0)

  const holdUnsaved = useCallback(() => {
    setUnsavedCount((count) => count + 1)
    return () => setUnsavedCount((count) => count - 1)
  }, [])

  const guarded = (leave: () => void) => (unsavedCount > 0 ? askToDiscard(leave) : leave())
  const isHere = (place: Place) => place.section === visit.section && place.recordId === visit.recordId

  function moveTo(next: Visit) {
    setVisit(next)
    go.setParams({ section: next.section, recordId: next.recordId })
  }

  const ownRoute = () => go.getState().routes.find((route) => route.key === key)

  // An answer can arrive after its record has been left, and must not lead away from the next one.
  function moveOn(recordId: string | undefined) {
    if (isHere((ownRoute()?.params ?? {}) as Place))
      moveTo({ ...visit, recordId, origin: recordId ? visit.origin : undefined })
  }

  function askToMove(next: Visit) {
    if (!isHere(next)) guarded(() => moveTo(next))
  }

  // A link has changed the address already, so that is put back until the move is certain.
  const followLink = useEffectEvent(() => {
    const route = ownRoute()
    const next = (route?.params ?? {}) as Place
    if (!route || isHere(next)) return
    moveTo(visit)
    askToMove({ section: next.section, recordId: next.recordId })
  })
  useEffect(() => go.addListener("state", () => followLink()), [go])

  const above = visit.recordId ? { section: visit.section } : {}
  const behind = visit.origin ?? (isStacked && visit.section ? above : undefined)

  // Android's back button is GO_BACK, and the swipe on iOS is POP.
  usePreventRemove(unsavedCount > 0 || behind !== undefined, ({ data: { action } }) => {
    if (behind && ["GO_BACK", "POP"].includes(action.type)) askToMove(behind)
    else guarded(() => go.dispatch(action))
  })

  return { visit, moveTo, moveOn, askToMove, holdUnsaved }
}
