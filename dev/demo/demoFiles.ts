import { mkdir, writeFile } from "node:fs/promises"
import { resolve } from "node:path"
import type { Department } from "@zwirn/contract/catalogue/department"
import type { Text } from "@zwirn/contract/language"
import { stringify } from "csv-stringify/sync"
import { feedRows } from "./catalogue/feed"
import { picturesOf } from "./catalogue/productPictures"
import type { ShopSize } from "./catalogue/products"
import { stockRows, storeRows } from "./catalogue/stores"
import { writePictures } from "./garments/studio"
import type { Filter, Plan } from "./inspiration/plan"
import { pictureFileOf, piecesOf, planShop, sceneOf } from "./inspiration/shop"

/** All paths are absolute. */
export interface DemoFiles {
  catalogue: string
  stores: string
  stock: string
  outfits: {
    title: Text
    department: Department
    picture: string
    pieces: { groupId: string; colour: string }[]
    daysAgo: number
  }[]
  campaigns: {
    title: Text
    picture: string
    filter: Filter
    membersOnly: boolean
    startsInDays: number
    endsInDays: number
  }[]
  trends: { title: Text; department: Department; picture: string; filter: Filter }[]
}

interface Options {
  size: ShopSize
  /** Counts pictures. */
  onProgress?: (done: number, total: number) => void
}

/** Writes the demo shop as the files that a retailer would import. They are the same on every run. */
export async function writeDemoFiles(directory: string, { size, onProgress }: Options): Promise<DemoFiles> {
  const { products, outfits, campaigns, trends } = planShop(size)
  const wanted = products.flatMap((product) => product.tiles.flatMap((tile) => picturesOf(product, tile)))
  const packshots = [...new Map(wanted.map((packshot) => [packshot.file, packshot])).values()]
  const scenes = [...outfits, ...campaigns, ...trends].map((plan) => sceneOf(plan, products))

  await mkdir(resolve(directory, "pictures"), { recursive: true })
  let done = 0
  await writePictures(directory, packshots, scenes, () => onProgress?.(++done, packshots.length + scenes.length))

  async function writeCsv(name: string, rows: object[]) {
    const path = resolve(directory, name)
    await writeFile(path, stringify(rows, { header: true }))
    return path
  }
  const pictured = (plan: Plan) => ({ title: plan.title, picture: resolve(directory, pictureFileOf(plan)) })
  const filterOf = ({ department, filter }: Plan & { filter: Filter }) => ({ department, ...filter })

  return {
    catalogue: await writeCsv("products.csv", products.flatMap(feedRows)),
    stores: await writeCsv("stores.csv", storeRows),
    stock: await writeCsv("store-stock.csv", stockRows(products)),
    outfits: outfits.map((plan) => ({
      ...pictured(plan),
      department: plan.department,
      pieces: piecesOf(plan, products).map(({ product, fabric }) => ({
        groupId: product.groupId,
        colour: fabric.colour,
      })),
      daysAgo: plan.daysAgo,
    })),
    campaigns: campaigns.map((plan) => ({
      ...pictured(plan),
      filter: filterOf(plan),
      membersOnly: plan.membersOnly ?? false,
      startsInDays: plan.days[0],
      endsInDays: plan.days[1],
    })),
    trends: trends.map((plan) => ({ ...pictured(plan), department: plan.department, filter: filterOf(plan) })),
  }
}
