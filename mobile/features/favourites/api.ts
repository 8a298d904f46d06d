import { useMutation } from "@tanstack/react-query"
import { favouriteRoutes, type Favourite } from "@zwirn/contract/favourites/routes"
import { api } from "@/lib/api/client"
import { useAnswerWriter, useQueryKey, useRouteQuery } from "@/lib/api/queries"
import { useDeviceId } from "@/store/preferences"
import { useFailureToast } from "@/ui/feedback/Toast"

export interface FavouriteTarget {
  colourwayId: number
  variantId?: string
}

/** `select` lets a heart redraw only when its own answer changes. */
export function useFavourites<Selected>(select: (favourites: Favourite[]) => Selected) {
  return useRouteQuery(
    favouriteRoutes.list,
    { deviceId: useDeviceId() },
    { select: ({ favourites }) => select(favourites), retryOnMount: false },
  )
}

export function useSetFavourite() {
  const deviceId = useDeviceId()
  const writeList = useAnswerWriter(favouriteRoutes.list)
  return useMutation({
    // The key names the person, so that a change that outlasts their sign-out isn't answered to the next one.
    mutationKey: useQueryKey(favouriteRoutes.save),
    // One after the other, so that the last answer holds all changes.
    scope: { id: favouriteRoutes.list.path },
    mutationFn: ({ wanted, ...target }: FavouriteTarget & { wanted: boolean }) =>
      api(wanted ? favouriteRoutes.save : favouriteRoutes.remove, { deviceId, ...target }),
    onSuccess: (list) => writeList({ deviceId }, list),
    onError: useFailureToast(),
  })
}
