import { homeRoutes } from "@zwirn/contract/home/routes"
import { randomUUID } from "expo-crypto"
import { DevSettings, Platform } from "react-native"
import { api } from "@/lib/api/client"
import type { PushChannel } from "@/lib/device/pushChannel"
import { showToast } from "@/ui/feedback/Toast"

/** It borrows a running campaign, so that the tap has a listing to open. */
async function fireFakeCampaign(channel: PushChannel) {
  const { sections } = await api(homeRoutes.home, { department: "women" })
  const [campaign] = sections.flatMap((section) => (section.kind === "campaigns" ? section.items : []))
  if (!campaign) return showToast("No campaign is running", "info")
  await channel.show({
    id: randomUUID(),
    topic: "sales",
    title: campaign.title,
    body: "A fake campaign alert",
    target: { name: "Listing", params: { campaign: campaign.id } },
  })
}

/** Has the channel fire a fake campaign on demand: by Alt+N in a browser, and from the developer menu on a phone. */
export function withFakeCampaign(channel: PushChannel) {
  const fire = () => void fireFakeCampaign(channel)
  if (Platform.OS === "web") addEventListener("keydown", ({ altKey, code }) => altKey && code === "KeyN" && fire())
  else DevSettings.addMenuItem("Fire a fake campaign", fire)
  return channel
}
