import type { LinkingOptions } from "@react-navigation/native"
import { createURL } from "expo-linking"
import type { Routes } from "@/lib/navigation/routes"

// Every stack has the browsing screens, and each copy needs paths of its own. The Shop tab's are the public ones.
const browsePaths = (prefix: string) => ({
  Listing: `${prefix}products`,
  Search: `${prefix}search`,
  Brands: `${prefix}brands`,
  Outfit: `${prefix}outfits/:outfitId`,
})

export const createLinking = (): LinkingOptions<Routes> => ({
  prefixes: [createURL("")],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          HomeTab: {
            initialRouteName: "Home",
            screens: {
              Home: { path: "", screens: { women: "women", men: "men", kids: "kids" } },
              ...browsePaths("home/"),
            },
          },
          ShopTab: {
            initialRouteName: "Categories",
            screens: {
              Categories: "shop",
              ...browsePaths(""),
              Listing: { path: "products", alias: ["campaigns/:campaign", "trends/:trend"] },
            },
          },
          Favourites: "favourites",
          Card: "card",
        },
      },
      ...browsePaths("more/"),
      Menu: "menu",
      Product: "products/:productId",
      StoreStock: "products/:productId/stores/:variantId",
      Stores: "stores",
      Scanner: "scan",
      RecentScans: "scan/recent",
      Cart: "cart",
      Checkout: "checkout",
      OrderConfirmation: "orders/:orderId/confirmation",
      Orders: "orders",
      Order: "orders/:orderId",
      Withdrawal: "orders/:orderId/withdrawal",
      NewReturn: "orders/:orderId/return",
      Return: "orders/:orderId/returns/:returnId",
      SignIn: "sign-in",
      Register: "register",
      ResetPassword: "reset-password",
      Account: "account",
      CustomerCard: "account/card",
      LinkCard: "card/link",
      ApplyForCard: "card/apply",
      CardPurchases: "card/purchases",
      Receipts: "card/receipts",
      NewReceipt: "card/receipts/new",
      Addresses: "account/addresses",
      EditAddress: "account/addresses/edit",
      Alerts: "notifications",
      AlertSettings: "notifications/settings",
      Profile: "account/profile",
      ChangeEmail: "account/email",
      ChangePassword: "account/password",
      DataExport: "account/export",
      DeleteAccount: "account/delete",
      Contact: "contact",
      NewTicket: "contact/new",
      Ticket: "tickets/:ticketId",
      Legal: "legal/:page",
      Console: "console/:section?/:recordId?",
      NotFound: "*",
    },
  },
})
