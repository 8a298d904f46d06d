import type { Campaign } from "@zwirn/contract/inspiration/routes"
import { useFormats } from "@/lib/i18n/formats"
import { Hero, heroHeight } from "@/ui/media/Hero"
import { BANNER_RATIO, Picture } from "@/ui/media/Picture"
import { Scrim } from "@/ui/media/Scrim"
import { useBannerTexts } from "./texts"

interface Props {
  campaign: Omit<Campaign, "id">
  width: number
  onPress?: () => void
}

export function CampaignHero({ campaign, width, onPress }: Props) {
  const t = useBannerTexts()
  const { day, dayAndTime } = useFormats()
  const { title, image, phase, startsAt, endsAt, membersOnly } = campaign
  return (
    <Hero
      title={title}
      // A campaign that ends at midnight has the day before as its last.
      eyebrow={
        phase === "coming"
          ? t("from", { time: dayAndTime(startsAt) })
          : t("until", { day: day(Date.parse(endsAt) - 1) })
      }
      action={t(phase === "coming" ? "soon" : "discover")}
      badge={membersOnly ? t("membersOnly") : undefined}
      width={width}
      onPress={onPress}
    >
      <Picture
        source={image}
        width={width}
        height={heroHeight(width)}
        drawnWidth={Math.max(width, heroHeight(width) * BANNER_RATIO)}
        contentPosition="right"
      />
      <Scrim />
    </Hero>
  )
}
