import { supportRoutes } from "@zwirn/contract/support/routes"
import { useAuthTexts } from "@/features/auth/texts"
import { loadMore, usePages } from "@/lib/api/pages"
import { useRouteQuery } from "@/lib/api/queries"
import { useGo } from "@/lib/navigation/useGo"
import { useUser } from "@/store/session"
import { NextPage } from "@/ui/feedback/NextPage"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { Card } from "@/ui/layout/Card"
import { CardList } from "@/ui/layout/CardList"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Heading, Text } from "@/ui/primitives/Text"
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
      {tickets.length > 0 && (
        <Heading level={2} className="mt-2">
          {t("messages")}
        </Heading>
      )}
    </>
  )
  const footer = (
    <>
      {query.isLoading && <Spinner />}
      {query.isLoadingError && <FailureNotice error={query.error} onRetry={() => void query.refetch()} />}
      <NextPage pages={query} />
    </>
  )

  return (
    <CardList
      {...usePullToRefresh(query.refetch)}
      items={tickets}
      keyOf={(ticket) => ticket.id}
      header={header}
      footer={footer}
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
  const email = useRouteQuery(supportRoutes.contact, {}).data?.email

  return (
    <Page title={t("title")}>
      <ServiceCard />
      <Card title={t("ratherWrite")} className="gap-3">
        <Text size="small" tone="secondary" className="-mt-2">
          {t("guestHint")}
        </Text>
        <Button variant="outline" label={auth("signIn")} onPress={() => go.navigate("SignIn")} />
        {email ? (
          <Text selectable size="small" tone="secondary">
            {t("byEmail", { email })}
          </Text>
        ) : null}
      </Card>
    </Page>
  )
}
