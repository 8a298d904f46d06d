export type Value = string | number | boolean | string[] | undefined

const [TAB, NEWLINE, SPACE, ZERO, BACKSLASH, TILDE] = [0x09, 0x0a, 0x20, 0x30, 0x5c, 0x7e]
const SHORT_TEXT = 24
const MESSAGE_BYTES = 64 * 1024
const ESCAPES: Record<string, string> = { "\t": "\\t", "\n": "\\n", "\r": "\\r" }

const escaped = (text: string) => text.replace(/[\\\t\n\r]/g, (mark) => ESCAPES[mark] ?? "\\\\")
const arrayText = (list: string[]) => `{${list.map((entry) => `"${entry.replace(/["\\]/g, "\\$&")}"`).join(",")}}`

/** Rows in the text format of COPY. Joining them as strings makes reading a stock feed a quarter slower. */
export class CopyText {
  private bytes = Buffer.allocUnsafe(2 * MESSAGE_BYTES)
  private length = 0

  addRow<Column extends string>(number: number, columns: Column[], values: Partial<Record<Column, Value>>) {
    this.add(number)
    for (const column of columns) {
      this.bytes[this.length++] = TAB
      this.add(values[column])
    }
    this.bytes[this.length++] = NEWLINE
  }

  get isWorthSending() {
    return this.length >= MESSAGE_BYTES
  }

  /** Gives the rows that have been added since the last call. */
  take() {
    const taken = Buffer.from(this.bytes.subarray(0, this.length))
    this.length = 0
    return taken
  }

  private add(value: Value) {
    this.makeRoom(SHORT_TEXT)
    if (value === undefined) this.addMarks("\\N")
    else if (typeof value === "boolean") this.addMarks(value ? "t" : "f")
    else if (typeof value === "string") this.addText(value)
    else if (Array.isArray(value)) this.addText(arrayText(value))
    else if (Number.isSafeInteger(value) && value >= 0) this.addDigits(value)
    else this.addText(String(value))
  }

  private addMarks(ascii: string) {
    for (let index = 0; index < ascii.length; index++) this.bytes[this.length++] = ascii.charCodeAt(index)
  }

  private addDigits(number: number) {
    if (number >= 10) this.addDigits(Math.floor(number / 10))
    this.bytes[this.length++] = ZERO + (number % 10)
  }

  private addText(text: string) {
    if (text.length <= SHORT_TEXT && this.addIfPlain(text)) return
    // No character takes more bytes, escaped or not.
    this.makeRoom(3 * text.length)
    this.length += this.bytes.write(escaped(text), this.length)
  }

  private addIfPlain(text: string) {
    const { bytes, length } = this
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index)
      if (code < SPACE || code > TILDE || code === BACKSLASH) return false
      bytes[length + index] = code
    }
    this.length += text.length
    return true
  }

  /** For a value, and the separator after it. */
  private makeRoom(size: number) {
    if (this.length + size >= this.bytes.length) this.bytes = Buffer.concat([this.bytes], 2 * (this.length + size))
  }
}
