import { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { useState } from "react"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useLanguage } from "@/lib/i18n/language"
import type { AfterSignIn, ScreenProps } from "@/lib/navigation/routes"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Field } from "@/ui/forms/Field"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { useFinishSignIn } from "./api"
import { CodeHelp } from "./CodeHelp"
import { fieldKinds } from "./fieldKinds"
import { useAuthTexts } from "./texts"

type Registration = RouteInput<typeof accountRoutes.register>

export function RegisterScreen({ route: { params } }: ScreenProps<"Register">) {
  const t = useAuthTexts()
  const language = useLanguage()
  const [sent, setSent] = useState<Registration>()
  const form = useCheckedForm(accountRoutes.register.input, { firstName: "", lastName: "", email: "", password: "" })
  useLeaveGuard({ ...form, isDirty: form.isDirty && !sent })

  const submit = form.submitTo(async (person) => {
    await api(accountRoutes.register, { ...person, language })
    setSent({ ...person, language })
  })

  if (sent) return <ConfirmStep registration={sent} after={params} onChangeEmail={() => setSent(undefined)} />

  return (
    <Page ground="white" title={t("register")} intro={t("registerIntro")}>
      <Field form={form} name="firstName" next="lastName" label={t("firstName")} {...fieldKinds.firstName} />
      <Field form={form} name="lastName" next="email" label={t("lastName")} {...fieldKinds.lastName} />
      <Field form={form} name="email" next="password" label={t("email")} {...fieldKinds.email} />
      <Field
        form={form}
        name="password"
        next={submit}
        label={t("password")}
        hint={t("passwordHint")}
        {...fieldKinds.newPassword}
      />
      <FailureNotice error={form.failure} onRetry={submit} />
      <Button label={t("register")} busy={form.isSubmitting} onPress={submit} className="mt-2" />
    </Page>
  )
}

const codeForm = accountRoutes.verify.input.pick({ code: true })

interface ConfirmProps {
  registration: Registration
  after: AfterSignIn
  onChangeEmail: () => void
}

function ConfirmStep({ registration, after, onChangeEmail }: ConfirmProps) {
  const t = useAuthTexts()
  const { email, password } = registration
  const finish = useFinishSignIn(after)
  const form = useCheckedForm(codeForm, { code: "" })
  useLeaveGuard({ ...form, isDirty: true })
  const submit = form.submitTo(async ({ code }) => finish(await api(accountRoutes.verify, { email, password, code })))

  return (
    <Page ground="white" title={t("checkMail")} intro={t("codeSent", { email })}>
      <Field form={form} name="code" next={submit} label={t("code")} {...fieldKinds.code} />
      <FailureNotice error={form.failure} onRetry={submit} />
      <Button label={t("confirm")} busy={form.isSubmitting} onPress={submit} className="mt-2" />
      <CodeHelp sendAgain={() => api(accountRoutes.register, registration)} onChangeEmail={onChangeEmail} />
    </Page>
  )
}
