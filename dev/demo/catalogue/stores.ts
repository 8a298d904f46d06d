import { seededRandom } from "../garments/random"
import type { Product } from "./products"

const formats = {
  flagship: { hours: "Mo-Sa 10:00-20:00", range: 0.5 },
  city: { hours: "Mo-Fr 10:00-19:00; Sa 10:00-18:00", range: 0.3 },
  small: { hours: "Mo-Fr 09:30-18:30; Sa 09:30-16:00", range: 0.15 },
}

type Store = [
  district: string,
  street: string,
  postcode: string,
  city: string,
  lat: number,
  lng: number,
  format: keyof typeof formats,
]

const addresses: Store[] = [
  ["Innenstadt", "Mönckebergstraße 14", "20095", "Hamburg", 53.5511, 10.0004, "flagship"],
  ["Ottensen", "Ottenser Hauptstraße 27", "22765", "Hamburg", 53.5522, 9.9305, "small"],
  ["Mitte", "Rosenthaler Straße 36", "10178", "Berlin", 52.5254, 13.4031, "flagship"],
  ["Charlottenburg", "Kurfürstendamm 42", "10719", "Berlin", 52.5018, 13.3226, "city"],
  ["Altstadt", "Sendlinger Straße 21", "80331", "München", 48.1353, 11.5703, "flagship"],
  ["Innenstadt", "Schildergasse 58", "50667", "Köln", 50.9365, 6.9526, "flagship"],
  ["Zeil", "Zeil 93", "60313", "Frankfurt am Main", 50.1144, 8.6838, "flagship"],
  ["Mitte", "Königstraße 34", "70173", "Stuttgart", 48.7772, 9.1772, "city"],
  ["Stadtmitte", "Schadowstraße 31", "40212", "Düsseldorf", 51.2265, 6.7838, "city"],
  ["Zentrum", "Grimmaische Straße 17", "04109", "Leipzig", 51.3398, 12.3776, "city"],
  ["Altstadt", "Wilsdruffer Straße 18", "01067", "Dresden", 51.0504, 13.7386, "city"],
  ["Mitte", "Georgstraße 24", "30159", "Hannover", 52.3745, 9.7378, "city"],
  ["Lorenz", "Karolinenstraße 19", "90402", "Nürnberg", 49.451, 11.0756, "city"],
  ["Altstadt", "Obernstraße 44", "28195", "Bremen", 53.0774, 8.8042, "city"],
  ["City", "Westenhellweg 52", "44137", "Dortmund", 51.5143, 7.4612, "city"],
  ["Altstadt", "Ludgeristraße 29", "48143", "Münster", 51.9589, 7.6273, "small"],
  ["Altstadt", "Kaiser-Joseph-Straße 188", "79098", "Freiburg", 47.9958, 7.8502, "small"],
  ["Innenstadt", "Holstenstraße 46", "24103", "Kiel", 54.3212, 10.1352, "small"],
  ["Altstadt", "Breite Straße 55", "23552", "Lübeck", 53.8684, 10.6866, "small"],
  ["Stadtmitte", "Kröpeliner Straße 38", "18055", "Rostock", 54.0885, 12.1322, "small"],
  ["Anger", "Anger 23", "99084", "Erfurt", 50.9755, 11.0332, "small"],
  ["St. Johann", "Bahnhofstraße 61", "66111", "Saarbrücken", 49.2361, 6.9938, "small"],
]

const stores = addresses.map(([district, street, postcode, city, lat, lng, format], index) => ({
  row: {
    store_code: `F${101 + index}`,
    name: `${city} ${district}`,
    street,
    postcode,
    city,
    lat,
    lng,
    opening_hours: formats[format].hours,
  },
  range: formats[format].range,
}))

export const storeRows = stores.map(({ row }) => row)

const newArrivals = 150

/** A store carries a colour in all its sizes or not at all. Nearly all carry the new arrivals. */
export function stockRows(products: Product[]) {
  const random = seededRandom(11)
  return stores.flatMap(({ row: { store_code }, range }) =>
    products
      .flatMap(({ tiles }, index) => tiles.filter(() => random.chance(index < newArrivals ? range + 0.55 : range)))
      .flatMap(({ variants }) => variants)
      .map(({ gtin }) => ({ store_code, gtin, quantity: random.pick([0, 0, 1, 1, 2, 3, 4, 5, 6, 9]) })),
  )
}
