import { foldedWords } from "../fold"
import { colourFamilies, colourFamilyTable, type ColourFamily } from "./colourFamilies"

interface Shade {
  family: ColourFamily
  swatch: string | null
}

const shadesByWord = new Map<string, Shade>(
  colourFamilies.flatMap((family) =>
    colourFamilyTable[family].shades.flatMap(([swatch, words]) =>
      words.split(" ").map((word) => [word, { family, swatch }] as const),
    ),
  ),
)

// A compound ends in its colour: taubenblau. "red" is left out, or "textured" would be one.
const COMPOUND_END =
  /(schwarz|grau|weiss|beige|braun|rot|rosa|pink|orange|gelb|grue?n|oliv|blau|lila|violett|gold|silber|black|gr[ae]y|white|brown|yellow|green|blue)$/
const FILLER = /^(hell|dunkel|mittel|zart|pastell)|(farben|farbig|meliert|melange)$/g

const shadeOfWord = (word: string) => {
  const core = word.replace(FILLER, "")
  return shadesByWord.get(word) ?? shadesByWord.get(core) ?? shadesByWord.get(COMPOUND_END.exec(core)?.[0] ?? "")
}

/** Of several colours the first leads (`Blau/Weiß`); within one, the last word does (`Sky Blue`). */
const shadeOf = (name: string) =>
  name
    .split(/[/,&+]| (?:mit|und|with|and) /i)
    .flatMap((colour) => foldedWords(colour).reverse())
    .map(shadeOfWord)
    .find((shade) => shade !== undefined)

export const colourFamily = (name: string): ColourFamily => shadeOf(name)?.family ?? "other"

/** The colour to paint for a name or a family, if one colour can stand for it. */
export const colourSwatch = (name: string) => shadeOf(name)?.swatch ?? null
