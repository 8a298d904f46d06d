import { useRef, useState } from "react"

/** Runs what a button stands for, one run at a time, and keeps why the last one failed. */
export function useAction() {
  // A second tap can come before the state has been drawn.
  const running = useRef(false)
  const [isRunning, setRunning] = useState(false)
  const [failure, setFailure] = useState<unknown>(null)

  function run(action: () => Promise<unknown>) {
    if (running.current) return
    running.current = true
    setRunning(true)
    setFailure(null)
    void action()
      .catch(setFailure)
      .finally(() => {
        running.current = false
        setRunning(false)
      })
  }

  return { run, isRunning, failure }
}
