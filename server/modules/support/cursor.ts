/** The column that marks a row's place in a list along one of the times of `tickets t`. */
export const cursorAlong = (time: "last_message_at" | "status_since") =>
  `(extract(epoch FROM t.${time}) * 1000)::bigint || '-' || t.serial AS cursor`

/** The time and the serial number after which a list goes on. */
export function readCursor(cursor: string | undefined) {
  if (!cursor) return [null, null]
  const [milliseconds, serial] = cursor.split("-")
  return [new Date(Number(milliseconds)), serial]
}
