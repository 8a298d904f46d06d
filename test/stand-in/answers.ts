// The stand-in's fixed JSON. test/rules/standIn.test.ts holds each answer to the contract.
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { healthRoute } from "@zwirn/contract/health"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { noNews } from "./alertSamples"
import { claim, membership, noMembership } from "./cardSamples"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { address, cart, product, session, tile, variant } from "./samples"
import { checkoutTerms, order, orderReturn } from "./orderSamples"
import { ticket } from "./ticketSamples"
import { bremen, kiel, stockInKiel, stockOfVariant } from "./storeSamples"

const facets = { total: 1, category: null, brands: [], sizes: [], colours: [], fits: [], sale: 0, price: null }
const { id, ean, size, price, onlineStock } = variant

export const answers = new Map([
  [healthRoute, { status: "ready" }],
  [accountRoutes.login, session],
  [accountRoutes.logout, {}],
  [accountRoutes.me, session.user],
  [homeRoutes.home, { sections: [{ kind: "newIn", items: [tile] }] }],
  [listingRoutes.products, { items: [tile], nextCursor: null, correctedQuery: null }],
  [listingRoutes.facets, facets],
  [catalogueRoutes.product, product],
  [catalogueRoutes.variantByEan, { id, productId: product.id, ean, size, colour: tile.colour, price, onlineStock }],
  [inspirationRoutes.related, { similar: [], outfits: [] }],
  [favouriteRoutes.list, { favourites: [] }],
  [cardRoutes.mine, noMembership],
  [cardRoutes.link, membership],
  [receiptRoutes.submit, claim],
  [receiptRoutes.mine, { items: [claim], nextCursor: null, waiting: 1 }],
  [storeRoutes.list, { stores: [bremen, kiel] }],
  [storeRoutes.ofVariant, { stores: stockOfVariant }],
  [storeRoutes.stock, { variants: stockInKiel }],
  [alertRoutes.prefs, { sales: false, orders: false, priceDrops: false }],
  [alertRoutes.changePrefs, { sales: true, orders: false, priceDrops: false }],
  [alertRoutes.news, noNews],
  [alertRoutes.inbox, { items: [], nextCursor: null }],
  [alertRoutes.markRead, {}],
  [cartRoutes.sync, cart],
  [addressRoutes.list, { addresses: [address] }],
  [orderRoutes.checkoutTerms, checkoutTerms],
  [orderRoutes.place, order],
  [orderRoutes.order, order],
  [orderRoutes.orderOfAttempt, { order: null }],
  [returnRoutes.request, orderReturn],
  [supportRoutes.tickets, { items: [], nextCursor: null, unreadCount: 0 }],
  [supportRoutes.openTicket, ticket],
  [supportRoutes.ticket, ticket],
])
