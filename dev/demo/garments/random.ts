import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64"
import { uniformInt } from "pure-rand/distribution/uniformInt"
import { mersenne } from "pure-rand/generator/mersenne"

export type Random = ReturnType<typeof seededRandom>

export function seededRandom(seed: number) {
  const generator = mersenne(seed)
  const fraction = () => uniformFloat64(generator)
  const integer = (from: number, to: number) => uniformInt(generator, from, to)
  return {
    fraction,
    integer,
    chance: (probability: number) => fraction() < probability,
    pick<Item>(items: readonly Item[]): Item {
      const item = items[Math.floor(fraction() * items.length)]
      if (item === undefined) throw new Error("There is nothing to pick from.")
      return item
    },
    shuffled: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, rank: fraction() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  }
}
