import { cardRoutes } from "@zwirn/contract/cards/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { drawReceipt } from "../../../../dev/demo/receiptPicture"
import { button, fill } from "../../../browser/support/steps"
import { newCardNumber } from "../../../support/cards"
import { addCustomer } from "../../../support/people"
import { inTurn, press, shortEmail } from "./support"

const PRINTED = { purchaseDate: "2027-01-04", receiptNumber: "0318-52964", amount: 4995 }

const withCard = (card) => (shop) => addCustomer(shop, { card, email: shortEmail() })
const enterUnknownCard = ({ page, say }) =>
  fill(page, {
    [say("Kartennummer", "Card number")]: newCardNumber(),
    [say("Geburtsdatum", "Date of birth")]: "17.5.1990",
  })
const openStores = press(/^Filiale: /, /^Store: /)

async function choosePhoto(visit) {
  const [chooser] = await Promise.all([visit.page.waitForEvent("filechooser"), press("Galerie", "Gallery")(visit)])
  await chooser.setFiles({
    name: "bon.jpg",
    mimeType: "image/jpeg",
    buffer: await drawReceipt("Kiel Innenstadt", PRINTED),
  })
  await button(visit.page, visit.say("Foto entfernen", "Remove photo")).waitFor()
}

export const cardScreens = [
  { name: "card/card", as: "cardHolder", path: "/card", calls: [cardRoutes.mine], empty: { as: "newcomer" } },
  { name: "card/guest", path: "/card" },
  { name: "card/blocked", as: withCard("blocked"), path: "/card" },
  { name: "card/apply", as: "newcomer", path: "/card/apply" },
  {
    name: "card/link",
    as: "newcomer",
    path: "/card/link",
    steps: inTurn(enterUnknownCard, press("Karte verknüpfen", "Link card")),
    calls: [cardRoutes.link],
    empty: { steps: undefined },
  },

  {
    name: "receipts/list",
    as: "cardHolder",
    path: "/card/receipts",
    calls: [receiptRoutes.mine],
    empty: { as: withCard("active") },
  },
  {
    name: "receipts/photo",
    as: "cardHolder",
    path: "/card/receipts",
    steps: press(/^Foto ansehen/, /^View photo/),
    calls: [receiptRoutes.photo],
  },
  {
    name: "receipts/purchases",
    as: "cardHolder",
    path: "/card/purchases",
    calls: [receiptRoutes.purchases],
    empty: { as: withCard("active") },
  },
  { name: "receipts/new", as: "cardHolder", path: "/card/receipts/new", empty: { as: "newcomer" } },
  { name: "receipts/with-photo", as: "cardHolder", path: "/card/receipts/new", steps: choosePhoto },
  {
    name: "receipts/errors",
    as: "cardHolder",
    path: "/card/receipts/new",
    steps: press("Bon einreichen", "Submit receipt"),
  },
  {
    name: "receipts/store",
    as: "cardHolder",
    path: "/card/receipts/new",
    steps: openStores,
    calls: [storeRoutes.list],
    empty: { steps: inTurn(openStores, ({ page }) => page.getByRole("searchbox").fill("Atlantis")) },
    screenfuls: 1,
  },
]
