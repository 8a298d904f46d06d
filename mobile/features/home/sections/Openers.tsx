import { departmentNames } from "@zwirn/contract/catalogue/department"
import type { Campaign } from "@zwirn/contract/inspiration/routes"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { useColumn } from "@/ui/layout/useColumn"
import { BANNER_RATIO, Picture } from "@/ui/media/Picture"
import { Scrim } from "@/ui/media/Scrim"
import { Slides } from "@/ui/media/Slides"
import { useHomeTexts } from "../texts"
import { Hero, heroHeight } from "./Hero"
import type { SectionProps } from "./props"
import { Ticker } from "./Ticker"

interface CampaignHeroProps {
  campaign: Omit<Campaign, "id">
  width: number
  onPress?: () => void
}

export function CampaignHero({ campaign, width, onPress }: CampaignHeroProps) {
  const t = useHomeTexts()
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

export function Campaigns({ items, department }: SectionProps<"campaigns">) {
  const go = useGo()
  const { width } = useColumn()

  return (
    <>
      <Slides items={items} width={width} height={heroHeight(width)} dots="light">
        {(campaign) => (
          <CampaignHero
            campaign={campaign}
            width={width}
            onPress={() => go.navigate("Listing", { campaign: campaign.id, department })}
          />
        )}
      </Slides>
      <Ticker />
    </>
  )
}

export function Welcome({ items: [newest], department }: SectionProps<"welcome">) {
  const t = useHomeTexts()
  const go = useGo()
  const language = useLanguage()
  const { width } = useColumn()
  const pictureWidth = Math.min(width * 0.42, heroHeight(width) * 0.6)

  return (
    <>
      <Hero
        title={t("welcome")}
        eyebrow={departmentNames[department][language]}
        action={t("discover")}
        width={width}
        onPress={() => go.navigate("Listing", { department, sort: "newest" })}
      >
        <View className="flex-1 items-end justify-center pr-[5%]">
          <Picture source={newest?.image} width={pictureWidth} className="rounded-tile" />
        </View>
      </Hero>
      <Ticker />
    </>
  )
}
