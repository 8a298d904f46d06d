import { AlertsLink } from "@/features/alerts/AlertsLink"
import { SignInButtons } from "@/features/auth/SignedInOnly"
import { useAuthTexts } from "@/features/auth/texts"
import { ConsoleLink } from "@/features/console/ConsoleLink"
import { ContactLink } from "@/features/contact/ContactLink"
import { LegalLinks } from "@/features/legal/LegalLinks"
import { StoresLink } from "@/features/stores/StoresLink"
import { useGo } from "@/lib/navigation/useGo"
import { useUser } from "@/store/session"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { Identity } from "./Identity"
import { LanguagePicker } from "./LanguagePicker"
import { SignOutButton } from "./SignOutButton"
import { useAccountTexts } from "./texts"

export function AccountScreen() {
  const t = useAccountTexts()
  const user = useUser()

  return (
    <Page title={t("title")}>
      {user ? <Identity user={user} /> : <Welcome />}
      {user && <ConsoleLink role={user.role} />}
      {user && <ShoppingLinks />}
      <Card padding="rows">
        {user && <AlertsLink />}
        <StoresLink />
        <ContactLink />
      </Card>
      {user && <SettingLinks />}
      <Card title={t("language")} className="gap-3">
        <LanguagePicker />
      </Card>
      {user && <SignOutButton />}
      <LegalLinks />
    </Page>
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

function ShoppingLinks() {
  const t = useAccountTexts()
  const go = useGo()
  const open = (screen: "Orders" | "CustomerCard" | "Addresses") => () => go.navigate(screen, undefined, { pop: true })
  return (
    <Card padding="rows">
      <LinkRow icon="package" label={t("orders")} detail={t("ordersHint")} onPress={open("Orders")} />
      <LinkRow icon="credit-card" label={t("card")} detail={t("cardHint")} onPress={open("CustomerCard")} />
      <LinkRow icon="map-pin" label={t("addresses")} detail={t("addressesHint")} onPress={open("Addresses")} />
    </Card>
  )
}

function SettingLinks() {
  const t = useAccountTexts()
  const go = useGo()
  return (
    <Card padding="rows">
      <LinkRow icon="user" label={t("profile")} onPress={() => go.navigate("Profile")} />
      <LinkRow icon="mail" label={t("changeEmail")} onPress={() => go.navigate("ChangeEmail")} />
      <LinkRow icon="lock" label={t("changePassword")} onPress={() => go.navigate("ChangePassword")} />
      <LinkRow icon="download" label={t("export")} onPress={() => go.navigate("DataExport")} />
      <LinkRow icon="trash-2" label={t("delete")} onPress={() => go.navigate("DeleteAccount")} />
    </Card>
  )
}
