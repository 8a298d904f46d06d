import type { Styles } from "./style"

export const shoes = {
  trainer: {
    productType: "Schuhe > Sneaker",
    share: { women: 2, men: 2, kids: 2 },
    names: [
      { de: "Sneaker", en: "trainers" },
      { de: "Schnürsneaker", en: "lace-up trainers" },
    ],
    cut: {
      de: "Mit gepolstertem Rand, herausnehmbarem Fußbett und vernähter Gummisohle.",
      en: "They have a padded collar, a removable insole and a stitched rubber sole.",
    },
    cloths: ["leather", "nubuck", "canvas"],
    palette: "casual",
    euros: [65, 140],
    sizes: "shoe",
  },
  chelseaBoot: {
    productType: "Schuhe > Stiefel",
    share: { women: 1, men: 1 },
    names: [
      { de: "Chelsea-Boots", en: "Chelsea boots" },
      { de: "Stiefeletten", en: "ankle boots" },
    ],
    cut: {
      de: "Elastische Einsätze und eine Schlaufe erleichtern das Anziehen.",
      en: "Elastic sides and a pull tab make them easy to put on.",
    },
    cloths: ["leather", "nubuck", "nappa"],
    palette: "hides",
    euros: [100, 190],
    sizes: "shoe",
  },
  wellington: {
    productType: "Schuhe > Stiefel",
    share: { women: 1, kids: 2 },
    names: [
      { de: "Gummistiefel", en: "wellies" },
      { de: "Regenstiefel", en: "rain boots" },
    ],
    cut: {
      de: "Wasserdicht, mit Baumwollfutter und rutschfester Sohle.",
      en: "They are waterproof, with a cotton lining and a non-slip sole.",
    },
    cloths: ["rubber"],
    prints: ["dots", "stars"],
    palette: "casual",
    euros: [40, 80],
    sizes: "shoe",
  },
  pump: {
    productType: "Schuhe > Pumps",
    share: { women: 2 },
    names: [
      { de: "Pumps", en: "court shoes" },
      { de: "Stilettopumps", en: "stiletto heels" },
    ],
    cut: {
      de: "Spitz geschnitten, mit 9 cm hohem Absatz und gepolsterter Decksohle.",
      en: "They have a pointed toe, a 9 cm heel and a cushioned insole.",
    },
    cloths: ["nappa", "leather"],
    palette: "dyedHides",
    euros: [70, 150],
    sizes: "shoe",
  },
  balletFlat: {
    productType: "Schuhe > Halbschuhe",
    share: { women: 1, kids: 1 },
    names: [{ de: "Ballerinas", en: "ballet flats" }],
    cut: {
      de: "Flach und biegsam, mit abgesetzter Kappe und kleiner Schleife.",
      en: "They are flat and flexible, with a toe cap and a small bow.",
    },
    cloths: ["leather", "nubuck", "nappa"],
    palette: "dyedHides",
    euros: [50, 110],
    sizes: "shoe",
  },
  loafer: {
    productType: "Schuhe > Halbschuhe",
    share: { women: 1, men: 1 },
    names: [
      { de: "Loafer", en: "loafers" },
      { de: "Pennyloafer", en: "penny loafers" },
    ],
    cut: {
      de: "Mit Mokassinnaht, Lederfutter und flachem Absatz.",
      en: "They have a moccasin seam, a leather lining and a low heel.",
    },
    cloths: ["leather", "nubuck", "nappa"],
    palette: "hides",
    euros: [80, 170],
    sizes: "shoe",
  },
  sandal: {
    productType: "Schuhe > Sandalen",
    share: { women: 1, men: 1, kids: 1 },
    names: [
      { de: "Sandalen", en: "sandals" },
      { de: "Pantoletten", en: "slides" },
    ],
    cut: {
      de: "Zwei verstellbare Riemen halten den Fuß auf dem geformten Korkfußbett.",
      en: "Two adjustable straps hold the foot on a moulded cork footbed.",
    },
    cloths: ["nubuck", "leather", "nappa"],
    palette: "hides",
    euros: [45, 90],
    sizes: "shoe",
  },
} satisfies Styles
