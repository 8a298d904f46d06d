import { isFiller, meaningOf } from "./meanings"
import { plain, wordsOf } from "./spelling"
import { likeliestWord } from "./typos"

/** A name from each of its words on, without punctuation, and both with and without words such as "und". */
function endsOf(name: string) {
  const words = wordsOf(name.replace(/[&+]/g, " und ")).map(plain)
  return words.map((_, from) => {
    const rest = words.slice(from)
    return [rest.join(""), rest.filter((word) => !isFiller(word)).join("")]
  })
}

/** 0 if the name starts as typed, 1 if a later word of it does, 2 if a word of it means the same. */
function distanceFrom(text: string) {
  const beginnings = endsOf(text)[0]?.filter(Boolean) ?? []
  const meaning = meaningOf(wordsOf(text).join(""))
  return (name: string) => {
    const place = endsOf(name).findIndex((ends) =>
      ends.some((end) => beginnings.some((typed) => end.startsWith(typed))),
    )
    if (place >= 0) return Math.min(place, 1)
    return wordsOf(name).some((word) => meaningOf(word) === meaning) ? 2 : Infinity
  }
}

function bestFirst<Entry>(text: string, entries: Entry[], namesOf: (entry: Entry) => string[]) {
  const distanceTo = distanceFrom(text)
  return entries
    .map((entry) => ({ entry, distance: Math.min(...namesOf(entry).map(distanceTo)) }))
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.distance - b.distance)
    .map(({ entry }) => entry)
}

/** The entries that someone who has typed this much may mean, best first. If none fits, it may be a typing error. */
export function suggestAmong<Entry>(text: string, entries: Entry[], namesOf: (entry: Entry) => string[]) {
  const typed = wordsOf(text).join("")
  if (!typed) return []
  const fitting = bestFirst(text, entries, namesOf)
  if (fitting.length > 0) return fitting

  const spellings = entries.flatMap(namesOf).flatMap((name) => [name, ...wordsOf(name)])
  const alike = [...new Set(spellings)].filter((spelling) => plain(spelling)[0] === plain(typed)[0])
  const meant = likeliestWord(
    typed,
    alike.map((spelling) => ({ spelling })),
  )
  return meant ? bestFirst(meant, entries, namesOf) : []
}
