import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { department, departments, type Department } from "@zwirn/contract/catalogue/department"
import { DepartmentHome } from "@/features/home/DepartmentHome"
import { DepartmentTabs } from "@/features/shop/DepartmentTabs"
import type { DepartmentRoutes } from "@/lib/navigation/routes"
import { chooseDepartment, usePreferences } from "@/store/preferences"

const Tabs = createBottomTabNavigator<DepartmentRoutes>()

function departmentTabBar({ state, navigation }: BottomTabBarProps) {
  function select(chosen: Department) {
    chooseDepartment(chosen)
    navigation.navigate(chosen)
  }
  return <DepartmentTabs selected={department.parse(state.routeNames[state.index])} onSelect={select} />
}

export function DepartmentNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName={usePreferences.getState().department}
      backBehavior="none"
      tabBar={departmentTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: "top" }}
    >
      {departments.map((name) => (
        <Tabs.Screen key={name} name={name} component={DepartmentHome} />
      ))}
    </Tabs.Navigator>
  )
}
