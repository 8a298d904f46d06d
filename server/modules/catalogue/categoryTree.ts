type Entry = [slug: string, de: string, en: string, synonyms: string, children?: Entry[]]

// prettier-ignore
const TREE: Entry[] = [
  ["dresses", "Kleider", "Dresses", "Kleid, Dress, Gowns, Gown"],
  ["tops", "Oberteile", "Tops", "Oberteil, Top, Shirts & Tops, Tops & Tees, Tops & T-Shirts, Tops & Blouses", [
    ["t-shirts", "T-Shirts", "T-shirts", "T-Shirt, Tees, Tee, Tee Shirts, Longsleeves, Longsleeve, Langarmshirts, Langarmshirt"],
    ["tank-tops", "Tops", "Tank tops", "Tank top, Tanks, Tank, Camisoles, Camisole, Trägertops, Trägertop, Bras & Tanks"],
    ["blouses", "Blusen", "Blouses", "Bluse, Blouse, Blouses & Shirts, Blusen & Tuniken, Blusen & Hemden, Tuniken, Tunika, Tunics, Tunic"],
    ["shirts", "Hemden", "Shirts", "Hemd, Shirt, Dress shirts, Dress shirt, Button-ups, Button-up, Button-downs"],
    ["polo-shirts", "Poloshirts", "Polo shirts", "Poloshirt, Polos, Polo, Polohemden, Polohemd"],
    ["jumpers", "Pullover", "Jumpers", "Pullovers, Pullis, Pulli, Jumper, Sweaters, Sweater, Strick, Strickwaren, Knitwear, Knits, Pullover & Strickjacken, Pullover & Strick"],
    ["cardigans", "Strickjacken", "Cardigans", "Strickjacke, Cardigan"],
    ["sweatshirts", "Sweatshirts & Hoodies", "Sweatshirts & hoodies", "Sweatshirt, Sweats, Hoodies, Hoodie, Hoody, Kapuzenpullover, Sweatjacken, Sweatjacke"],
  ]],
  ["outerwear", "Jacken & Mäntel", "Jackets & coats", "Outdoorbekleidung", [
    ["jackets", "Jacken", "Jackets", "Jacke, Jacket, Anoraks, Anorak, Blousons, Blouson"],
    ["coats", "Mäntel", "Coats", "Mantel, Coat, Parkas, Parka, Trenchcoats, Trenchcoat"],
    ["blazers", "Blazer & Sakkos", "Blazers", "Blazer, Sakkos, Sakko, Jacketts, Jackett, Sport coats"],
    ["gilets", "Westen", "Gilets", "Weste, Gilet, Vests, Vest, Waistcoats, Waistcoat"],
  ]],
  ["trousers", "Hosen", "Trousers", "Hose, Trouser, Pants, Pant, Pants & Shorts, Hosen & Shorts, Chinos, Chino, Leggings, Joggers, Sweatpants, Hosen & Jeans"],
  ["jeans", "Jeans", "Jeans", "Jean, Jeanshosen, Jeanshose, Denim"],
  ["shorts", "Shorts", "Shorts", "Kurze Hosen, Kurze Hose, Bermudas, Bermuda"],
  ["skirts", "Röcke", "Skirts", "Rock, Skirt"],
  ["jumpsuits", "Jumpsuits", "Jumpsuits", "Jumpsuit, Overalls, Overall, Playsuits, Rompers, Romper, Jumpsuits & Rompers"],
  ["suits", "Anzüge", "Suits", "Anzug, Suit"],
  ["underwear", "Wäsche", "Underwear", "Unterwäsche, Dessous, Lingerie, Underwear & Socks, Undergarments, Bras, Bra, Bralette, BHs"],
  ["nightwear", "Nachtwäsche", "Nightwear", "Schlafanzüge, Schlafanzug, Nachthemden, Nachthemd, Pyjamas, Pyjama, Pajamas, Sleepwear, Sleepwear & Loungewear"],
  ["swimwear", "Bademode", "Swimwear", "Badeanzüge, Badeanzug, Badehosen, Badehose, Bikinis, Bikini, Swimsuits, Swimsuit, Swim"],
  ["shoes", "Schuhe", "Shoes", "Schuh, Shoe, Footwear", [
    ["trainers", "Sneaker", "Trainers", "Sneakers, Trainer, Turnschuhe, Sportschuhe"],
    ["boots", "Stiefel", "Boots", "Boot, Stiefeletten, Stiefelette, Stiefel & Stiefeletten"],
    ["flat-shoes", "Halbschuhe", "Flat shoes", "Halbschuh, Flats, Loafers, Loafer, Ballerinas, Schnürschuhe"],
    ["heels", "Pumps", "Heels", "High heels, Pump, Heel"],
    ["sandals", "Sandalen", "Sandals", "Sandale, Sandal, Sandaletten, Sandalette"],
  ]],
  ["bags", "Taschen", "Bags", "Tasche, Bag, Handtaschen, Handtasche, Handbags, Handbag, Luggage & Bags, Taschen & Rucksäcke", [
    ["backpacks", "Rucksäcke", "Backpacks", "Rucksack, Backpack"],
  ]],
  ["accessories", "Accessoires", "Accessories", "Accessoire, Accessory, Zubehör, Clothing accessories", [
    ["scarves", "Schals & Tücher", "Scarves", "Schals, Schal, Tücher, Tuch, Halstücher, Halstuch, Scarf, Scarfs, Scarves & Shawls"],
    ["hats", "Mützen & Hüte", "Hats", "Mützen, Mütze, Hüte, Hut, Hat, Caps, Cap, Beanies, Beanie, Headwear, Hats & Caps"],
    ["gloves", "Handschuhe", "Gloves", "Handschuh, Glove, Gloves & Mittens"],
    ["belts", "Gürtel", "Belts", "Belt"],
    ["socks", "Socken", "Socks", "Socke, Sock, Strümpfe, Strumpfhosen, Strumpfhose, Socken & Strümpfe, Hosiery, Tights"],
    ["jewellery", "Schmuck", "Jewellery", "Jewelry, Earrings, Ohrringe, Necklaces, Necklace, Bracelets, Bracelet, Rings, Ring, Ringe"],
  ]],
]

export interface Category {
  slug: string
  parent: string | null
  name: string
  nameEn: string | null
  /** Its place in the menu. */
  position: number
}

const flatten = (entries: Entry[], parent: string | null): (Omit<Category, "position"> & { synonyms: string[] })[] =>
  entries.flatMap(([slug, name, nameEn, synonyms, children = []]) => [
    { slug, parent, name, nameEn, synonyms: synonyms.split(", ") },
    ...flatten(children, slug),
  ])

/** The categories that every shop shares, parents first. */
export const knownCategories = flatten(TREE, null).map((category, position) => ({ ...category, position }))
