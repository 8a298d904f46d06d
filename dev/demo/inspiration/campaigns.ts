import { layouts } from "./layouts"
import { type Filter, look, type Plan } from "./plan"

interface CampaignPlan extends Plan {
  /** Narrows the department. */
  filter: Filter
  membersOnly?: boolean
  /** Counted from today. */
  days: [start: number, end: number]
}

export const campaigns: CampaignPlan[] = [
  {
    title: { de: "Mäntel bis −40 %", en: "Coats up to 40% off" },
    department: "women",
    ground: "#5A1620",
    layout: layouts.longBanner,
    looks: [look("trenchCoat", "Beige", { percentOff: 40 })],
    filter: { category: "coats", sale: true },
    days: [-1, 21],
    inSmallShop: true,
  },
  {
    title: { de: "Neue Kleider", en: "New dresses" },
    department: "women",
    ground: "#1C3830",
    layout: layouts.longBanner,
    looks: [look("wrapDress", "Senfgelb")],
    filter: { category: "dresses" },
    days: [-3, 25],
    inSmallShop: true,
  },
  {
    title: { de: "Zeit für Strick", en: "Time for knits" },
    department: "women",
    ground: "#232B42",
    layout: layouts.pairBanner,
    looks: [look("cableJumper", "Ecru"), look("beanie", "Altrosa")],
    filter: { category: "jumpers" },
    days: [-5, 16],
  },
  {
    title: { de: "Taschen für Mitglieder", en: "Bags for members" },
    department: "women",
    ground: "#2A2220",
    layout: layouts.longBanner,
    looks: [look("saddleBag", "Camel")],
    filter: { category: "bags" },
    membersOnly: true,
    days: [-6, 10],
    inSmallShop: true,
  },
  {
    title: { de: "Schuhe bis −40 %", en: "Shoes up to 40% off" },
    department: "women",
    ground: "#38213A",
    layout: layouts.longBanner,
    looks: [look("pump", "Altrosa", { percentOff: 40 })],
    filter: { category: "shoes", sale: true },
    days: [2, 12],
  },
  {
    title: { de: "Jacken bis −40 %", en: "Jackets up to 40% off" },
    department: "men",
    ground: "#18263C",
    layout: layouts.pairBanner,
    looks: [look("pufferJacket", "Terrakotta", { percentOff: 40 }), look("beanie", "Hellgrau")],
    filter: { category: "jackets", sale: true },
    days: [-1, 20],
    inSmallShop: true,
  },
  {
    title: { de: "Neue Hemden", en: "New shirts" },
    department: "men",
    ground: "#26332A",
    layout: layouts.pairBanner,
    looks: [look("shirt", "Hellblau", { print: "candyStripes" }), look("belt", "Cognac")],
    filter: { category: "shirts" },
    days: [-4, 24],
  },
  {
    title: { de: "Sneaker-Tage", en: "Trainer days" },
    department: "men",
    ground: "#2B2B30",
    layout: layouts.longBanner,
    looks: [look("trainer", "Ecru")],
    filter: { category: "trainers" },
    days: [2, 9],
    inSmallShop: true,
  },
  {
    title: { de: "Jacken für draußen", en: "Jackets for outdoors" },
    department: "kids",
    ground: "#143A44",
    layout: layouts.pairBanner,
    looks: [look("pufferJacket", "Senfgelb"), look("trainer", "Rot")],
    filter: { category: "jackets" },
    days: [-2, 22],
    inSmallShop: true,
  },
  {
    title: { de: "Oberteile bis −40 %", en: "Tops up to 40% off" },
    department: "kids",
    ground: "#4E1A28",
    layout: layouts.pairBanner,
    looks: [look("longSleeve", "Ecru", { print: "hearts", percentOff: 40 }), look("bucketHat", "Hellblau")],
    filter: { category: "tops", sale: true },
    days: [-4, 14],
  },
]
