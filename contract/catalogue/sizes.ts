import { fold } from "../fold"
import type { Language, Text } from "../language"

export const sizeKinds = ["letter", "number", "height", "waistLength", "other"] as const
export type SizeKind = (typeof sizeKinds)[number]

export const ONE_SIZE = "ONE SIZE"
const oneSizeName: Text = { de: "Einheitsgröße", en: "One size" }

const LETTERS = ["4XS", "3XS", "XXS", "XS", "S", "M", "L", "XL", "XXL", "3XL", "4XL", "5XL", "6XL", "7XL", "8XL"]
const SMALLEST_HEIGHT = 62

/** The one spelling under which a size is filtered: `2xl` is XXL, `38,5` is 38.5 and `w30 l32` is W30/L32. */
export function sizeKey(label: string): string {
  if (/^(|os|osfa|uni|onesize|einheitsgro?e?sse)$/.test(fold(label).replace(/[\s/-]/g, ""))) return ONE_SIZE
  return label
    .trim()
    .toUpperCase()
    .replace(/\s*([/-])\s*/g, "$1")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/\s*,\s*/g, "/")
    .replace(/\s*½/g, ".5")
    .replace(/^W\s*(\d+)[\s/X-]*L\s*(\d+)$/, "W$1/L$2")
    .replace(/^EXTRA[\s-]?/, "X")
    .replace(/^(\d?X*)[\s-]?(?:(S)MALL|(M)EDIUM|(L)ARGE)$/, "$1$2$3$4")
    .replace(/^2X([SL])$/, "XX$1")
    .replace(/^(X{3,})([SL])$/, (_, crosses: string, end: string) => `${crosses.length}X${end}`)
}

export const sizeName = (label: string, language: Language) =>
  sizeKey(label) === ONE_SIZE ? oneSizeName[language] : label

interface Measure {
  kind: SizeKind
  steps: number[]
}

function readMeasure(label: string): Measure {
  const key = sizeKey(label)
  const letters = key.split(/[/-]/).map((part) => LETTERS.indexOf(part))
  if (!letters.includes(-1)) return { kind: "letter", steps: letters }

  const steps = (key.match(/\d+(\.\d+)?/g) ?? []).map(Number)
  const [first = 0] = steps
  if (/^W\d+/.test(key)) return { kind: "waistLength", steps }
  if (!/^\d[\d./\s-]*$/.test(key)) return { kind: "other", steps }
  // Children's sizes are body heights in steps of six centimetres.
  const isHeight = first >= SMALLEST_HEIGHT && (first - SMALLEST_HEIGHT) % 6 === 0
  return { kind: isHeight ? "height" : "number", steps }
}

// Sorting asks for the same few sizes again and again, which took a tenth of a product's time.
const measures = new Map<string, Measure>()
const MAX_MEASURES = 2000

function measure(label: string) {
  const measured = measures.get(label) ?? readMeasure(label)
  if (measures.size < MAX_MEASURES) measures.set(label, measured)
  return measured
}

export const sizeKind = (label: string) => readMeasure(label).kind

// Men's long sizes (94, 98, 102) run through the children's heights, so the two kinds sort as one.
const KIND_ORDER: Record<SizeKind, number> = { letter: 0, number: 1, height: 1, waistLength: 2, other: 3 }

/** Orders sizes as people read them. */
export function compareSizes(left: string, right: string): number {
  const [a, b] = [measure(left), measure(right)]
  const byStep = (place: number) => (a.steps[place] ?? -1) - (b.steps[place] ?? -1)
  return KIND_ORDER[a.kind] - KIND_ORDER[b.kind] || byStep(0) || byStep(1) || left.localeCompare(right, "de")
}
