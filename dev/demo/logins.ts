export const DEMO_PASSWORD = "zwirn-demo"

/** The demo shop's people. They exist only in a database that is marked as a demo. */
export const demoLogins = {
  customer: { email: "kundin@zwirn.example", firstName: "Mara", lastName: "Vogel", role: "customer" },
  cardHolder: { email: "karte@zwirn.example", firstName: "Jonas", lastName: "Albrecht", role: "customer" },
  regular: { email: "stammkundin@zwirn.example", firstName: "Şebnem", lastName: "Groß", role: "customer" },
  agent: { email: "agentin@zwirn.example", firstName: "Lena", lastName: "Brandt", role: "agent" },
  merchandiser: { email: "sortiment@zwirn.example", firstName: "Emre", lastName: "Kaya", role: "merchandiser" },
} as const

/** A card of the demo's registry that any account can link. */
export const unlinkedDemoCard = { cardNumber: "2900000000018", birthDate: "1990-05-17" }
