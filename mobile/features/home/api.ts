import type { Department } from "@zwirn/contract/catalogue/department"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { api } from "@/lib/api/client"
import { useRouteQuery } from "@/lib/api/queries"
import { useHabits } from "@/store/habits"

/** What was viewed goes into the call but not into its key, so that the stored Home still serves offline. */
export const useHome = (department: Department) =>
  useRouteQuery(
    homeRoutes.home,
    { department },
    { queryFn: () => api(homeRoutes.home, { department, viewed: useHabits.getState().viewedColourways }) },
  )
