import { useIsFocused } from "@react-navigation/native"
import type { Department } from "@zwirn/contract/catalogue/department"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { api } from "@/lib/api/client"
import { useRouteQuery } from "@/lib/api/queries"
import { useHabits } from "@/store/habits"

export function useHome(department: Department) {
  const isFocused = useIsFocused()
  return useRouteQuery(
    homeRoutes.home,
    { department },
    {
      // What was viewed goes into the call but not into its key, so that the stored Home still serves offline.
      queryFn: () => api(homeRoutes.home, { department, viewed: useHabits.getState().viewedColourways }),
      // All three departments stay mounted. Each is refreshed when it comes to the front.
      enabled: ({ state }) => isFocused || state.data === undefined,
    },
  )
}
