import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { birthDate, personName } from "@zwirn/contract/accounts/user"
import { parseDate, typedDate } from "@zwirn/contract/typedDate"
import { z } from "zod"
import { fieldKinds } from "@/features/auth/fieldKinds"
import { useAuthTexts } from "@/features/auth/texts"
import { birthDateOfProfile } from "@/features/card/birthDate"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { updateUser, useUser } from "@/store/session"
import { showToast } from "@/ui/feedback/Toast"
import { DateField } from "@/ui/forms/DateField"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { useAccountTexts } from "./texts"

const profileForm = z.object({
  firstName: personName,
  lastName: personName,
  birthDate: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedDate(parseDate).pipe(birthDate).nullable()),
})

export function ProfileScreen() {
  const t = useAccountTexts()
  const auth = useAuthTexts()
  const common = useCommonTexts()
  const go = useGo()
  const user = useUser()
  const form = useCheckedForm(profileForm, {
    firstName: user?.firstName,
    lastName: user?.lastName,
    birthDate: birthDateOfProfile(),
  })
  useLeaveGuard(form)

  const submit = form.submitTo(async (profile) => {
    updateUser(await api(accountRoutes.updateMe, profile))
    go.goBack()
    showToast(t("profileSaved"))
  })

  return (
    <Page ground="white" title={t("profile")}>
      <Field form={form} name="firstName" next="lastName" label={auth("firstName")} {...fieldKinds.firstName} />
      <Field form={form} name="lastName" next="birthDate" label={auth("lastName")} {...fieldKinds.lastName} />
      <DateField form={form} name="birthDate" next={submit} label={t("birthDate")} parse={parseDate} />
      <SubmitButton form={form} label={common("save")} onPress={submit} />
    </Page>
  )
}
