import { defineTexts } from "@/lib/i18n/defineTexts"

export const useNavigationTexts = defineTexts("navigation", {
  menu: { de: "Menü", en: "Menu" },
  search: { de: "Suche", en: "Search" },
  account: { de: "Mein Konto", en: "My account" },
  orders: { de: "Bestellungen", en: "Orders" },
  contact: { de: "Hilfe & Kontakt", en: "Help & contact" },
  sale: { de: "Sale", en: "Sale" },
  brands: { de: "Marken", en: "Brands" },
  stores: { de: "Filialen", en: "Stores" },
  scan: { de: "Scannen", en: "Scan" },
  HomeTab: { de: "Start", en: "Home" },
  ShopTab: { de: "Shop", en: "Shop" },
  Favourites: { de: "Favoriten", en: "Favourites" },
  Card: { de: "Karte", en: "Card" },
  crashed: { de: "Da ist uns der Faden gerissen", en: "We lost the thread there" },
  crashedHint: {
    de: "Diese Seite ließ sich nicht anzeigen. Ihr Warenkorb ist gespeichert.",
    en: "This page could not be shown. Your cart is saved.",
  },
  restart: { de: "Zur Startseite", en: "Go to Home" },
})
