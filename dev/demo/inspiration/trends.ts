import { layouts } from "./layouts"
import { type Filter, look, type Plan } from "./plan"

interface TrendPlan extends Plan {
  /** Narrows the department. */
  filter: Filter
}

export const trends: TrendPlan[] = [
  {
    title: { de: "Rot und Bordeaux", en: "Red and burgundy" },
    department: "women",
    ground: "#B88F8A",
    layout: layouts.trend,
    looks: [look("slipDress", "Bordeaux")],
    filter: { colour: ["red"] },
    inSmallShop: true,
  },
  {
    title: { de: "Denim", en: "Denim" },
    department: "women",
    ground: "#B39B7C",
    layout: layouts.trend,
    looks: [look("wideJeans", "Indigo")],
    filter: { category: "jeans" },
    inSmallShop: true,
  },
  {
    title: { de: "Naturtöne", en: "Natural tones" },
    department: "women",
    ground: "#7F8C78",
    layout: layouts.trend,
    looks: [look("cardigan", "Sand")],
    filter: { colour: ["beige", "brown"] },
  },
  {
    title: { de: "Streifen", en: "Stripes" },
    department: "women",
    ground: "#7C93AB",
    layout: layouts.trend,
    looks: [look("longSleeve", "Ecru", { print: "breton" })],
    filter: { q: "Streifen" },
  },
  {
    title: { de: "Grüntöne", en: "Shades of green" },
    department: "men",
    ground: "#A89B80",
    layout: layouts.trend,
    looks: [look("jumper", "Dunkelgrün")],
    filter: { colour: ["green"] },
    inSmallShop: true,
  },
  {
    title: { de: "Sakkos", en: "Tailoring" },
    department: "men",
    ground: "#7E8B99",
    layout: layouts.trend,
    looks: [look("blazer", "Sand", { print: "glenCheck" })],
    filter: { category: "blazers" },
  },
  {
    title: { de: "Leinen", en: "Linen" },
    department: "men",
    ground: "#B0805F",
    layout: layouts.trend,
    looks: [look("resortShirt", "Ecru", { cloth: "linen" })],
    filter: { q: "Leinen" },
  },
  {
    title: { de: "Hoodies und Sweats", en: "Hoodies and sweats" },
    department: "men",
    ground: "#76877C",
    layout: layouts.trend,
    looks: [look("hoodie", "Hellgrau", { cloth: "marl" })],
    filter: { category: "sweatshirts" },
  },
  {
    title: { de: "Sonnengelb", en: "Sunny yellow" },
    department: "kids",
    ground: "#6F98A8",
    layout: layouts.trend,
    looks: [look("jumper", "Gelb")],
    filter: { colour: ["yellow"] },
    inSmallShop: true,
  },
  {
    title: { de: "Sterne", en: "Stars" },
    department: "kids",
    ground: "#C79A62",
    layout: layouts.trend,
    looks: [look("hoodie", "Marine", { print: "stars" })],
    filter: { q: "Sternen" },
  },
  {
    title: { de: "Kleider zum Drehen", en: "Dresses for twirling" },
    department: "kids",
    ground: "#86A08A",
    layout: layouts.trend,
    looks: [look("twirlDress", "Rosa", { print: "hearts" })],
    filter: { category: "dresses" },
  },
]
