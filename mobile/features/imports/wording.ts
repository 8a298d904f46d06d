import { departmentNames } from "@zwirn/contract/catalogue/department"
import { fieldNames, type ImportKind } from "@zwirn/contract/imports/fieldNames"
import type { ImportSummary } from "@zwirn/contract/imports/import"
import type { Text } from "@zwirn/contract/language"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import type { BadgeLook } from "@/ui/primitives/Badge"
import { useImportTexts } from "./texts"

const LOOKS: Partial<Record<ImportSummary["status"], BadgeLook>> = {
  checked: "warning",
  applied: "success",
  failed: "danger",
}

/** How an import is named, in the list and above its page. */
export function useImportHeadings({ status, source, fileName, accepted }: ImportSummary) {
  const t = useImportTexts()
  const shown = status === "applied" && accepted === 0 ? "failed" : status
  return {
    title: [source !== "console" && t(source), fileName].filter(Boolean).join(" · "),
    badge: { label: t(shown), look: LOOKS[shown] ?? "neutral" },
  }
}

/** What a report says has changed, where that is not a field of the file. */
const STORED_FIELDS: Record<string, Text> = {
  ean: fieldNames.catalogue.gtin,
  name: fieldNames.catalogue.title,
  name_en: fieldNames.catalogue.title_en,
  departments: fieldNames.catalogue.gender,
  category_path: fieldNames.catalogue.product_type,
  shelf_stock: { de: "Lagerbestand", en: "Warehouse stock" },
  images: { de: "Bilder", en: "Pictures" },
  withdrawn: { de: "Ausgelistet", en: "Withdrawn" },
}

export function useFieldName(kind: ImportKind) {
  const language = useLanguage()
  const names: Record<string, Text> = { ...STORED_FIELDS, ...fieldNames[kind] }
  return (field: string) => names[field]?.[language] ?? field
}

const CODED_FIELDS = ["departments", "withdrawn", "exclusive", "tier", "status"]
const CODES: Record<string, Text> = {
  ...departmentNames,
  true: { de: "ja", en: "yes" },
  false: { de: "nein", en: "no" },
  standard: { de: "Standard", en: "Standard" },
  premium: { de: "Premium", en: "Premium" },
  active: { de: "aktiv", en: "active" },
  blocked: { de: "gesperrt", en: "blocked" },
}

/** Their stored values would tell a person nothing, so a change is only named. */
export const OPAQUE_FIELDS = ["images", "category_path", "opening_hours"]

export function useValueName() {
  const language = useLanguage()
  const { date } = useFormats()
  return (field: string, value: string | null) => {
    if (value && field === "birth_date") return date(value)
    if (!value || !CODED_FIELDS.includes(field)) return value ?? ""
    return (value.match(/\w+/g) ?? []).map((code) => CODES[code]?.[language] ?? code).join(", ")
  }
}
