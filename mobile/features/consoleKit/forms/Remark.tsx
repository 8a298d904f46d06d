import { useAnnouncement } from "@/ui/feedback/useAnnouncement"
import { Text } from "@/ui/primitives/Text"

/** A hint or an error that belongs to no single input. */
export function Remark({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error)
  if (!error && !hint) return null
  return (
    <Text role={error ? "alert" : undefined} size="small" tone={error ? "danger-ink" : "muted"}>
      {error ?? hint}
    </Text>
  )
}
