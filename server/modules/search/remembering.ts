import { LRUCache } from "lru-cache"

/** For work on words and names, of which a catalogue uses the same few over and over. */
export function remembering<Result extends object | boolean>(read: (text: string) => Result) {
  const recent = new LRUCache<string, Result>({ max: 5000, memoMethod: (text) => read(text) })
  return (text: string) => recent.get(text) ?? recent.memo(text)
}
