import { campaignFacts, staffCampaignRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { addDays, berlinToday, writeDate } from "@zwirn/contract/typedDate"
import { parseInstant, typedInstant, writeInstant } from "@zwirn/contract/typedInstant"
import { change } from "@/features/consoleKit/api"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useNow } from "@/lib/useNow"
import { IconNote } from "@/ui/primitives/IconNote"
import { Appearance, writePoster } from "../editing/Appearance"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { InstantField } from "../editing/InstantField"
import { chosenFilter, ItemFilter } from "../editing/ItemFilter"
import { ShopLink } from "../editing/ShopLink"
import { BannerPreview } from "./BannerPreview"
import { Reach } from "./Reach"
import { useCampaignTexts } from "./texts"
import { usePhase } from "./usePhase"

export type SavedCampaign = RouteOutput<typeof staffCampaignRoutes.read>

const schema = campaignFacts.extend({ filter: chosenFilter, startsAt: typedInstant, endsAt: typedInstant })

const inDays = (days: number, time: string) => ({ day: writeDate(addDays(berlinToday(), days)), time, exact: "" })

const toEntries = (campaign: SavedCampaign | undefined) => ({
  ...writePoster(campaign),
  filter: campaign?.filter ?? {},
  startsAt: campaign ? writeInstant(campaign.startsAt) : inDays(1, "10:00"),
  endsAt: campaign ? writeInstant(campaign.endsAt) : inDays(7, "24:00"),
  membersOnly: campaign?.membersOnly ?? false,
})

export function CampaignEditor({ record }: { record?: SavedCampaign }) {
  const t = useCampaignTexts()
  const nameOf = useFieldNames()
  const now = useNow().toISOString()
  const { phase, badge } = usePhase(record)
  const editor = useEditor({ record, schema, toEntries, save: (input) => change(staffCampaignRoutes.save, input) })
  const [title, titleEn, image] = [useEntry(editor, "title"), useEntry(editor, "titleEn"), useEntry(editor, "image")]
  const [start, end] = [useEntry(editor, "startsAt"), useEntry(editor, "endsAt")]
  const membersOnly = useEntry(editor, "membersOnly")
  const audience = { startsAt: parseInstant(start.value) ?? now, membersOnly: membersOnly.value }

  return (
    <EditorPage
      editor={editor}
      title={record?.title ?? t("add")}
      badge={badge}
      actions={record && phase !== "ended" && <Actions {...record} isRunning={phase === "running"} />}
      saveLabel={record ? undefined : t("publish")}
    >
      <Appearance {...{ title, titleEn, image }} pictureHint={t("pictureHint")}>
        {(shown) => <BannerPreview {...shown} {...audience} endsAt={parseInstant(end.value) ?? now} />}
      </Appearance>
      <Panel title={t("period")}>
        <InstantField {...start} label={nameOf("startsAt")} />
        <InstantField {...end} label={nameOf("endsAt")} />
        {audience.startsAt > now && <IconNote icon="eye" text={t("teaser")} />}
        <Tick {...membersOnly} label={nameOf("membersOnly")} detail={t("membersOnlyHint")} />
      </Panel>
      <ItemFilter {...useEntry(editor, "filter")} />
      {phase !== "ended" && <Reach {...audience} campaignId={editor.recordId} />}
      <ChangeTrail kind="campaign" record={record} />
    </EditorPage>
  )
}

function Actions({ id, version, membersOnly, isRunning }: SavedCampaign & { isRunning: boolean }) {
  const t = useCampaignTexts()
  return (
    <>
      {isRunning && !membersOnly && <ShopLink to={{ name: "Listing", params: { campaign: id } }} />}
      <ActionButton
        variant="danger"
        size="small"
        label={t("cancel")}
        question={{ title: t("cancelTitle"), message: t("cancelHint"), action: t("cancelAction") }}
        action={() => change(staffCampaignRoutes.cancel, { recordId: id, version })}
      />
    </>
  )
}
