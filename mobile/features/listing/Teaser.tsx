import type { Campaign } from "@zwirn/contract/inspiration/routes"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Page } from "@/ui/layout/Page"
import { PagePicture } from "@/ui/media/PagePicture"
import { BANNER_RATIO } from "@/ui/media/Picture"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Button } from "@/ui/primitives/Button"
import { useListingTexts } from "./texts"

/** Stands in a campaign's place until it starts. */
export function Teaser({ campaign: { title, image, startsAt } }: { campaign: Campaign }) {
  const t = useListingTexts()
  const go = useGo()
  const { dayAndTime } = useFormats()
  return (
    <Page ground="white" title={title} intro={t("startsAt", { time: dayAndTime(startsAt) })}>
      <PagePicture source={image} ratio={BANNER_RATIO} />
      <Button icon="bell" label={t("setUpAlerts")} onPress={() => go.navigate("AlertSettings")} className="mt-2" />
      <KeepShoppingButton variant="outline" />
    </Page>
  )
}
