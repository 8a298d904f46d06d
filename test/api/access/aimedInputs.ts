import { sampleInput } from "./sampleInput"

/** An input for each of a person's rows, with that row's keys in the path and in every field that takes an id or a key. */
export function inputsAimedAt(route, rowsByTable, { deviceId }) {
  const rows = Object.values(rowsByTable).flat()
  const ownIds = new Set(rows.map(({ id }) => id).filter((id) => typeof id === "string"))

  function keyOf(row, field) {
    if (field === "deviceId") return deviceId
    const value = row[field.replace(/[A-Z]/g, "_$&").toLowerCase()]
    if (/(^id|Id)s?$/.test(field)) return [value, row.id].find((id) => ownIds.has(id))
    return field.endsWith("Key") || route.path.includes(`:${field}`) ? value : undefined
  }

  const inputs = new Map()
  for (const row of rows) {
    const used = {}
    const input = sampleInput(route.input, (field) => (used[field] = keyOf(row, field)))
    inputs.set(JSON.stringify(used), input)
  }
  return [...inputs.values()]
}
