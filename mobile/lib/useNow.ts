import { useEffect, useState } from "react"

const TICK_MILLISECONDS = 30_000

/** The present, to the minute, for a screen that says how old something is or whether a door is open. */
export function useNow() {
  const [now, setNow] = useState(() => new Date())
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MILLISECONDS)
    return () => clearInterval(timer)
  }, [])
  return now
}
