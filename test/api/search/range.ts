import { addProduct } from "../../support/goods"

const inColours = (...colours) => colours.map((colour) => ({ colour }))

// Later ones are newer, so a loose match that came first by age would show.
const RANGE = [
  ["Jacke Ida", "Jacken", { material: "100 % Lammleder" }],
  ["Lederjacke", "Jacken", { variants: inColours("Schwarz") }],
  ["Steppjacke", "Jacken", { description: "Wasserdicht, mit Besatz aus Leder. Passt zu jedem Kleid." }],
  ["Blouson", "Jacken", { variants: inColours("Oliv") }],
  ["Wollmantel", "Mäntel", { brand: "Vehling" }],
  ["Trachtenjanker", "Trachten"],
  ["Sommerkleid", "Kleider", { variants: [{ size: "38", salePrice: 3000 }, { size: "40" }] }],
  ["Jackenkleid", "Kleider"],
  ["Sweatshirt", "Sweatshirts", { brand: "k.Oliver" }],
  ["Little Black Dress", "Dresses", { material: "Leather", variants: inColours("Ivory") }],
  ["Ledergürtel", "Gürtel"],
  ["Hose mit Gürtel", "Hosen"],
  ["Strickmütze", "Mützen"],
  ["Strohhut", "Hüte", { brand: "Fenja Vehling" }],
  ["Faltenrock", "Röcke", { variants: inColours("Weiß") }],
  ["Oxfordhemd", "Hemden", { department: "men", variants: inColours("Marine", "Hellblau", "Weiß") }],
  ["Leinenhemd", "Hemden", { variants: inColours("Blau") }],
  ["Flanellhemd", "Hemden", { department: "men", brand: "Blaues Wunder" }],
  ["T-Shirt Brot & Barock", "T-Shirts", { brand: "Jack & Söhne", variants: inColours("Grau") }],
  ["Trockenes Sonnenschutz-Top Rocker", "Tanks", { brand: "Léon D'Été", variants: inColours("Grau") }],
  ["Chelsea-Stiefelette", "Stiefel", { brand: "Mulligan's" }],
  ["Lederhandschuhe", "Handschuhe", { brand: "Sønder Hav", exclusive: true }],
  ["Jeans Nils", "Jeans", { brand: "Dorn & Gaspar", variants: [{ size: "W30/L32" }, { size: "W31/L34" }] }],
  ["Einlegesohle Juno", "Accessoires", { brand: "Amsel & Fink", variants: [{ size: "38,5" }] }],
  ["Jeans Piet", "Jeans", { brand: "Berg & Hof", variants: [{ size: "W30/L34" }] }],
  ["Strampler", "Bodys", { brand: "Xaver Lenz", department: "kids", variants: [{ size: "98/104" }] }],
]

export async function addRange(shop) {
  for (const [name, category, more] of RANGE) await addProduct(shop, { name, category, ...more })
}
