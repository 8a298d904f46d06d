import { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { useState } from "react"
import { CodeStep } from "@/features/auth/CodeStep"
import { fieldKinds } from "@/features/auth/fieldKinds"
import { useAuthTexts } from "@/features/auth/texts"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useGo } from "@/lib/navigation/useGo"
import { updateUser, useUser } from "@/store/session"
import { showToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { useAccountTexts } from "./texts"

export function ChangeEmailScreen() {
  const t = useAccountTexts()
  const auth = useAuthTexts()
  const go = useGo()
  const user = useUser()
  const [sent, setSent] = useState<RouteInput<typeof accountRoutes.changeEmail>>()
  const form = useCheckedForm(accountRoutes.changeEmail.input, { email: "", currentPassword: "" })
  useLeaveGuard({ ...form, isDirty: form.isDirty && !sent })

  const submit = form.submitTo(async (change) => {
    await api(accountRoutes.changeEmail, change)
    setSent(change)
  })

  async function confirm(email: string, code: string) {
    updateUser(await api(accountRoutes.confirmEmail, { email, code }))
    go.goBack()
    showToast(t("emailChanged"))
  }

  if (sent) {
    return (
      <CodeStep
        email={sent.email}
        confirm={(code) => confirm(sent.email, code)}
        sendAgain={() => api(accountRoutes.changeEmail, sent)}
        onChangeEmail={() => setSent(undefined)}
      />
    )
  }

  return (
    <Page ground="white" title={t("changeEmail")} intro={t("changeEmailIntro", { email: user?.email ?? "" })}>
      <Field form={form} name="email" next="currentPassword" label={t("newEmail")} {...fieldKinds.email} />
      <Field form={form} name="currentPassword" next={submit} label={t("currentPassword")} {...fieldKinds.password} />
      <SubmitButton form={form} label={auth("sendCode")} onPress={submit} />
    </Page>
  )
}
