import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { CardScreen } from "@/features/card/CardScreen"
import { FavouritesScreen } from "@/features/favourites/FavouritesScreen"
import { useNavigationTexts } from "@/features/navigation/texts"
import { CategoriesScreen } from "@/features/shop/CategoriesScreen"
import type { TabRoutes } from "@/lib/navigation/routes"
import { TabBar, type Tab } from "@/ui/nav/TabBar"
import { browseScreens, Stack, withBackHeader, withMenuHeader, withoutHeader } from "./browseScreens"
import { DepartmentNavigator } from "./DepartmentNavigator"

function HomeTab() {
  return (
    <Stack.Navigator screenOptions={withBackHeader}>
      <Stack.Screen name="Home" component={DepartmentNavigator} options={withMenuHeader} />
      {browseScreens}
    </Stack.Navigator>
  )
}

function ShopTab() {
  return (
    <Stack.Navigator screenOptions={withBackHeader}>
      <Stack.Screen name="Categories" component={CategoriesScreen} options={withMenuHeader} />
      {browseScreens}
    </Stack.Navigator>
  )
}

const TABS = [
  { name: "HomeTab", icon: "home", component: HomeTab, options: withoutHeader },
  { name: "ShopTab", icon: "grid", component: ShopTab, options: withoutHeader },
  { name: "Favourites", icon: "heart", component: FavouritesScreen, options: withMenuHeader },
  { name: "Card", icon: "credit-card", component: CardScreen, options: withMenuHeader },
] as const

function ShopTabBar({ state, navigation }: BottomTabBarProps) {
  const t = useNavigationTexts()
  const tabs = TABS.map(({ name, icon }, index) => ({
    label: t(name),
    icon,
    selected: index === state.index,
    onPress() {
      // On the open tab, this event pops its stack or scrolls it to the top.
      navigation.emit({ type: "tabPress", target: state.routes[index]?.key, canPreventDefault: true })
      if (index !== state.index) navigation.navigate(name)
    },
  }))
  // The scanner takes the whole screen, so it opens above the tabs.
  const scanner: Tab = {
    label: t("scan"),
    icon: "maximize",
    selected: false,
    onPress: () => navigation.navigate("Scanner"),
  }
  return <TabBar tabs={[...tabs.slice(0, 2), scanner, ...tabs.slice(2)]} />
}

const Tabs = createBottomTabNavigator<TabRoutes>()

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={(props) => <ShopTabBar {...props} />}>
      {TABS.map(({ name, component, options }) => (
        <Tabs.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tabs.Navigator>
  )
}
