import { fold } from "@zwirn/contract/fold"
import type { Random } from "../garments/random"

export interface Brand {
  name: string
  exclusive: boolean
  contact: string
  /** From 0 for the cheapest label to 1 for the dearest. */
  priceLevel: number
}

export type Trade = "women" | "men" | "kids" | "shoes" | "bags"

const words = {
  her: "Alva Edda Ilvy Jonna Liska Malou Nela Runa Smilla Thea Ylva Zélie Maëlle Noémi Inès Cosima Fenja Oda",
  him: "Anselm Bendix Corvin Eike Falk Hauke Ivo Jost Keno Lorenz Mattis Quirin Tammo Veit Aurèle Rémi",
  surname: `Ahlgrim Brennholt Dahlhoff Eschwede Falkenried Grothe Hallig Isenbeck Kallweit Lindhorst Möhring Norrback
    Overath Quandel Rehwald Sandvoss Tessmer Uhlenried Vehling Wendtland Zierold Aldering Rødvig Marwede`,
  french: "Aubrelle Brisaille Célandre Doucerive Éloane Fauvrette Givrelle Lunaive Mirevaux Orélune Rivanne Sauveline",
  afterApostrophe: "Aubrine Éclisse Ormelle Ivrelle Ourlette Ambrune Estavie Orvanne",
  italian:
    "Belcorvi Castelvino Dorvani Fioralba Lanterri Montevaro Orsenna Pellavio Ravellini Solvetti Tessavio Valdorno",
  house: "Atelier Maison Studio",
  landscape: "Elb Watt Fjell Moor Küsten Birken Kiesel Dünen Tannen Nebel Schilf Flachs Harz Förde",
  craft: "faden naht saum tuch zeug garn masche spule",
  little: "Mini Lütte Kleine Wilde Freche Flinke Bunte Muntere",
  animals: "Dachse Otter Möwen Igel Luchse Hummeln Robben Finken Biber Wiesel Lamas Krabben",
  play: "Purzel Kicher Flitze Wusel Trödel Pfützen Murmel Klecks",
  playmate: "fink dachs bande wicht motte kauz",
  shoes: "Calzature Schuhwerk Footwear Schuhmacher",
  bags: "Pelletteria Lederwaren Täschnerei",
  street: "Webergasse Färberstraße Tuchmacherweg Spinnereistraße Speicherhof Gerberstraße Bleichweg",
}
const towns = [
  "20457 Hamburg",
  "10997 Berlin",
  "04229 Leipzig",
  "50823 Köln",
  "80469 München",
  "33602 Bielefeld",
  "47798 Krefeld",
  "01067 Dresden",
]

function inventName(trade: Trade, random: Random) {
  const any = (kind: keyof typeof words) => random.pick(words[kind].split(/\s+/))
  const shared = [
    `${any("landscape")}${any("craft")}`,
    `${any("surname")} & ${random.pick(["Co.", "Voigt", "Thal", "Rehm"])}`,
    any("italian"),
    any("surname"),
  ]
  const hers = `${any("her")} ${any("surname")}`
  const his = `${any("him")} ${any("surname")}`
  return random.pick(
    {
      women: [
        ...shared,
        hers,
        hers,
        any("french"),
        `${any("house")} ${any("french")}`,
        `L'${any("afterApostrophe")}`,
        `${any("her")} & ${any("him")}`,
      ],
      men: [...shared, his, his, `${any("surname")} & Söhne`, `${any("surname")}'s`],
      kids: [
        `${any("little")} ${any("animals")}`,
        `${any("play")}${any("playmate")}`,
        `${any("her")} & die ${any("animals")}`,
      ],
      shoes: [`${any("italian")} ${any("shoes")}`, `${any("surname")} ${any("shoes")}`],
      bags: [`${any("italian")} ${any("bags")}`, `${any("surname")} ${any("bags")}`],
    }[trade],
  )
}

/** Hands out a brand for each new product. Brands that have much get more, so a few grow large and most stay small. */
export function brandPicker(random: Random) {
  const domains = new Set<string>()
  const picked: Record<Trade, Brand[]> = { women: [], men: [], kids: [], shoes: [], bags: [] }

  function found(trade: Trade): Brand {
    const name = inventName(trade, random)
    const domain = fold(name).replace(/[^a-z]/g, "")
    if (domains.has(domain)) return found(trade)
    domains.add(domain)
    const address = `${random.pick(words.street.split(" "))} ${random.integer(1, 80)}, ${random.pick(towns)}`
    return {
      name,
      exclusive: domains.size % 14 === 2,
      contact: `${name} GmbH, ${address}, service@${domain}.example`,
      priceLevel: random.fraction(),
    }
  }

  return (trade: Trade) => {
    const earlier = picked[trade]
    const brand = earlier.length < 6 || random.chance(0.27) ? found(trade) : random.pick(earlier)
    earlier.push(brand)
    return brand
  }
}
