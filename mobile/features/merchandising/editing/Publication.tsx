import { writeInstant, type TypedInstant } from "@zwirn/contract/typedInstant"
import { Tick } from "@/features/consoleKit/forms/Tick"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useNow } from "@/lib/useNow"
import { useFieldNames } from "./fieldNames"
import { InstantField } from "./InstantField"
import { useEditingTexts } from "./texts"

// A device's clock can be a little ahead of the server's.
const justNow = () => new Date(Date.now() - 60_000).toISOString()

export function Publication(entry: Entry<TypedInstant>) {
  const t = useEditingTexts()
  const nameOf = useFieldNames()
  const isWanted = entry.value.exact !== ""
  return (
    <Panel title={t("publication")}>
      <Tick
        label={t("publish")}
        detail={t("publishHint")}
        value={isWanted}
        onChange={(wanted) => entry.onChange(writeInstant(wanted ? justNow() : null))}
      />
      {isWanted && <InstantField {...entry} label={nameOf("publishedAt")} />}
    </Panel>
  )
}

const LOOKS = { draft: "neutral", scheduled: "warning", published: "success" } as const

export function usePublication(publishedAt: string | null | undefined) {
  const t = useEditingTexts()
  const now = useNow()
  const state = !publishedAt ? "draft" : new Date(publishedAt) > now ? "scheduled" : "published"
  return { isLive: state === "published", badge: { label: t(state), look: LOOKS[state] } }
}
