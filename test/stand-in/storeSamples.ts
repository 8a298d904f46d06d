import { largerVariant, sampleId, variant } from "./samples"

const day = [{ opens: "10:00", closes: "20:00" }]
const withLunchBreak = [
  { opens: "10:00", closes: "13:00" },
  { opens: "14:00", closes: "18:00" },
]

const store = (number, city, lat, lng, openingHours) => ({
  id: sampleId(number),
  name: city,
  street: null,
  postcode: null,
  city,
  lat,
  lng,
  openingHours,
})

export const bremen = store(31, "Bremen", 53.08, 8.8, null)
export const kiel = store(32, "Kiel", 54.32, 10.14, [day, day, day, day, day, withLunchBreak, []])

const updatedAt = "2027-01-08T11:00:00.000Z"

export const stockInKiel = [
  { variantId: variant.id, status: "none", updatedAt, outdated: true },
  { variantId: largerVariant.id, status: "few", updatedAt, outdated: false },
]

export const stockOfVariant = [
  { storeId: kiel.id, status: "none", updatedAt, outdated: true, otherSizes: ["L"] },
  { storeId: bremen.id, status: "none", updatedAt: null, outdated: true, otherSizes: [] },
]
