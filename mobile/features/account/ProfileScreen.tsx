import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { birthDate, personName } from "@zwirn/contract/accounts/user"
import { parseDate, typedDate } from "@zwirn/contract/typedDate"
import { z } from "zod"
import { fieldKinds } from "@/features/auth/fieldKinds"
import { useAuthTexts } from "@/features/auth/texts"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { updateUser, useUser } from "@/store/session"
import { FailureNotice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { DateField } from "@/ui/forms/DateField"
import { Field } from "@/ui/forms/Field"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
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
    birthDate: user?.birthDate?.split("-").reverse().join(".") ?? "",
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
      <FailureNotice error={form.failure} onRetry={submit} />
      <Button label={common("save")} busy={form.isSubmitting} onPress={submit} className="mt-2" />
    </Page>
  )
}
