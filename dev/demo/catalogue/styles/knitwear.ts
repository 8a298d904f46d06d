import type { Styles } from "./style"

export const knitwear = {
  jumper: {
    productType: "Oberteile > Pullover",
    share: { women: 3, men: 3, kids: 2 },
    names: [
      { de: "Strickpullover", en: "jumper" },
      { de: "Rundhalspullover", en: "crew-neck jumper" },
    ],
    cut: {
      de: "Glatt gestrickt, mit Rippbündchen an Hals, Ärmeln und Saum.",
      en: "It is plain knit, with ribbing at the neck, cuffs and hem.",
    },
    cloths: ["cottonKnit", "merino", "wool", "cashmere"],
    prints: ["breton", "blockStripes", "stars", "hearts"],
    palette: "all",
    euros: [45, 100],
    sizes: "letter",
    fit: "regular",
  },
  cableJumper: {
    productType: "Oberteile > Pullover",
    share: { women: 2, men: 2, kids: 1 },
    names: [
      { de: "Zopfpullover", en: "cable-knit jumper" },
      { de: "Grobstrickpullover", en: "chunky jumper" },
    ],
    cut: {
      de: "Plastische Zöpfe laufen über das Vorderteil und die Ärmel.",
      en: "Raised cables run down the front and the sleeves.",
    },
    cloths: ["wool", "merino", "cashmere"],
    palette: "all",
    euros: [55, 110],
    sizes: "letter",
    fit: "relaxed",
  },
  rollNeck: {
    productType: "Oberteile > Pullover",
    share: { women: 2, men: 2 },
    names: [
      { de: "Rollkragenpullover", en: "roll-neck jumper" },
      { de: "Rippenpullover", en: "ribbed jumper" },
    ],
    cut: {
      de: "Durchgehend gerippt, mit doppelt gelegtem Rollkragen.",
      en: "It is ribbed throughout, with a folded roll neck.",
    },
    cloths: ["merino", "wool", "cashmere"],
    prints: ["breton"],
    palette: "all",
    euros: [50, 110],
    sizes: "letter",
    fit: "regular",
  },
  cardigan: {
    productType: "Oberteile > Strickjacken",
    share: { women: 3, men: 1, kids: 1 },
    names: [
      { de: "Strickjacke", en: "cardigan" },
      { de: "Cardigan", en: "V-neck cardigan" },
    ],
    cut: {
      de: "Mit tiefem V-Ausschnitt, fünf Knöpfen und aufgesetzten Taschen.",
      en: "It has a deep V-neck, five buttons and patch pockets.",
    },
    cloths: ["cottonKnit", "merino", "wool", "cashmere"],
    prints: ["breton", "hearts"],
    palette: "all",
    euros: [50, 120],
    sizes: "letter",
    fit: "oversized",
  },
  sweatshirt: {
    productType: "Oberteile > Sweatshirts & Hoodies",
    share: { women: 1, men: 2, kids: 3 },
    names: [
      { de: "Sweatshirt", en: "sweatshirt" },
      { de: "Sweatpullover", en: "crew-neck sweatshirt" },
    ],
    cut: {
      de: "Innen weich angeraut, mit breiten Bündchen und einem Dreieck am Ausschnitt.",
      en: "It is brushed inside, with deep ribbing and a V-insert at the neck.",
    },
    cloths: ["jersey", "marl", "modal"],
    prints: ["blockStripes", "stars", "hearts"],
    palette: "all",
    euros: [35, 80],
    sizes: "letter",
    fit: "relaxed",
  },
  hoodie: {
    productType: "Oberteile > Sweatshirts & Hoodies",
    share: { women: 2, men: 3, kids: 3 },
    names: [
      { de: "Hoodie", en: "hoodie" },
      { de: "Kapuzenpullover", en: "hooded sweatshirt" },
    ],
    cut: { de: "Mit doppellagiger Kapuze und Kängurutasche.", en: "It has a double-layer hood and a kangaroo pocket." },
    cloths: ["jersey", "marl", "modal"],
    prints: ["blockStripes", "stars"],
    palette: "all",
    euros: [40, 95],
    sizes: "letter",
    fit: "oversized",
  },
} satisfies Styles
