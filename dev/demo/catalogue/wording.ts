import type { Department } from "@zwirn/contract/catalogue/department"
import type { Language, Text } from "@zwirn/contract/language"
import type { Print } from "../garments/fabrics/prints"
import type { Random } from "../garments/random"
import { clothNotes } from "./clothNotes"
import { cloths } from "./cloths"
import type { Design } from "./designs"
import { styles } from "./styles"

const printNames: Record<Exclude<Print, "solid">, Text> = {
  breton: { de: "mit Streifen", en: "striped" },
  blockStripes: { de: "mit Blockstreifen", en: "block-stripe" },
  candyStripes: { de: "mit Streifen", en: "striped" },
  pinstripes: { de: "mit Nadelstreifen", en: "pinstripe" },
  gingham: { de: "mit Vichykaro", en: "gingham" },
  tartan: { de: "mit Karomuster", en: "checked" },
  glenCheck: { de: "mit Glencheck", en: "glen check" },
  dots: { de: "mit Punkten", en: "polka-dot" },
  florets: { de: "mit Streublumen", en: "ditsy floral" },
  blooms: { de: "mit Blüten", en: "floral" },
  fronds: { de: "mit Blätterprint", en: "leaf-print" },
  leopard: { de: "mit Leomuster", en: "leopard-print" },
  stars: { de: "mit Sternen", en: "star-print" },
  hearts: { de: "mit Herzen", en: "heart-print" },
}

const modelNames: Record<Department, string[]> = {
  women: "Alba Carla Elin Frida Greta Hedi Ida Juna Kaja Lene Mila Nora Olivia Paula Romy Svea Tilda Vera".split(" "),
  men: "Anton Bruno Carl Emil Finn Gustav Henrik Jasper Konrad Lasse Malte Nils Oskar Piet Ruben Theo".split(" "),
  kids: "Bo Charlie Eli Jona Kim Lou Luca Mika Niki Robin Sam Toni".split(" "),
}

export function titleOf({ garment, department, cloth, print, isFeatured }: Design, random: Random): Text {
  const { names, namesForMen = names } = styles[garment]
  const nouns = department === "men" ? namesForMen : names
  const noun = random.pick(isFeatured ? nouns.slice(0, 1) : nouns)
  const { name } = cloths[cloth]
  const trait = print === "solid" ? { de: `aus ${name.de}`, en: name.en } : printNames[print]
  const model = random.pick(modelNames[department])
  // Neither "Lederjacke aus Leder" nor a title that a tile would cut off.
  if (
    print === "solid" &&
    (noun.de.startsWith("Leder") || noun.de.length + trait.de.length > 30 || random.chance(0.25))
  )
    return { de: `${noun.de} ${model}`, en: `${model} ${noun.en}` }
  if (noun.de.length + trait.de.length < 25 && random.chance(0.4))
    return { de: `${noun.de} ${model} ${trait.de}`, en: `${model} ${trait.en} ${noun.en}` }
  return { de: `${noun.de} ${trait.de}`, en: `${trait.en.charAt(0).toUpperCase()}${trait.en.slice(1)} ${noun.en}` }
}

export function descriptionOf({ garment, cloth }: Design, language: Language) {
  const notes = clothNotes[cloth]
  return [styles[garment].cut, notes, notes.care].map((sentence) => sentence[language]).join(" ")
}
