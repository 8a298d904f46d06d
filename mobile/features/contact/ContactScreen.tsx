import { supportRoutes } from "@zwirn/contract/support/routes"
import { openURL } from "expo-linking"
import { useAuthTexts } from "@/features/auth/texts"
import { loadMore, usePages } from "@/lib/api/pages"
import { useGo } from "@/lib/navigation/useGo"
import { useUser } from "@/store/session"
import { AnyPage } from "@/ui/feedback/NextPage"
import { showToast } from "@/ui/feedback/Toast"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { Card } from "@/ui/layout/Card"
import { CardList } from "@/ui/layout/CardList"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Heading, Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useServiceContact } from "./api"
import { ServiceCard } from "./ServiceCard"
import { useContactTexts } from "./texts"
import { TicketCard } from "./TicketCard"

export function ContactScreen() {
  return useUser() ? <CustomerContact /> : <GuestContact />
}

function CustomerContact() {
  const t = useContactTexts()
  const go = useGo()
  const query = usePages(supportRoutes.tickets)
  const tickets = query.data?.pages.flatMap((page) => page.items) ?? []

  const header = (
    <>
      <Heading>{t("title")}</Heading>
      <ServiceCard />
      <Card padding="rows">
        <LinkRow icon="edit-3" label={t("write")} detail={t("writeHint")} onPress={() => go.navigate("NewTicket")} />
      </Card>
      {(tickets.length > 0 || query.isLoadingError) && (
        <Heading level={2} className="mt-2">
          {t("messages")}
        </Heading>
      )}
    </>
  )

  return (
    <CardList
      {...usePullToRefresh(query.refetch)}
      items={tickets}
      keyOf={(ticket) => ticket.id}
      header={header}
      footer={<AnyPage pages={query} />}
      onEndReached={() => loadMore(query)}
    >
      {(ticket) => <TicketCard ticket={ticket} />}
    </CardList>
  )
}

function GuestContact() {
  const t = useContactTexts()
  const auth = useAuthTexts()
  const go = useGo()
  const email = useServiceContact().data?.email
  const write = () => void openURL(`mailto:${email}`).catch(() => showToast(t("cannotMail"), "mail"))

  return (
    <Page title={t("title")}>
      <ServiceCard />
      <Card title={t("ratherWrite")} className="gap-3">
        <Text size="small" tone="secondary" className="-mt-2">
          {t("guestHint")}
        </Text>
        <Button variant="outline" label={auth("signIn")} onPress={() => go.navigate("SignIn")} />
        {email ? <TextLink label={t("byEmail", { email })} onPress={write} className="-mb-2 -mt-1 self-start" /> : null}
      </Card>
    </Page>
  )
}
