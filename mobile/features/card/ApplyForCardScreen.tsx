import { cardRoutes } from "@zwirn/contract/cards/routes"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useGo } from "@/lib/navigation/useGo"
import { DateField } from "@/ui/forms/DateField"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { TextLink } from "@/ui/primitives/TextLink"
import { useWelcome } from "./api"
import { birthDateEntry, birthDateField, birthDateOfProfile } from "./birthDate"
import { useCardTexts } from "./texts"

export function ApplyForCardScreen() {
  const t = useCardTexts()
  const go = useGo()
  const welcome = useWelcome()
  const form = useCheckedForm(birthDateEntry, { birthDate: birthDateOfProfile() })
  const submit = form.submitTo(async (entry) => welcome(await api(cardRoutes.apply, entry), t("issued")))
  useLeaveGuard(form)

  return (
    <Page ground="white" title={t("apply")} intro={t("applyIntro")}>
      <DateField {...birthDateField} form={form} label={t("birthDate")} hint={t("minimumAge")} next={submit} />
      <SubmitButton form={form} label={t("applyNow")} onPress={submit} />
      <TextLink
        label={t("privacy")}
        onPress={() => go.navigate("Legal", { page: "privacy" })}
        className="self-center"
      />
    </Page>
  )
}
