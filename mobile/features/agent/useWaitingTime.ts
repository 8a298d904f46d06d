import { ageOf } from "@/features/stores/age"
import { useNow } from "@/lib/useNow"
import { useAgentTexts } from "./texts"

export function useWaitingTime() {
  const t = useAgentTexts()
  const now = useNow()
  return (since: string) => {
    const { unit, count } = ageOf(new Date(since), now)
    return t(unit, { count })
  }
}
