import { mailedCode } from "@zwirn/contract/accounts/user"
import type { ComponentProps } from "react"
import { z } from "zod"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { CodeHelp } from "./CodeHelp"
import { fieldKinds } from "./fieldKinds"
import { useAuthTexts } from "./texts"

const codeForm = z.object({ code: mailedCode })

interface Props extends ComponentProps<typeof CodeHelp> {
  email: string
  confirm: (code: string) => Promise<unknown>
}

/** Asks for the code that was mailed to an address. */
export function CodeStep({ email, confirm, ...help }: Props) {
  const t = useAuthTexts()
  const form = useCheckedForm(codeForm, { code: "" })
  useLeaveGuard({ ...form, isDirty: true })
  const submit = form.submitTo(({ code }) => confirm(code))

  return (
    <Page ground="white" title={t("checkMail")} intro={t("codeSent", { email })}>
      <Field form={form} name="code" next={submit} label={t("code")} {...fieldKinds.code} />
      <SubmitButton form={form} label={t("confirm")} onPress={submit} />
      <CodeHelp {...help} />
    </Page>
  )
}
