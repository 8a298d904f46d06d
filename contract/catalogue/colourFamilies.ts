import type { Text } from "../language"

export const colourFamilies = [
  "black",
  "grey",
  "white",
  "beige",
  "brown",
  "red",
  "pink",
  "orange",
  "yellow",
  "green",
  "blue",
  "purple",
  "metallic",
  "multi",
  "other",
] as const
export type ColourFamily = (typeof colourFamilies)[number]

interface FamilyEntry {
  name: Text
  /** Each shade with the folded words that name it. The first shade stands for the family. */
  shades: [swatch: string | null, words: string][]
}

export const colourFamilyTable: Record<ColourFamily, FamilyEntry> = {
  black: { name: { de: "Schwarz", en: "Black" }, shades: [["#161616", "schwarz black noir nero onyx jet ebony"]] },
  grey: {
    name: { de: "Grau", en: "Grey" },
    shades: [
      ["#9A9B9E", "grau grey gray gris ash asche smoke rauch steel stahl pewter zinn"],
      ["#3B3D43", "anthrazit anthracite charcoal graphit graphite schiefer slate carbon gunmetal"],
    ],
  },
  white: {
    name: { de: "Weiß", en: "White" },
    shades: [
      ["#FFFFFF", "weiss white blanc bianco snow schnee"],
      ["#F1EBDC", "ecru creme cream ivory elfenbein offwhite kreide chalk vanille vanilla bone pearl"],
    ],
  },
  beige: {
    name: { de: "Beige", en: "Beige" },
    shades: [
      ["#DCCBAE", "beige sand natur natural nude champagner champagne oatmeal hafer stone stein kitt"],
      ["#C39E6E", "camel kamel khaki tan"],
      ["#9C8C7C", "taupe greige"],
    ],
  },
  brown: {
    name: { de: "Braun", en: "Brown" },
    shades: [
      ["#6B4630", "braun brown marron kastanie chestnut walnut nuss tabak tobacco"],
      ["#42291D", "schoko schokolade chocolate mokka mocca mocha espresso kaffee coffee kakao cocoa"],
      ["#A3622F", "cognac karamell caramel toffee zimt cinnamon whisky"],
      ["#B8977E", "latte nougat"],
    ],
  },
  red: {
    name: { de: "Rot", en: "Red" },
    shades: [
      ["#C4262E", "rot red rouge rosso kirsche cherry scarlet crimson rubin ruby tomate tomato chili"],
      ["#741B28", "bordeaux burgund burgunder burgundy weinrot wein wine maroon oxblood merlot"],
    ],
  },
  pink: {
    name: { de: "Rosa", en: "Pink" },
    shades: [
      ["#EDB4BF", "rosa rose blush puder"],
      ["#C9939A", "altrosa"],
      ["#D93C83", "pink fuchsia magenta himbeere raspberry beere berry"],
    ],
  },
  orange: {
    name: { de: "Orange", en: "Orange" },
    shades: [
      ["#E8772E", "orange mandarine tangerine carrot karotte kurbis pumpkin"],
      ["#B4562F", "rost rust terrakotta terracotta ziegel brick"],
      ["#F5BFA5", "pfirsich peach apricot aprikose lachs salmon"],
      ["#EE7866", "koralle coral"],
    ],
  },
  yellow: {
    name: { de: "Gelb", en: "Yellow" },
    shades: [
      ["#F2CE46", "gelb yellow jaune zitrone lemon butter mais"],
      ["#CF9E2F", "senf senfgelb mustard ocker ochre curry honig honey safran saffron amber"],
    ],
  },
  green: {
    name: { de: "Grün", en: "Green" },
    shades: [
      ["#3F7D4E", "grun gruen green vert verde smaragd emerald jade"],
      ["#66693F", "oliv olive olivgrun moos moss army military schilf"],
      ["#8AA188", "salbei sage eukalyptus"],
      ["#B9E0CC", "mint minze pistazie pistachio lime limette"],
      ["#24483A", "tanne tannengrun flaschengrun dunkelgrun forest pine"],
    ],
  },
  blue: {
    name: { de: "Blau", en: "Blue" },
    shades: [
      ["#2F5DA8", "blau blue bleu blu royal kobalt cobalt azur azure saphir sapphire ocean"],
      ["#1E2B4C", "marine navy dunkelblau nachtblau midnight indigo tinte ink"],
      ["#A9C6E8", "hellblau himmelblau eisblau sky"],
      ["#48668F", "denim jeans jeansblau chambray"],
      ["#3BB3BD", "turkis tuerkis turquoise aqua cyan"],
      ["#1F5C68", "petrol teal"],
    ],
  },
  purple: {
    name: { de: "Lila", en: "Purple" },
    shades: [
      ["#7449A0", "lila purple violett violet purpur amethyst"],
      ["#C3B1DC", "flieder lilac lavendel lavender mauve malve"],
      ["#522A4B", "aubergine eggplant pflaume plum brombeere"],
    ],
  },
  metallic: {
    name: { de: "Metallic", en: "Metallic" },
    shades: [
      ["#C9A850", "gold golden messing brass"],
      ["#C4C6CB", "silber silver platin platinum metallic"],
      ["#B0713F", "bronze kupfer copper"],
    ],
  },
  multi: {
    name: { de: "Bunt", en: "Multicoloured" },
    shades: [[null, "bunt mehrfarbig multi multicolor multicolour multicolored multicoloured regenbogen rainbow"]],
  },
  other: { name: { de: "Sonstige", en: "Other" }, shades: [] },
}
