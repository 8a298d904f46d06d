import type { CampaignDraft } from "@zwirn/contract/inspiration/staffRoutes"
import { View } from "react-native"
import { CampaignHero } from "@/features/campaigns/CampaignHero"
import { HERO_HEIGHT } from "@/ui/media/Hero"
import { PHONE_WIDTH } from "../editing/Appearance"

/** Home's own banner as it is on a phone while the campaign runs, scaled to `width`. */
export function BannerPreview({ width, ...campaign }: Omit<CampaignDraft, "filter" | "titleEn"> & { width: number }) {
  return (
    <View className="overflow-hidden rounded-tile" style={{ width, height: (HERO_HEIGHT * width) / PHONE_WIDTH }}>
      <View style={{ width: PHONE_WIDTH, transformOrigin: "left top", transform: [{ scale: width / PHONE_WIDTH }] }}>
        <CampaignHero campaign={{ ...campaign, phase: "running" }} width={PHONE_WIDTH} />
      </View>
    </View>
  )
}
