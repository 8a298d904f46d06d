import { departmentNames } from "@zwirn/contract/catalogue/department"
import { View } from "react-native"
import { CampaignHero } from "@/features/campaigns/CampaignHero"
import { useBannerTexts } from "@/features/campaigns/texts"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { useColumn } from "@/ui/layout/useColumn"
import { Hero, heroHeight } from "@/ui/media/Hero"
import { Picture } from "@/ui/media/Picture"
import { Slides } from "@/ui/media/Slides"
import { useHomeTexts } from "../texts"
import type { SectionProps } from "./props"
import { Ticker } from "./Ticker"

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
  const banner = useBannerTexts()
  const go = useGo()
  const language = useLanguage()
  const { width } = useColumn()
  const pictureWidth = Math.min(width * 0.42, heroHeight(width) * 0.6)

  return (
    <>
      <Hero
        title={t("welcome")}
        eyebrow={departmentNames[department][language]}
        action={banner("discover")}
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
