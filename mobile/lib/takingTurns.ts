/** Makes a queue: each task that it is given starts when the one before has ended, well or badly. */
export function takingTurns() {
  let last = Promise.resolve()
  return (task: () => Promise<void>) => (last = last.then(task, task))
}
