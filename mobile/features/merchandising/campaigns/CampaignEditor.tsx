import { campaignFacts, staffCampaignRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { addDays, berlinToday, writeDate } from "@zwirn/contract/typedDate"
import { parseInstant, typedInstant, writeInstant } from "@zwirn/contract/typedInstant"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { api } from "@/lib/api/client"
import { useNow } from "@/lib/useNow"
import { IconNote } from "@/ui/primitives/IconNote"
import { Appearance, writePoster } from "../editing/Appearance"
import { ChangeTrail } from "../editing/ChangeTrail"
import { useFieldNames } from "../editing/fieldNames"
import { InstantField } from "../editing/InstantField"
import { chosenFilter, ItemFilter } from "../editing/ItemFilter"
import { FormCard } from "../editing/layout"
import { Tick } from "../editing/Tick"
import { useEntry } from "../editing/useEntry"
import { useRecordEditor } from "../editing/useRecordEditor"
import { BannerPreview } from "./BannerPreview"
import { CancelButton } from "./CancelButton"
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
  const editor = useRecordEditor({ record, schema, toEntries, save: (input) => api(staffCampaignRoutes.save, input) })
  const [title, titleEn, image] = [useEntry(editor, "title"), useEntry(editor, "titleEn"), useEntry(editor, "image")]
  const [start, end] = [useEntry(editor, "startsAt"), useEntry(editor, "endsAt")]
  const membersOnly = useEntry(editor, "membersOnly")
  const audience = { startsAt: parseInstant(start.value) ?? now, membersOnly: membersOnly.value }

  const side = (
    <>
      <BannerPreview
        {...audience}
        title={title.value}
        titleEn={titleEn.value}
        image={image.value}
        endsAt={parseInstant(end.value) ?? now}
      />
      {phase !== "ended" && <Reach {...audience} campaignId={editor.recordId} />}
      <ChangeTrail kind="campaign" record={record} />
    </>
  )

  return (
    <RecordPage
      title={record?.title ?? t("add")}
      badge={badge}
      actions={record && phase !== "ended" && <CancelButton {...record} />}
      side={side}
      footer={<SaveBar editor={editor} label={record ? undefined : t("publish")} />}
    >
      <Appearance {...{ title, titleEn, image }} pictureHint={t("pictureHint")} />
      <FormCard title={t("period")}>
        <InstantField {...start} label={nameOf("startsAt")} />
        <InstantField {...end} label={nameOf("endsAt")} />
        <IconNote icon="eye" text={t("teaser")} />
        <Tick {...membersOnly} label={nameOf("membersOnly")} detail={t("membersOnlyHint")} />
      </FormCard>
      <ItemFilter {...useEntry(editor, "filter")} />
    </RecordPage>
  )
}
