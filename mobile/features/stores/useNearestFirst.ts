import { useQuery } from "@tanstack/react-query"
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from "expo-location"
import { use, useState } from "react"
import { CacheOwner, fleeting } from "@/lib/api/queries"
import { useAction } from "@/lib/forms/useAction"
import type { Position } from "./arrange"

const RECENT_MILLISECONDS = 5 * 60_000
const PATIENCE_MILLISECONDS = 10_000

/** Deep inside a building no position may ever come. */
const measurePosition = () =>
  new Promise<LocationObject>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error("No position in time")), PATIENCE_MILLISECONDS)
    // This also runs unasked, so it must not bring up Android's dialog about location services.
    void getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })

/** Null without the permission, for which this never asks. */
async function locate(): Promise<Position | null> {
  if (!(await getForegroundPermissionsAsync()).granted) return null
  const { coords } = (await getLastKnownPositionAsync({ maxAge: RECENT_MILLISECONDS })) ?? (await measurePosition())
  return { lat: coords.latitude, lng: coords.longitude }
}

export type NearestFirst = ReturnType<typeof useNearestFirst>

/**
 * The position to sort by, which is neither stored nor sent. Only a tap asks for the permission; whoever has given it
 * starts with the nearest. As a query, it is read again on returning to the app, which may be from the settings.
 */
export function useNearestFirst() {
  const [choice, setChoice] = useState<"nearest" | "alphabet">()
  const asking = useAction()
  const { data, error, refetch } = useQuery({
    ...fleeting,
    queryKey: ["position", use(CacheOwner)],
    queryFn: locate,
    staleTime: 0,
    enabled: choice !== "alphabet",
  })
  const position = (choice !== "alphabet" && data) || undefined
  const hasFailed = choice === "nearest" && !position && !asking.isRunning

  function turnOn() {
    setChoice("nearest")
    if (!data) asking.run(() => requestForegroundPermissionsAsync().then(() => refetch()))
  }

  return {
    position,
    isLocating: choice === "nearest" && asking.isRunning,
    isDenied: hasFailed && !error,
    isUnknown: hasFailed && Boolean(error),
    turnOn,
    turnOff: () => setChoice("alphabet"),
  }
}
