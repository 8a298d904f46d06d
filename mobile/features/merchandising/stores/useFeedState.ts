import type { StoreRow } from "@zwirn/contract/stores/staffRoutes"
import { FRESH_FOR } from "@zwirn/contract/stores/store"
import { useStoreWords } from "@/features/stores/useStoreWords"
import { useNow } from "@/lib/useNow"
import { useStoreEditorTexts } from "./texts"

export function useFeedState({ closed = false, lastFeedAt = null }: Partial<StoreRow> = {}) {
  const t = useStoreEditorTexts()
  const words = useStoreWords()
  const now = useNow()
  const isOutdated = !closed && (!lastFeedAt || now.getTime() - Date.parse(lastFeedAt) > FRESH_FOR)
  const warning = isOutdated && ({ label: t(lastFeedAt ? "outdated" : "noFeed"), look: "warning" } as const)

  return {
    isOutdated,
    age: words.updated({ updatedAt: lastFeedAt }, now),
    badge: closed ? ({ label: t("closed"), look: "neutral" } as const) : warning,
  }
}
