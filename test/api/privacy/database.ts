// Reads the database through its own catalogue, so that these checks cover tables that are added later.

/** Every row of every table in every schema, the job queue's too, as `{ table: rows }`. */
export async function allRows(db) {
  const tables = await db.all(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 'm') AND relnamespace::regnamespace::text !~ '^(pg_|information_schema)' ORDER BY 1`,
  )
  const contents = tables.map(
    ({ name }) => `(SELECT coalesce(jsonb_agg(t.* ORDER BY to_jsonb(t.*)), '[]') FROM ${name} t) AS "${name}"`,
  )
  return db.one(`SELECT ${contents.join(", ")}`)
}

const foreignKeys = (db) =>
  db.all(
    `SELECT conrelid::regclass::text AS child, confrelid::regclass::text AS parent,
            (SELECT json_agg(ARRAY[c.attname, p.attname]) FROM unnest(conkey, confkey) AS k (own, other)
             JOIN pg_attribute c ON c.attrelid = conrelid AND c.attnum = k.own
             JOIN pg_attribute p ON p.attrelid = confrelid AND p.attnum = k.other) AS columns
     FROM pg_constraint WHERE contype = 'f' ORDER BY 1, 2, conname`,
  )

/** A person's row and all that hangs on it by foreign keys. A table that could have such rows but has none is `[]`. */
export async function rowsOf(db, userId) {
  const [rows, keys] = [await allRows(db), await foreignKeys(db)]

  const tables = new Set(["users"])
  for (const table of tables) keys.filter(({ parent }) => parent === table).forEach(({ child }) => tables.add(child))

  const owned = new Map([[rows.users.find(({ id }) => id === userId), "users"]])
  for (const [row, table] of owned) {
    for (const { child, columns } of keys.filter(({ parent }) => parent === table)) {
      const refersToRow = (other) => columns.every(([own, key]) => other[own] === row[key])
      for (const other of rows[child].filter(refersToRow)) owned.set(other, child)
    }
  }
  return Object.fromEntries([...tables].map((table) => [table, rows[table].filter((row) => owned.has(row))]))
}

const plain = (text) => text.toLowerCase().replace(/\s/g, "")

/** The traces that a text holds, whatever their case and spaces. */
export const tracesIn = (text, traces) => traces.filter((trace) => plain(text).includes(plain(trace)))

/** A column's value as text, with bytes decoded and with what the server has sealed opened. */
const readable = (value, secrets) =>
  JSON.stringify(value, (_key, part) => {
    if (typeof part !== "string") return part
    if (part.startsWith("\\x")) return Buffer.from(part.slice(2), "hex").toString()
    if (!/^[\w+/=]{40,}$/.test(part)) return part
    try {
      return secrets.unseal(part)
    } catch {
      return part
    }
  })

/** Searches every column of every table. Gives `{ table, column, trace }` for each find. */
export async function search({ db, secrets }, traces) {
  return Object.entries(await allRows(db)).flatMap(([table, rows]) =>
    rows
      .flatMap(Object.entries)
      .flatMap(([column, value]) =>
        tracesIn(readable(value, secrets), traces).map((trace) => ({ table, column, trace })),
      ),
  )
}
