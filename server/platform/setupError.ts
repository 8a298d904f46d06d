/** A fault that the person at the terminal can mend. It is printed as one line, without a stack. */
export class SetupError extends Error {}

/** Runs a command's entry point. */
export async function runCommand(command: () => Promise<void>) {
  try {
    await command()
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error)
    process.exit(1)
  }
}
