/** The list with the item at `index` one place further to the front. */
export const movedForward = <Item>(items: Item[], index: number) => [
  ...items.slice(0, index - 1),
  ...items.slice(index - 1, index + 1).reverse(),
  ...items.slice(index + 1),
]
