import type { Department } from "@zwirn/contract/catalogue/department"

const runs = (...lists: string[]) => lists.map((list) => list.split(" "))
const forAll = (list: string) => ({ women: runs(list), men: runs(list), kids: runs(list) })

const heights = runs("98/104 110/116 122/128 134/140 146/152", "92 98/104 110/116 122/128", "128 140 152 164")

/** The runs of sizes in which a product may be made. */
export const sizeRuns = {
  letter: {
    women: runs("XS S M L XL", "XS S M L XL XXL", "S M L XL"),
    men: runs("S M L XL XXL", "S M L XL XXL 3XL"),
    kids: heights,
  },
  number: { women: runs("34 36 38 40 42 44 46", "34 36 38 40 42"), men: runs("46 48 50 52 54 56"), kids: heights },
  waist: {
    women: runs("W26/L30 W27/L30 W28/L30 W28/L32 W29/L32 W30/L32 W31/L32 W32/L32"),
    men: runs("W30/L32 W31/L32 W32/L32 W32/L34 W33/L32 W34/L32 W34/L34 W36/L34"),
    kids: heights,
  },
  shoe: {
    women: runs("36 37 38 39 40 41", "37 38 38.5 39 40 41 42"),
    men: runs("40 41 42 43 44 45 46"),
    kids: runs("25 26 27 28 29 30", "30 31 32 33 34 35"),
  },
  sock: { women: runs("35-38 39-42"), men: runs("39-42 43-46"), kids: runs("23-26 27-30 31-34") },
  belt: forAll("85 90 95 100 105"),
  one: forAll("Einheitsgröße"),
} satisfies Record<string, Record<Department, string[][]>>

export type SizeSystem = keyof typeof sizeRuns
