import { staffCampaignRoutes, type CampaignRow } from "@zwirn/contract/inspiration/staffRoutes"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { ChangeTrail } from "../editing/ChangeTrail"
import { Thumbnail } from "../editing/Thumbnail"
import { BannerPreview } from "./BannerPreview"
import { CampaignEditor, type SavedCampaign } from "./CampaignEditor"
import { sectionTexts, useCampaignTexts } from "./texts"
import { usePhase } from "./usePhase"

const SMALLEST_PAGE_WIDTH = 288

function Row({ item }: { item: CampaignRow }) {
  const t = useCampaignTexts()
  const { dayAndTime, dateAndTime } = useFormats()
  return (
    <RecordRow
      id={item.id}
      title={item.title}
      detail={t("from", { time: dayAndTime(item.startsAt) })}
      note={t("until", { time: dateAndTime(item.endsAt) })}
      badge={usePhase(item).badge}
      lead={<Thumbnail square source={item.image} />}
    />
  )
}

function Page({ record }: { record: SavedCampaign }) {
  const t = useCampaignTexts()
  const { dateAndTime } = useFormats()
  const { badge } = usePhase(record)
  if (!record.cancelled) return <CampaignEditor record={record} />
  return (
    <RecordPage title={record.title} badge={badge} side={<ChangeTrail kind="campaign" record={record} />}>
      <Notice kind="info" message={t("cancelledAt", { time: dateAndTime(record.endsAt) })} />
      <BannerPreview {...record} width={SMALLEST_PAGE_WIDTH} />
    </RecordPage>
  )
}

export const campaignsSection = defineSection({
  name: "campaigns",
  icon: "flag",
  routes: staffCampaignRoutes,
  texts: sectionTexts,
  Row,
  Page,
  New: CampaignEditor,
})
