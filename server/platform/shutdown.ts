/** Lets calls and jobs finish. It stops once, since npm passes on a signal that the terminal has already sent. */
export function stopOnSignal(stop: () => Promise<void>) {
  let stopping: Promise<void> | undefined
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0))
    })
  }
}
