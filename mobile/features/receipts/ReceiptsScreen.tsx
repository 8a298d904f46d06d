import type { Claim } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { useState } from "react"
import { View } from "react-native"
import { usePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Card } from "@/ui/layout/Card"
import { PagedCards } from "@/ui/layout/PagedCards"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { PhotoSheet } from "./ReceiptPhoto"
import { useReceiptTexts } from "./texts"

export function ReceiptsScreen() {
  const t = useReceiptTexts()
  const go = useGo()
  const [pictured, setPictured] = useState<Claim>()
  // The form links here, so one that was begun may lie below.
  const openForm = () => go.navigate("NewReceipt", undefined, { pop: true })
  const enter = { label: t("enter"), icon: "plus", onPress: openForm } as const

  return (
    <>
      <PagedCards
        query={usePages(receiptRoutes.mine)}
        title={t("claims")}
        action={<Button variant="outline" {...enter} />}
        empty={
          <EmptyState icon="file-text" title={t("noClaims")} hint={t("intro")}>
            <Button {...enter} />
          </EmptyState>
        }
      >
        {(claim) => <ClaimCard claim={claim} onShowPhoto={() => setPictured(claim)} />}
      </PagedCards>
      {pictured && <PhotoSheet claimId={pictured.id} onClose={() => setPictured(undefined)} />}
    </>
  )
}

export const CLAIM_LOOKS = { submitted: "warning", approved: "success", rejected: "danger" } as const

function ClaimCard({ claim, onShowPhoto }: { claim: Claim; onShowPhoto: () => void }) {
  const t = useReceiptTexts()
  const { money, date } = useFormats()
  const number = t("numbered", { number: claim.receiptNumber })

  return (
    <Card
      title={claim.storeName}
      aside={<Badge look={CLAIM_LOOKS[claim.status]} label={t(claim.status)} />}
      className="gap-2"
    >
      <SpreadRow accessible>
        <Text size="small" tone="secondary" className="shrink">
          {`${date(claim.purchaseDate)}\n${number}`}
        </Text>
        <Text weight="bold" className="self-end">
          {money(claim.amount)}
        </Text>
      </SpreadRow>
      {claim.agentNote ? (
        <View accessible className="mt-1 gap-0.5 rounded-tile bg-base p-3">
          <Text size="caption" weight="semibold" tone="secondary">
            {t("agentNote")}
          </Text>
          <Text size="small">{claim.agentNote}</Text>
        </View>
      ) : null}
      {claim.hasPhoto && (
        <TextLink
          label={t("showPhoto")}
          spokenLabel={`${t("showPhoto")}, ${number}`}
          onPress={onShowPhoto}
          className="-mb-3 -mt-2 self-start"
        />
      )}
    </Card>
  )
}
