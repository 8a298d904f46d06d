import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { useState } from "react"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import type { AfterSignIn, ScreenProps } from "@/lib/navigation/routes"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Field } from "@/ui/forms/Field"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { useFinishSignIn } from "./api"
import { CodeHelp } from "./CodeHelp"
import { fieldKinds } from "./fieldKinds"
import { useAuthTexts } from "./texts"

export function ResetPasswordScreen({ route: { params } }: ScreenProps<"ResetPassword">) {
  const t = useAuthTexts()
  const [sentTo, setSentTo] = useState<string>()
  const form = useCheckedForm(accountRoutes.forgotPassword.input, { email: "" })
  const submit = form.submitTo(async ({ email }) => {
    await api(accountRoutes.forgotPassword, { email })
    setSentTo(email)
  })

  if (sentTo) return <NewPasswordStep email={sentTo} after={params} onChangeEmail={() => setSentTo(undefined)} />

  return (
    <Page ground="white" title={t("forgotPassword")} intro={t("forgotIntro")}>
      <Field form={form} name="email" next={submit} label={t("email")} {...fieldKinds.email} />
      <FailureNotice error={form.failure} onRetry={submit} />
      <Button label={t("sendCode")} busy={form.isSubmitting} onPress={submit} className="mt-2" />
    </Page>
  )
}

const newPasswordForm = accountRoutes.resetPassword.input.omit({ email: true })

function NewPasswordStep({
  email,
  after,
  onChangeEmail,
}: {
  email: string
  after: AfterSignIn
  onChangeEmail: () => void
}) {
  const t = useAuthTexts()
  const finish = useFinishSignIn(after)
  const form = useCheckedForm(newPasswordForm, { code: "", password: "" })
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
      <FailureNotice error={form.failure} onRetry={submit} />
      <Button label={t("savePassword")} busy={form.isSubmitting} onPress={submit} className="mt-2" />
      <CodeHelp sendAgain={() => api(accountRoutes.forgotPassword, { email })} onChangeEmail={onChangeEmail} />
    </Page>
  )
}
