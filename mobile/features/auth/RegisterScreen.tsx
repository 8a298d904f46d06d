import { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { useState } from "react"
import { RegistrationLegalLinks } from "@/features/legal/LegalLinks"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useLanguage } from "@/lib/i18n/language"
import type { ScreenProps } from "@/lib/navigation/routes"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { useFinishSignIn } from "./api"
import { CodeStep } from "./CodeStep"
import { fieldKinds } from "./fieldKinds"
import { useAuthTexts } from "./texts"

type Registration = RouteInput<typeof accountRoutes.register>

export function RegisterScreen({ route: { params } }: ScreenProps<"Register">) {
  const t = useAuthTexts()
  const language = useLanguage()
  const finish = useFinishSignIn(params)
  const [sent, setSent] = useState<Registration>()
  const form = useCheckedForm(accountRoutes.register.input, { firstName: "", lastName: "", email: "", password: "" })
  useLeaveGuard({ ...form, isDirty: form.isDirty && !sent })

  const submit = form.submitTo(async (person) => {
    await api(accountRoutes.register, { ...person, language })
    setSent({ ...person, language })
  })

  if (sent) {
    const { email, password } = sent
    return (
      <CodeStep
        email={email}
        confirm={async (code) => finish(await api(accountRoutes.verify, { email, password, code }))}
        sendAgain={() => api(accountRoutes.register, sent)}
        onChangeEmail={() => setSent(undefined)}
      />
    )
  }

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
      <SubmitButton form={form} label={t("register")} onPress={submit} />
      <RegistrationLegalLinks />
    </Page>
  )
}
