import type { InfiniteData } from "@tanstack/react-query"
import { useConsole } from "@/features/consoleKit/place"
import { Button } from "@/ui/primitives/Button"
import { useAgentTexts } from "./texts"

/** Leads from a finished record to the one that has waited longest. */
export function NextInQueue({ queue }: { queue: { data?: InfiniteData<{ items: { id: string | number }[] }> } }) {
  const t = useAgentTexts()
  const { recordId, open } = useConsole()
  const next = queue.data?.pages[0]?.items.find(({ id }) => String(id) !== recordId)
  return next && <Button variant="outline" icon="arrow-right" label={t("next")} onPress={() => open(String(next.id))} />
}
