import { useState } from "react"

/** An ended session empties the cache, and a form has to outlast that with all that was typed into it. */
export function useLastAnswer<Data>(data: Data | undefined) {
  const [last, setLast] = useState(data)
  if (data && data !== last) setLast(data)
  return data ?? last
}
