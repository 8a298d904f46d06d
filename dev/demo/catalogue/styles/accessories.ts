import type { Styles } from "./style"

export const accessories = {
  tote: {
    productType: "Taschen",
    share: { women: 2 },
    names: [
      { de: "Shopper", en: "tote bag" },
      { de: "Henkeltasche", en: "shopper" },
    ],
    cut: {
      de: "Bietet Platz für einen Laptop bis 14 Zoll und hat ein Innenfach mit Reißverschluss.",
      en: "It holds a 14-inch laptop and has a zipped inner pocket.",
    },
    cloths: ["leather", "nubuck", "canvas"],
    palette: "dyedHides",
    euros: [70, 190],
    sizes: "one",
  },
  saddleBag: {
    productType: "Taschen",
    share: { women: 2 },
    names: [
      { de: "Umhängetasche", en: "cross-body bag" },
      { de: "Schultertasche", en: "shoulder bag" },
      { de: "Handtasche", en: "handbag" },
    ],
    cut: {
      de: "Mit rundem Überschlag, Schließe und verstellbarem Riemen.",
      en: "It has a rounded flap, a buckle and an adjustable strap.",
    },
    cloths: ["leather", "nubuck", "nappa"],
    palette: "dyedHides",
    euros: [60, 180],
    sizes: "one",
  },
  backpack: {
    productType: "Taschen > Rucksäcke",
    share: { women: 1, men: 1, kids: 2 },
    names: [
      { de: "Rucksack", en: "backpack" },
      { de: "Tagesrucksack", en: "daypack" },
    ],
    cut: {
      de: "Mit gepolsterten Trägern, Vortasche und verstärktem Boden.",
      en: "It has padded straps, a front pocket and a reinforced base.",
    },
    cloths: ["canvas", "nylon", "technical"],
    prints: ["stars", "hearts"],
    palette: "casual",
    euros: [55, 110],
    sizes: "one",
  },
  scarf: {
    productType: "Accessoires > Schals & Tücher",
    share: { women: 2, men: 1, kids: 1 },
    names: [
      { de: "Schal", en: "scarf" },
      { de: "Fransenschal", en: "fringed scarf" },
      { de: "Webschal", en: "woven scarf" },
    ],
    cut: {
      de: "Weich gewebt und lang genug zum Wickeln, mit gedrehten Fransen.",
      en: "It is softly woven and long enough to wrap, with twisted fringes.",
    },
    cloths: ["wool", "cashmere", "merino"],
    prints: ["tartan", "glenCheck"],
    palette: "all",
    euros: [25, 60],
    sizes: "one",
  },
  beanie: {
    productType: "Accessoires > Mützen & Hüte",
    share: { women: 1, men: 1, kids: 1 },
    names: [
      { de: "Strickmütze", en: "beanie" },
      { de: "Wintermütze", en: "winter hat" },
    ],
    cut: { de: "Grob gerippt, mit breitem Umschlag.", en: "It has a chunky rib and a deep turn-up." },
    cloths: ["wool", "merino", "cashmere"],
    palette: "all",
    euros: [18, 40],
    sizes: "one",
  },
  bucketHat: {
    productType: "Accessoires > Mützen & Hüte",
    share: { women: 1, men: 1, kids: 1 },
    names: [
      { de: "Fischerhut", en: "bucket hat" },
      { de: "Sonnenhut", en: "sun hat" },
    ],
    cut: {
      de: "Die gesteppte Krempe schützt Gesicht und Nacken vor der Sonne.",
      en: "The stitched brim shades the face and neck.",
    },
    cloths: ["twill", "linen", "cord"],
    prints: ["fronds"],
    palette: "casual",
    euros: [20, 45],
    sizes: "one",
  },
  belt: {
    productType: "Accessoires > Gürtel",
    share: { women: 1, men: 1 },
    names: [
      { de: "Gürtel", en: "belt" },
      { de: "Ledergürtel", en: "leather belt" },
    ],
    cut: {
      de: "3,5 cm breit, mit Kontrastnaht und einer Dornschließe aus Messing.",
      en: "It is 3.5 cm wide, with contrast stitching and a brass buckle.",
    },
    cloths: ["leather", "nubuck"],
    palette: "hides",
    euros: [28, 65],
    sizes: "belt",
  },
  socks: {
    productType: "Accessoires > Socken",
    share: { women: 1, men: 2, kids: 1 },
    names: [
      { de: "Socken", en: "socks" },
      { de: "Stricksocken", en: "knitted socks" },
    ],
    cut: {
      de: "Mit weichem Bund, verstärkter Ferse und flacher Zehennaht.",
      en: "They have a soft cuff, a reinforced heel and a flat toe seam.",
    },
    cloths: ["cottonKnit", "merino", "wool"],
    prints: ["breton", "dots", "stars"],
    palette: "all",
    euros: [8, 16],
    sizes: "sock",
  },
} satisfies Styles
