import type { Text } from "@zwirn/contract/language"
import type { ClothName } from "./cloths"

const machineWash = { de: "Waschbar bei 40 °C.", en: "Machine wash at 40 °C." }
const gentleWash = { de: "Im Schonwaschgang bei 30 °C waschbar.", en: "Wash on a gentle cycle at 30 °C." }
const handWash = { de: "Bitte von Hand waschen und liegend trocknen.", en: "Wash by hand and dry flat." }
const dryClean = { de: "Bitte in die Reinigung geben.", en: "Dry clean only." }
const wipeClean = { de: "Mit einem feuchten Tuch abwischen.", en: "Wipe clean with a damp cloth." }
const leatherCare = { de: "Vor dem ersten Tragen imprägnieren.", en: "Apply a protector before first use." }

/** What a description says about each cloth. */
export const clothNotes: Record<ClothName, Text & { care: Text }> = {
  cotton: {
    de: "Die dicht gewebte Baumwolle ist glatt und atmungsaktiv.",
    en: "The closely woven cotton is smooth and breathable.",
    care: machineWash,
  },
  jersey: {
    de: "Die weiche Bio-Baumwolle bleibt auch nach vielen Wäschen in Form.",
    en: "The soft organic cotton keeps its shape wash after wash.",
    care: machineWash,
  },
  marl: {
    de: "Der melierte Jersey liegt weich auf der Haut.",
    en: "The marl jersey is soft against the skin.",
    care: machineWash,
  },
  modal: {
    de: "Modal fühlt sich kühl an und macht jede Bewegung mit.",
    en: "Modal feels cool and moves with you.",
    care: gentleWash,
  },
  linen: {
    de: "Das vorgewaschene Leinen kühlt an warmen Tagen.",
    en: "The pre-washed linen keeps you cool on warm days.",
    care: gentleWash,
  },
  viscose: {
    de: "Die leichte Viskose fällt weich und fließend.",
    en: "The light viscose has a soft, fluid drape.",
    care: gentleWash,
  },
  satin: {
    de: "Der Satin schimmert dezent und knittert kaum.",
    en: "The satin has a quiet sheen and hardly creases.",
    care: gentleWash,
  },
  silk: {
    de: "Reine Seide gibt einen feinen, matten Glanz.",
    en: "Pure silk gives a fine, soft lustre.",
    care: handWash,
  },
  crepe: {
    de: "Der feine Krepp bleibt den ganzen Tag glatt.",
    en: "The fine crêpe stays smooth all day.",
    care: gentleWash,
  },
  twill: {
    de: "Der griffige Twill ist robust und gibt leicht nach.",
    en: "The sturdy twill has a little give.",
    care: machineWash,
  },
  flannel: {
    de: "Der Flanell ist auf beiden Seiten weich angeraut.",
    en: "The flannel is brushed soft on both sides.",
    care: machineWash,
  },
  cord: {
    de: "Der samtige Cord wärmt an kühlen Tagen.",
    en: "The velvety corduroy is warm on cool days.",
    care: machineWash,
  },
  denim: {
    de: "Ein wenig Stretch macht den Denim vom ersten Tag an bequem.",
    en: "A little stretch makes the denim comfortable from day one.",
    care: machineWash,
  },
  stonewash: {
    de: "Die Steinwäsche gibt dem Denim seine lebendige Oberfläche.",
    en: "Stonewashing gives the denim its lively surface.",
    care: machineWash,
  },
  rigidDenim: {
    de: "Der feste Denim wird mit jedem Tragen weicher.",
    en: "The firm denim softens with every wear.",
    care: machineWash,
  },
  wool: {
    de: "Der hohe Wollanteil wärmt, ohne zu beschweren.",
    en: "The high wool content is warm without weight.",
    care: handWash,
  },
  suiting: {
    de: "Das feine Tuch aus Schurwolle hängt sich über Nacht glatt.",
    en: "Creases drop out of the fine wool overnight.",
    care: dryClean,
  },
  tweed: {
    de: "Der Tweed ist im klassischen Fischgrat gewebt.",
    en: "The tweed is woven in a classic herringbone.",
    care: dryClean,
  },
  merino: {
    de: "Feine Merinowolle gleicht die Temperatur aus und kratzt nicht.",
    en: "Fine merino wool regulates warmth and never itches.",
    care: handWash,
  },
  cashmere: {
    de: "Zweifädiger Kaschmir ist leicht und besonders weich.",
    en: "Two-ply cashmere is light and exceptionally soft.",
    care: handWash,
  },
  cottonKnit: {
    de: "Der Strick aus Baumwolle trägt sich das ganze Jahr.",
    en: "The cotton knit can be worn all year round.",
    care: gentleWash,
  },
  nylon: {
    de: "Das leichte Gewebe hält Wind und Nieselregen ab.",
    en: "The light shell keeps out wind and drizzle.",
    care: gentleWash,
  },
  microfibre: {
    de: "Die dichte Mikrofaser weist Wasser ab und trocknet schnell.",
    en: "The dense microfibre repels water and dries quickly.",
    care: gentleWash,
  },
  technical: {
    de: "Das Gewebe ist winddicht und atmungsaktiv.",
    en: "The fabric is windproof and breathable.",
    care: gentleWash,
  },
  canvas: {
    de: "Der feste Canvas hält im Alltag viel aus.",
    en: "The heavy canvas stands up to daily use.",
    care: wipeClean,
  },
  leather: {
    de: "Das fein genarbte Leder wird mit den Jahren schöner.",
    en: "The finely grained leather improves with age.",
    care: leatherCare,
  },
  nappa: {
    de: "Das glatte Nappaleder ist besonders geschmeidig.",
    en: "The smooth nappa leather is especially supple.",
    care: leatherCare,
  },
  nubuck: {
    de: "Das gewachste Nubukleder hat einen samtigen Griff.",
    en: "The waxed nubuck is velvety to the touch.",
    care: leatherCare,
  },
  rubber: {
    de: "Naturkautschuk bleibt auch bei Kälte biegsam.",
    en: "Natural rubber stays flexible in the cold.",
    care: wipeClean,
  },
}
