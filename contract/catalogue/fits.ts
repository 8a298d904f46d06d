import { foldedWords } from "../fold"
import type { Language, Text } from "../language"

const fits: { key: string; name: Text; spellings: string[] }[] = [
  { key: "skinny", name: { de: "Eng", en: "Skinny" }, spellings: ["hauteng", "tight"] },
  { key: "slim", name: { de: "Schmal", en: "Slim" }, spellings: ["tailliert", "figurbetont", "fitted"] },
  { key: "regular", name: { de: "Normal", en: "Regular" }, spellings: ["standard", "classic", "klassisch"] },
  { key: "straight", name: { de: "Gerade", en: "Straight" }, spellings: [] },
  { key: "relaxed", name: { de: "Locker", en: "Relaxed" }, spellings: ["loose", "weit", "leger", "comfort"] },
  { key: "oversized", name: { de: "Oversized", en: "Oversized" }, spellings: ["oversize"] },
  { key: "petite", name: { de: "Kurzgröße", en: "Petite" }, spellings: [] },
  { key: "tall", name: { de: "Langgröße", en: "Tall" }, spellings: [] },
  { key: "plus", name: { de: "Große Größe", en: "Plus size" }, spellings: ["big", "Übergröße"] },
  { key: "maternity", name: { de: "Umstandsmode", en: "Maternity" }, spellings: ["umstand"] },
]

export const fitKeys = fits.map(({ key }) => key)

const spellingOf = (label: string) => foldedWords(label).join("").replace(/fit$/, "")

const keysBySpelling = new Map(
  fits.flatMap(({ key, name, spellings }) =>
    [key, name.de, name.en, ...spellings].map((label) => [spellingOf(label), key] as const),
  ),
)

/** The one spelling under which a fit is stored and filtered: `Slim Fit` and `schmal` are `slim`. */
export const fitKey = (label: string) =>
  keysBySpelling.get(spellingOf(label)) ?? label.replace(/,\s*/g, ", ").trim().toLowerCase()

export const fitName = (key: string, language: Language) =>
  fits.find((fit) => fit.key === key)?.name[language] ?? key.replace(/^./, (initial) => initial.toUpperCase())
