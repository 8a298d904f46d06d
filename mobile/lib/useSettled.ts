import { useEffect, useState } from "react"

const PAUSE_MILLISECONDS = 250

/** Follows a value once it has stopped changing for a moment, as when someone pauses in typing. */
export function useSettled<Value>(value: Value) {
  const [settled, setSettled] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [value])
  return settled
}
