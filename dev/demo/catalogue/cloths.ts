import type { Text } from "@zwirn/contract/language"
import type { Weave } from "../garments/fabrics/weaves"

/** The names are those of a title: after "aus" in German, before the noun in English. */
const cloth = (de: string, en: string, weave: Weave, material: string, priceFactor = 1) => ({
  name: { de, en } satisfies Text,
  weave,
  material,
  priceFactor,
})

export const cloths = {
  cotton: cloth("Baumwolle", "cotton", "plain", "100 % Baumwolle"),
  jersey: cloth("Bio-Baumwolle", "organic cotton", "plain", "100 % Baumwolle (Bio)", 0.9),
  marl: cloth("meliertem Jersey", "marl", "marl", "80 % Baumwolle, 20 % Polyester", 0.9),
  modal: cloth("Modal", "modal", "smooth", "95 % Modal, 5 % Elasthan"),
  linen: cloth("Leinen", "linen", "linen", "100 % Leinen", 1.15),
  viscose: cloth("Viskose", "viscose", "smooth", "100 % Viskose"),
  satin: cloth("Satin", "satin", "smooth", "100 % Polyester (recycelt)"),
  silk: cloth("Seide", "silk", "smooth", "100 % Seide", 1.7),
  crepe: cloth("Krepp", "crêpe", "plain", "70 % Polyester, 26 % Viskose, 4 % Elasthan"),
  twill: cloth("Baumwolltwill", "cotton twill", "twill", "98 % Baumwolle, 2 % Elasthan"),
  flannel: cloth("Flanell", "flannel", "felt", "100 % Baumwolle", 1.05),
  cord: cloth("Cord", "corduroy", "cord", "100 % Baumwolle", 1.1),
  denim: cloth("Stretch-Denim", "stretch", "denim", "99 % Baumwolle, 1 % Elasthan"),
  stonewash: cloth("gewaschenem Denim", "stonewashed", "stonewash", "100 % Baumwolle", 1.1),
  rigidDenim: cloth("Bio-Denim", "organic", "twill", "100 % Baumwolle (Bio)", 1.2),
  wool: cloth("Wollmix", "wool-blend", "felt", "80 % Wolle, 20 % Polyamid", 1.2),
  suiting: cloth("Schurwolle", "virgin wool", "twill", "100 % Schurwolle", 1.3),
  tweed: cloth("Fischgrat-Tweed", "herringbone", "herringbone", "100 % Schurwolle", 1.35),
  merino: cloth("Merinowolle", "merino", "plain", "100 % Schurwolle (Merino)", 1.2),
  cashmere: cloth("Kaschmir", "cashmere", "marl", "100 % Kaschmir", 2),
  cottonKnit: cloth("Baumwolle", "cotton", "knit", "100 % Baumwolle", 0.9),
  nylon: cloth("Recycling-Nylon", "recycled nylon", "smooth", "100 % Polyamid (recycelt)"),
  microfibre: cloth("Mikrofaser", "microfibre", "plain", "100 % Polyester", 0.9),
  technical: cloth("Funktionsgewebe", "technical", "twill", "100 % Polyester (recycelt)", 1.15),
  canvas: cloth("Canvas", "canvas", "linen", "100 % Baumwolle", 0.65),
  leather: cloth("Leder", "leather", "leather", "100 % Rindleder", 1.15),
  nappa: cloth("Nappaleder", "nappa", "smooth", "100 % Lammleder", 1.25),
  nubuck: cloth("Nubukleder", "nubuck", "suede", "100 % Rindleder (Nubuk)", 1.1),
  rubber: cloth("Naturkautschuk", "natural rubber", "smooth", "100 % Naturkautschuk"),
}

export type ClothName = keyof typeof cloths
