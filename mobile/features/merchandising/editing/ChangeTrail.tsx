import type { AuditKind, TrailEntry } from "@zwirn/contract/audit/routes"
import { change, type Change } from "@zwirn/contract/editing"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { useFormats } from "@/lib/i18n/formats"
import { isFieldName, useFieldNames } from "./fieldNames"
import { useEditingTexts } from "./texts"

const AMOUNTS = ["price", "salePrice", "memberPrice", "amount", "minSubtotal"]
const INSTANTS = ["startsAt", "endsAt", "publishedAt"]
/** These are too long to show, or are stored as keys that would tell a person nothing. */
const ONLY_NAMED = [
  "description",
  "descriptionEn",
  "material",
  "makerContact",
  "image",
  "category",
  "fit",
  "family",
  "department",
]
const MAX_PARTS_NAMED = 2

/** Gathers the changes that are the same but for their part, such as one new price for all sizes. */
function gather(changes: Change[]) {
  const groups = new Map<string, Change & { parts: string[] }>()
  for (const { part, ...alike } of changes) {
    const key = JSON.stringify(alike)
    groups.set(key, { ...alike, parts: [...(groups.get(key)?.parts ?? []), ...(part ? [part] : [])] })
  }
  return [...groups.values()]
}

/** A record's audit trail, which says what each save changed. A new record has none. */
export function ChangeTrail({ kind, record }: { kind: AuditKind; record: { id: string } | undefined }) {
  const t = useEditingTexts()
  const nameOf = useFieldNames()
  const { money, dateAndTime } = useFormats()

  const named = (parts: string[]) =>
    parts.length > MAX_PARTS_NAMED ? t("variants", { count: parts.length }) : parts.join(", ")

  function show(field: string, value: unknown) {
    if (typeof value === "number") return AMOUNTS.includes(field) ? money(value) : value
    if (typeof value !== "string" || value === "") return "–"
    return INSTANTS.includes(field) ? dateAndTime(value) : value
  }

  function word({ field, parts, before, after }: Change & { parts: string[] }) {
    if (!isFieldName(field)) return []
    const name = parts.length > 0 ? `${nameOf(field)} (${named(parts)})` : nameOf(field)
    if (typeof after === "boolean") return `${name}: ${t(after ? "yes" : "no")}`
    const isList = [before, after].some((value) => typeof value === "object" && value !== null)
    if (isList || ONLY_NAMED.includes(field)) return t("fieldChanged", { field: name })
    return `${name}: ${show(field, before)} → ${show(field, after)}`
  }

  function describe({ details }: TrailEntry) {
    const changes = change.array().safeParse(details.changes).data ?? []
    const added = changes.flatMap(({ field, part, before }) => (field === "size" && before === undefined && part) || [])
    const lines = gather(changes.filter(({ before }) => before !== undefined)).flatMap(word)
    if (added.length > 0) lines.push(t("added", { parts: named(added) }))
    return lines.join("\n") || undefined
  }

  return record && <AuditTrail kind={kind} id={record.id} describe={describe} />
}
