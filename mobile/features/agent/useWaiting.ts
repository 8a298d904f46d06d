import { deskRoutes } from "@zwirn/contract/desk/routes"
import type { RouteOutput } from "@zwirn/contract/route"
import { live } from "@/features/consoleKit/api"
import { useRouteQuery } from "@/lib/api/queries"

export const useWaiting = (section: keyof RouteOutput<typeof deskRoutes.waiting>) =>
  useRouteQuery(deskRoutes.waiting, {}, live).data?.[section]
