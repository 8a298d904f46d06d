import { cardNumber } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { DateField } from "@/ui/forms/DateField"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { IconNote } from "@/ui/primitives/IconNote"
import { useWelcome } from "./api"
import { birthDateEntry, birthDateField, birthDateOfProfile } from "./birthDate"
import { useCardTexts } from "./texts"

const entries = birthDateEntry.extend({ cardNumber })

export function LinkCardScreen() {
  const t = useCardTexts()
  const welcome = useWelcome()
  const form = useCheckedForm(entries, { cardNumber: "", birthDate: birthDateOfProfile() })
  const submit = form.submitTo(async (card) => welcome(await api(cardRoutes.link, card), t("linked")))
  useLeaveGuard(form)

  return (
    <Page ground="white" title={t("link")} intro={t("linkIntro")}>
      <Field
        form={form}
        name="cardNumber"
        label={t("number")}
        hint={t("numberHint")}
        inputMode="numeric"
        autoComplete="off"
        next="birthDate"
      />
      <DateField {...birthDateField} form={form} label={t("birthDate")} hint={t("birthDateProof")} next={submit} />
      <SubmitButton form={form} label={t("link")} onPress={submit} />
      <IconNote icon="shield" text={t("lockNote")} />
    </Page>
  )
}
