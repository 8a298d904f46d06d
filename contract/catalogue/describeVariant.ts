import type { Language } from "../language"
import { sizeName } from "./sizes"

/** "Bordeaux · M", or as much of it as the variant has. */
export const describeVariant = ({ colour, size }: { colour: string; size: string }, language: Language) =>
  [colour, size && sizeName(size, language)].filter(Boolean).join(" · ")
