export interface PickedFile {
  name: string
  /** In bytes. */
  size: number
  /** Reads a part, so that a large file need not fit into memory. The last part may be shorter. */
  read(start: number, length: number): Promise<Uint8Array>
  /** Removes the copy that picking made. */
  discard(): void
}

/** Gives nothing if the person changes their mind. */
export type FilePicker = () => Promise<PickedFile | undefined>
