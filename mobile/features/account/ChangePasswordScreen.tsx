import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { fieldKinds } from "@/features/auth/fieldKinds"
import { useAuthTexts } from "@/features/auth/texts"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { leaveSteps } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { beginSession } from "@/store/session"
import { showToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { Page } from "@/ui/layout/Page"
import { TextLink } from "@/ui/primitives/TextLink"
import { useAccountTexts } from "./texts"

export function ChangePasswordScreen() {
  const t = useAccountTexts()
  const auth = useAuthTexts()
  const go = useGo()
  const form = useCheckedForm(accountRoutes.changePassword.input, { currentPassword: "", newPassword: "" })

  const submit = form.submitTo(async (passwords) => {
    await beginSession(await api(accountRoutes.changePassword, passwords))
    // Another call may have met the end of the old session first, and opened the sign-in.
    leaveSteps(["ChangePassword", "SignIn"])
    showToast(t("passwordChanged"))
  })

  return (
    <Page ground="white" title={t("changePassword")} intro={t("changePasswordIntro")}>
      <Field
        form={form}
        name="currentPassword"
        next="newPassword"
        label={t("currentPassword")}
        {...fieldKinds.password}
      />
      <TextLink label={auth("forgotPassword")} onPress={() => go.replace("ResetPassword")} className="-my-2 self-end" />
      <Field
        form={form}
        name="newPassword"
        next={submit}
        label={auth("newPassword")}
        hint={auth("passwordHint")}
        {...fieldKinds.newPassword}
      />
      <SubmitButton form={form} label={auth("savePassword")} onPress={submit} />
    </Page>
  )
}
