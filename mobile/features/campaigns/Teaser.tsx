import type { Campaign } from "@zwirn/contract/inspiration/routes"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Page, usePageWidth } from "@/ui/layout/Page"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Button } from "@/ui/primitives/Button"
import { Heading } from "@/ui/primitives/Text"
import { CampaignHero } from "./CampaignHero"
import { useBannerTexts } from "./texts"

/** Stands in a campaign's place until it starts. */
export function Teaser({ campaign }: { campaign: Campaign }) {
  const t = useBannerTexts()
  const go = useGo()
  const { dayAndTime } = useFormats()

  return (
    <Page ground="white">
      <View className="overflow-hidden rounded-card">
        <CampaignHero campaign={campaign} width={usePageWidth()} />
      </View>
      <Heading size="heading">{t("startsAt", { time: dayAndTime(campaign.startsAt) })}</Heading>
      <Button icon="bell" label={t("setUpAlerts")} onPress={() => go.navigate("AlertSettings")} className="mt-2" />
      <KeepShoppingButton variant="outline" />
    </Page>
  )
}
