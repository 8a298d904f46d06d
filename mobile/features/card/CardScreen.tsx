import type { Membership, Savings } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { SignInButtons } from "@/features/auth/SignedInOnly"
import { ReceiptLinks } from "@/features/receipts/ReceiptLinks"
import { useRefreshOnReturn } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { useMembership } from "@/store/card"
import { useUser } from "@/store/session"
import { ErrorState } from "@/ui/feedback/Loaded"
import { Notice } from "@/ui/feedback/Notice"
import { CardsSkeleton } from "@/ui/feedback/Skeleton"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { useCardSync } from "./api"
import { ActiveCard, BlockedCard } from "./CardFace"
import { CardOffer } from "./CardOffer"
import { useCardTexts } from "./texts"

export function CardScreen() {
  const user = useUser()
  const membership = useMembership()
  const { error, refetch } = useCardSync()
  useRefreshOnReturn(cardRoutes.mine)

  if (membership) return <MembershipPage {...membership} />
  if (user) return error ? <ErrorState error={error} onRetry={refetch} /> : <CardsSkeleton />
  return (
    <CardOffer>
      <SignInButtons />
    </CardOffer>
  )
}

function MembershipPage({ card, savings }: Membership) {
  const t = useCardTexts()
  const go = useGo()

  if (!card) {
    return (
      <CardOffer>
        <Button label={t("apply")} onPress={() => go.navigate("ApplyForCard")} />
        <Button variant="outline" label={t("link")} onPress={() => go.navigate("LinkCard")} />
      </CardOffer>
    )
  }

  return (
    <Page title={t("title")}>
      {card.status === "active" ? (
        <ActiveCard card={card} />
      ) : (
        <>
          <BlockedCard card={card} />
          <Notice kind="warning" message={t("blockedHint")} />
          <Button label={t("contactService")} onPress={() => go.navigate("Contact")} />
          <Button variant="outline" label={t("linkReplacement")} onPress={() => go.navigate("LinkCard")} />
        </>
      )}
      <SavingsSoFar {...savings} />
      <ReceiptLinks />
    </Page>
  )
}

function SavingsSoFar({ prices, shipping }: Savings) {
  const t = useCardTexts()
  const { money } = useFormats()
  return (
    <Card accessible>
      <Text size="small" tone="secondary">
        {t("saved")}
      </Text>
      <Text size="display" weight="bold" className="mb-1.5">
        {money(prices + shipping)}
      </Text>
      <FactRow label={t("prices")} value={money(prices)} />
      <FactRow label={t("shipping")} value={money(shipping)} />
    </Card>
  )
}
