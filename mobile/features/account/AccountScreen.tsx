import { useMutation } from "@tanstack/react-query"
import type { User } from "@zwirn/contract/accounts/user"
import { View } from "react-native"
import { signOut } from "@/features/auth/api"
import { SignInButtons } from "@/features/auth/SignedInOnly"
import { useAuthTexts } from "@/features/auth/texts"
import { useUser } from "@/store/session"
import { showToast, useFailureToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { LanguagePicker } from "./LanguagePicker"
import { ShoppingLinks } from "./ShoppingLinks"
import { useAccountTexts } from "./texts"

export function AccountScreen() {
  const t = useAccountTexts()
  const user = useUser()

  return (
    <Page title={t("title")}>
      {user ? <Identity user={user} /> : <Welcome />}
      {user && <ShoppingLinks />}
      <Card title={t("language")} className="gap-3">
        <LanguagePicker />
      </Card>
      {user && <SignOutButton />}
    </Page>
  )
}

function Identity({ user: { firstName, lastName, email } }: { user: User }) {
  const initials = [firstName, lastName].map(([initial]) => initial).join("")
  return (
    <Card className="flex-row items-center gap-4">
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-ink">
        <Text size="heading" weight="bold" tone="surface" allowFontScaling={false} className="uppercase">
          {initials}
        </Text>
      </View>
      <View className="flex-1">
        <Text weight="bold">
          {firstName} {lastName}
        </Text>
        <Text size="small" tone="secondary">
          {email}
        </Text>
      </View>
    </Card>
  )
}

function Welcome() {
  const t = useAccountTexts()
  const auth = useAuthTexts()
  return (
    <Card title={t("welcome")} className="gap-3">
      <Text tone="secondary">{auth("signInBenefits")}</Text>
      <SignInButtons />
    </Card>
  )
}

function SignOutButton() {
  const t = useAccountTexts()
  const leaving = useMutation({
    mutationFn: signOut,
    onSuccess: () => showToast(t("signedOut")),
    onError: useFailureToast(),
  })
  return (
    <Button
      variant="outline"
      icon="log-out"
      label={t("signOut")}
      busy={leaving.isPending}
      onPress={() => leaving.mutate()}
    />
  )
}
