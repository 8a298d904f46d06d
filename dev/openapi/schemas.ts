import { readdirSync } from "node:fs"
import { z } from "zod"

export type JsonSchema = z.core.JSONSchema.JSONSchema

const CONTRACT = new URL("../../contract/", import.meta.url)

function tidy({ jsonSchema }: { jsonSchema: JsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum
}

// Files and transformed values, which JSON Schema can't describe, are left open.
export function inputSchema(input: z.ZodType): JsonSchema {
  const { $schema, ...schema } = z.toJSONSchema(input, { io: "input", unrepresentable: "any", override: tidy })
  return schema
}

/**
 * Gives each object that the contract exports its own name, such as `Order`. Some are exported for this alone. Of two
 * with one name, the first has it.
 */
async function exportedNames() {
  const files = readdirSync(CONTRACT, { recursive: true, encoding: "utf8" })
  const named = new Map<string, z.ZodType>()
  for (const path of files.filter((name) => name.endsWith(".ts") && !name.includes("node_modules")).sort()) {
    const exported = (await import(new URL(path, CONTRACT).href)) as Record<string, unknown>
    for (const name of Object.keys(exported).sort()) {
      if (exported[name] instanceof z.ZodObject && !named.has(name)) named.set(name, exported[name])
    }
  }
  const names = z.registry<{ id: string }>()
  for (const [name, schema] of named) names.add(schema, { id: name.charAt(0).toUpperCase() + name.slice(1) })
  return names
}

/** The schema of each answer by its key, and the named parts that they refer to. */
export async function answerSchemas(answers: Record<string, z.ZodType>) {
  const all = z.toJSONSchema(z.object(answers), {
    unrepresentable: "any",
    metadata: await exportedNames(),
    override(part) {
      tidy(part)
      // A newer server may add to an answer.
      if (part.jsonSchema.additionalProperties === false) delete part.jsonSchema.additionalProperties
    },
  })
  const text = JSON.stringify(all).replaceAll("#/$defs/", "#/components/schemas/")
  const { properties, $defs } = JSON.parse(text) as Record<"properties" | "$defs", Record<string, JsonSchema>>
  return { answers: properties, named: $defs }
}
