import { staffCampaignRoutes, type CampaignRow } from "@zwirn/contract/inspiration/staffRoutes"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { ChangeTrail } from "../editing/ChangeTrail"
import { defineSection } from "../editing/defineSection"
import { Thumbnail } from "../editing/Thumbnail"
import { BannerPreview } from "./BannerPreview"
import { CampaignEditor, type SavedCampaign } from "./CampaignEditor"
import { sectionTexts, useCampaignTexts } from "./texts"
import { usePhase } from "./usePhase"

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

function Editor({ record }: { record?: SavedCampaign }) {
  const t = useCampaignTexts()
  const { dateAndTime } = useFormats()
  const { badge } = usePhase(record)
  if (!record?.cancelled) return <CampaignEditor record={record} />
  return (
    <RecordPage title={record.title} badge={badge} side={<ChangeTrail kind="campaign" record={record} />}>
      <Notice kind="info" message={t("cancelledAt", { time: dateAndTime(record.endsAt) })} />
      <BannerPreview {...record} />
    </RecordPage>
  )
}

export const campaignsSection = defineSection({
  name: "campaigns",
  title: { de: "Aktionen", en: "Campaigns" },
  icon: "flag",
  routes: staffCampaignRoutes,
  texts: sectionTexts,
  Row,
  Editor,
})
