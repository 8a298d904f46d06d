import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { View } from "react-native"
import { api } from "@/lib/api/client"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { useSessionRejection } from "@/store/session"
import { Stitch } from "@/ui/brand/Stitch"
import { Notice } from "@/ui/feedback/Notice"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { Heading, Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useFinishSignIn } from "./api"
import { fieldKinds } from "./fieldKinds"
import { useAuthTexts } from "./texts"

export function SignInScreen({ route: { params } }: ScreenProps<"SignIn">) {
  const t = useAuthTexts()
  const go = useGo()
  const rejection = useSessionRejection()
  const finish = useFinishSignIn(params)
  const form = useCheckedForm(accountRoutes.login.input, { email: "", password: "" })
  const submit = form.submitTo(async (credentials) => finish(await api(accountRoutes.login, credentials)))

  return (
    <Page ground="white" title={t("signIn")} intro={t(params?.next ? "signInForCheckout" : "signInIntro")}>
      {rejection ? <Notice kind="warning" message={rejection} /> : null}
      <Field form={form} name="email" next="password" label={t("email")} {...fieldKinds.email} />
      <Field form={form} name="password" next={submit} label={t("password")} {...fieldKinds.password} />
      <TextLink
        label={t("forgotPassword")}
        onPress={() => go.navigate("ResetPassword", { ...params, email: form.fields.getValues("email") })}
        className="-my-2 self-end"
      />
      <SubmitButton form={form} label={t("signIn")} onPress={submit} />
      <View className="mt-5 gap-4">
        <Stitch />
        <View className="mt-2 gap-1">
          <Heading level={2}>{t("newHere")}</Heading>
          <Text tone="secondary">{t("signInBenefits")}</Text>
        </View>
        <Button variant="outline" label={t("register")} onPress={() => go.navigate("Register", params)} />
      </View>
    </Page>
  )
}
