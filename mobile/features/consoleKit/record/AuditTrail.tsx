import { auditRoutes, trailReaders, type AuditKind, type TrailEntry } from "@zwirn/contract/audit/routes"
import { useState } from "react"
import { View } from "react-native"
import { loadMore, useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { AnyPage } from "@/ui/feedback/NextPage"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { live } from "../api"
import { Remark } from "../forms/Remark"
import { useKitTexts } from "../texts"
import { Panel } from "./Panel"

const FIRST_SHOWN = 5

interface Props {
  kind: AuditKind
  id: string | number
  /** Words an entry. Without its words, an entry reads "Created" or "Changed". */
  describe?: (entry: TrailEntry) => string | undefined
}

/** Who of the staff did what to a record, newest first. */
export function AuditTrail({ kind, id, describe }: Props) {
  const t = useKitTexts()
  const { dateAndTime } = useFormats()
  const [isUnfolded, setUnfolded] = useState(false)
  const trail = useRoutePages(auditRoutes[trailReaders[kind]], { kind, recordId: String(id) }, live)
  const entries = trail.data?.pages.flatMap((page) => page.items) ?? []
  const shown = isUnfolded ? entries : entries.slice(0, FIRST_SHOWN)
  const nameOf = (actor: string | null) => (actor === null ? t("operator") : actor || t("formerStaff"))

  return (
    <Panel title={t("trail")}>
      {shown.map((entry) => (
        <View accessible key={entry.id} className="border-l-2 border-border pl-3">
          <Text size="small">{describe?.(entry) ?? t(entry.action === "created" ? "created" : "changed")}</Text>
          <Text size="caption" tone="muted">
            {nameOf(entry.actor)} · {dateAndTime(entry.at)}
          </Text>
        </View>
      ))}
      {trail.isSuccess && entries.length === 0 && <Remark hint={t("noTrail")} />}
      <AnyPage pages={trail} />
      {(shown.length < entries.length || trail.hasNextPage) && (
        <TextLink
          label={t("earlier")}
          onPress={() => (isUnfolded ? loadMore(trail) : setUnfolded(true))}
          className="-my-3"
        />
      )}
    </Panel>
  )
}
