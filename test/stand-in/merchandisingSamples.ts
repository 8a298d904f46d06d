import { product, sampleId, variant } from "./samples"
import { kiel } from "./storeSamples"

const saved = (number) => ({ id: sampleId(number), version: 1 })
const poster = (title) => ({ title, titleEn: "", image: "/pictures/banner" })
const monday = "2027-01-04T09:00:00.000Z"
const { name, brand } = product

const size = { ...variant, sku: "", salePrice: null, stock: 3, reserved: 1 }

/** Each serves as its list's row too. */
export const staffProduct = {
  ...saved(80),
  name,
  nameEn: "",
  brand,
  departments: ["women"],
  category: "dresses",
  fit: "",
  material: "",
  makerContact: "",
  description: "",
  descriptionEn: "",
  withdrawn: false,
  colourways: [{ id: 1, colour: "navy", family: "blue", colourId: sampleId(81), images: [], variants: [size] }],
  image: null,
  colourCount: 1,
  lowestPrice: variant.price,
  onlineStock: 2,
}

export const campaign = {
  ...saved(82),
  ...poster("Winter sale"),
  filter: { department: "women" },
  startsAt: monday,
  endsAt: "2060-01-04T09:00:00.000Z",
  membersOnly: false,
  cancelled: false,
}

export const outfit = {
  ...saved(83),
  ...poster("A day by the sea"),
  department: "women",
  publishedAt: monday,
  pieces: [{ colourwayId: 1, name, brand, colour: "navy", image: null, available: true }],
}

export const trend = { ...saved(84), ...poster("Stripes"), filter: {}, publishedAt: null }

export const discountCode = {
  ...saved(85),
  code: "WINTER",
  kind: "amount",
  value: 3361,
  minSubtotal: 0,
  startsAt: monday,
  endsAt: null,
  maxUses: null,
  maxUsesPerCustomer: 1,
  membersOnly: false,
  active: true,
  uses: 4,
}

export const staffBrand = { ...saved(86), name: brand, exclusive: false, productCount: 1 }

export const colour = { ...saved(87), name: "Morning mist", family: "other", productCount: 1, samples: [] }

export const staffStore = { ...kiel, version: 1, code: "F132", closed: false, lastFeedAt: null }

export const dryRun = {
  ...saved(88),
  kind: "stock",
  status: "checked",
  source: "console",
  fileName: "stock.csv",
  actor: "Mara Vogel",
  updatedAt: monday,
  accepted: 1,
  refusedCount: 1,
  size: 60,
  hasFile: true,
  choices: { map: {}, full: false },
  columns: [
    { header: "EAN", field: "ean", sample: variant.ean },
    { header: "Shelf", field: null, sample: "7" },
  ],
  progress: null,
  fault: null,
  report: {
    accepted: 1,
    refused: [{ row: 3, column: "EAN", cause: "The check digit is wrong.", code: "check_digit" }],
    refusedCount: 1,
    warnings: [],
    warningCounts: {},
    dryRun: true,
    changes: { stock: { added: 0, changed: 1, removed: 0 } },
    differences: [{ row: 2, item: variant.ean, field: "shelf_stock", before: "3", after: "7" }],
    sheet: null,
  },
}
