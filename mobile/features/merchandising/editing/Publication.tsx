import { writeInstant, type TypedInstant } from "@zwirn/contract/typedInstant"
import { useNow } from "@/lib/useNow"
import { useFieldNames } from "./fieldNames"
import { InstantField } from "./InstantField"
import { FormCard } from "./layout"
import { useEditingTexts } from "./texts"
import { Tick } from "./Tick"
import type { Entry } from "./useEntry"

// A device's clock can be a little ahead of the server's.
const justNow = () => new Date(Date.now() - 60_000).toISOString()

export function Publication(entry: Entry<TypedInstant>) {
  const t = useEditingTexts()
  const nameOf = useFieldNames()
  const isWanted = entry.value.exact !== ""
  return (
    <FormCard title={t("publication")}>
      <Tick
        label={t("publish")}
        detail={t("publishHint")}
        value={isWanted}
        onChange={(wanted) => entry.onChange(writeInstant(wanted ? justNow() : null))}
      />
      {isWanted && <InstantField {...entry} label={nameOf("publishedAt")} />}
    </FormCard>
  )
}

export function usePublicationBadge(publishedAt: string | null | undefined) {
  const t = useEditingTexts()
  const now = useNow()
  if (!publishedAt) return { label: t("draft"), look: "neutral" } as const
  if (new Date(publishedAt) > now) return { label: t("scheduled"), look: "warning" } as const
  return { label: t("published"), look: "success" } as const
}
