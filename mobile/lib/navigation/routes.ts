import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { Department } from "@zwirn/contract/catalogue/department"
import type { listingRoutes } from "@zwirn/contract/listing/routes"
import type { RouteInput } from "@zwirn/contract/route"

/** These open inside the Home and Shop tabs, so that the tab bar stays, and above the tabs from anywhere else. */
type BrowseRoutes = {
  Listing: Omit<RouteInput<typeof listingRoutes.products>, "cursor"> | undefined
  Search: undefined
  Brands: undefined
  Outfit: { outfitId: string }
}

export type DepartmentRoutes = Record<Department, undefined>
export type HomeTabRoutes = BrowseRoutes & { Home: NavigatorScreenParams<DepartmentRoutes> | undefined }
export type ShopTabRoutes = BrowseRoutes & { Categories: undefined }

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeTabRoutes> | undefined
  ShopTab: NavigatorScreenParams<ShopTabRoutes> | undefined
  Favourites: undefined
  Card: undefined
}

/** Where signing in leads. Without it, it leads back. */
export type AfterSignIn = { next?: "Checkout" } | undefined

export type Routes = BrowseRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Menu: undefined
  NotFound: undefined
  /** The colour or the variant is only where the choice starts. */
  Product: { productId: string; colour?: string; variantId?: string }
  StoreStock: { productId: string; variantId: string }
  Stores: undefined
  Scanner: undefined
  RecentScans: undefined
  Cart: undefined
  Checkout: undefined
  OrderConfirmation: { orderId: string }
  Orders: undefined
  Order: { orderId: string }
  Withdrawal: { orderId: string }
  NewReturn: { orderId: string }
  Return: { orderId: string; returnId: string }
  SignIn: AfterSignIn
  Register: AfterSignIn
  ResetPassword: (AfterSignIn & { email?: string }) | undefined
  Account: undefined
  /** The Card tab's screen, opened above the tabs so that "back" leads to the cart. */
  CustomerCard: undefined
  LinkCard: undefined
  ApplyForCard: undefined
  CardPurchases: undefined
  Receipts: undefined
  NewReceipt: undefined
  Alerts: undefined
  AlertSettings: undefined
  Profile: undefined
  ChangeEmail: undefined
  ChangePassword: undefined
  DataExport: undefined
  DeleteAccount: undefined
  Contact: undefined
  NewTicket: { orderId?: string } | undefined
  Ticket: { ticketId: string }
  Legal: { page: string }
  Console: { section?: string; recordId?: string } | undefined
  Addresses: undefined
  EditAddress: { addressId?: string } | undefined
}

export type ScreenProps<Name extends keyof Routes> = Pick<NativeStackScreenProps<Routes, Name>, "route">
