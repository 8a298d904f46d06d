export const sampleId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`

export const session = {
  token: "a-session-token",
  user: {
    id: sampleId(1),
    email: "mara@kunden.example",
    firstName: "Mara",
    lastName: "Vogel",
    language: "en",
    role: "customer",
    birthDate: null,
    deletionRequestedAt: null,
  },
}

const pricing = { price: 4999, referencePrice: null, memberPrice: null }
const naming = { name: "Wrap dress", brand: "Alma Roth" }

export const variant = { id: sampleId(2), ean: "4006381333931", size: "M", onlineStock: 3, ...pricing }
export const largerVariant = { ...variant, id: sampleId(3), ean: "4006381333948", size: "L" }

export const product = {
  id: sampleId(4),
  ...naming,
  exclusive: false,
  department: "women",
  categories: [{ slug: "dresses", name: "Dresses" }],
  description: "Ties at the waist.",
  material: "100 % viscose",
  fit: null,
  makerContact: null,
  colourways: [{ id: 1, colour: "navy", images: [], variants: [variant, largerVariant] }],
}

const pictured = { productId: product.id, ...naming, colour: "navy", image: null }

export const tile = { ...pictured, ...pricing, colourwayId: 1, exclusive: false, priceVaries: false }

export const piece = { ...pictured, variantId: variant.id, size: variant.size, material: product.material, quantity: 1 }

export const totals = { subtotal: 4999, shipping: 495, discount: 0, total: 5494 }

export const cart = {
  ...totals,
  lines: [{ ...piece, ...pricing, onlineStock: variant.onlineStock }],
  notices: [],
  discountCode: null,
  shippingTerms: { standardFee: 495, waivedByCard: false },
}

export const emptyCart = { ...cart, lines: [], subtotal: 0, shipping: 0, total: 0 }

export const postalAddress = { name: "Mara Vogel", street: "Altmarkt 7", postcode: "01067", city: "Dresden" }
export const address = { ...postalAddress, id: sampleId(5), isDefault: true }
