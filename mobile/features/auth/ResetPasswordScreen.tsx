import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { useState } from "react"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import type { AfterSignIn, ScreenProps } from "@/lib/navigation/routes"
import { useUser } from "@/store/session"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { useFinishSignIn } from "./api"
import { CodeHelp } from "./CodeHelp"
import { fieldKinds } from "./fieldKinds"
import { useAuthTexts } from "./texts"

export function ResetPasswordScreen({ route: { params } }: ScreenProps<"ResetPassword">) {
  const t = useAuthTexts()
  const [sentTo, setSentTo] = useState<string>()
  const form = useCheckedForm(accountRoutes.forgotPassword.input, { email: useUser()?.email ?? params?.email ?? "" })
  const submit = form.submitTo(async ({ email }) => {
    await api(accountRoutes.forgotPassword, { email })
    setSentTo(email)
  })

  if (sentTo) return <NewPasswordStep email={sentTo} after={params} onChangeEmail={() => setSentTo(undefined)} />

  return (
    <Page ground="white" title={t("forgotPassword")} intro={t("forgotIntro")}>
      <Field form={form} name="email" next={submit} label={t("email")} {...fieldKinds.email} />
      <SubmitButton form={form} label={t("sendCode")} onPress={submit} />
    </Page>
  )
}

const newPasswordForm = accountRoutes.resetPassword.input.omit({ email: true })

interface StepProps {
  email: string
  after: AfterSignIn
  onChangeEmail: () => void
}

function NewPasswordStep({ email, after, onChangeEmail }: StepProps) {
  const t = useAuthTexts()
  const finish = useFinishSignIn(after)
  const form = useCheckedForm(newPasswordForm, { code: "", password: "" })
  useLeaveGuard({ ...form, isDirty: true })
  const submit = form.submitTo(async (entries) => finish(await api(accountRoutes.resetPassword, { email, ...entries })))

  return (
    <Page ground="white" title={t("checkMail")} intro={t("resetCodeSent", { email })}>
      <Field form={form} name="code" next="password" label={t("code")} {...fieldKinds.code} />
      <Field
        form={form}
        name="password"
        next={submit}
        label={t("newPassword")}
        hint={t("passwordHint")}
        {...fieldKinds.newPassword}
      />
      <SubmitButton form={form} label={t("savePassword")} onPress={submit} />
      <CodeHelp sendAgain={() => api(accountRoutes.forgotPassword, { email })} onChangeEmail={onChangeEmail} />
    </Page>
  )
}
