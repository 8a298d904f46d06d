import type { Department } from "@zwirn/contract/catalogue/department"
import { useGo } from "@/lib/navigation/useGo"
import { chooseDepartment } from "@/store/preferences"

export function useOpenCategories() {
  const go = useGo()
  return (department: Department) => {
    chooseDepartment(department)
    go.navigate("Tabs", { screen: "ShopTab", params: { screen: "Categories", pop: true } }, { pop: true })
  }
}
