import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack"
import { ListingScreen } from "@/features/listing/ListingScreen"
import { ShopHeader } from "@/features/navigation/ShopHeader"
import { OutfitScreen } from "@/features/outfits/OutfitScreen"
import { SearchScreen } from "@/features/search/SearchScreen"
import { BrandsScreen } from "@/features/shop/BrandsScreen"
import type { HomeTabRoutes, Routes, ShopTabRoutes } from "@/lib/navigation/routes"

export const Stack = createNativeStackNavigator<Routes & HomeTabRoutes & ShopTabRoutes>()

export const withMenuHeader = { header: () => <ShopHeader leads="menu" /> }
export const withBackHeader: NativeStackNavigationOptions = { header: () => <ShopHeader leads="back" /> }
export const withoutHeader = { headerShown: false }

/** Every stack has these. */
export const browseScreens = (
  <>
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Brands" component={BrandsScreen} />
    <Stack.Screen name="Outfit" component={OutfitScreen} />
  </>
)
