import type { ClaimRecord } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { View } from "react-native"
import { AuditTrail } from "@/features/console/kit/AuditTrail"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { live } from "@/features/console/kit/staffData"
import { CLAIM_LOOKS } from "@/features/receipts/ReceiptsScreen"
import { useReceiptTexts } from "@/features/receipts/texts"
import { useRoutePages } from "@/lib/api/pages"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Text } from "@/ui/primitives/Text"
import { Customer, nameOf } from "../Customer"
import { NextInQueue } from "../NextInQueue"
import { ClaimPhoto } from "./ClaimPhoto"
import { Decision } from "./Decision"
import { useClaimTexts } from "./texts"

export function ClaimReview({ claimId }: { claimId: string }) {
  const query = useRouteQuery(receiptRoutes.record, { claimId }, live)
  return <LoadedRecord query={query}>{(claim) => <Review claim={claim} />}</LoadedRecord>
}

function Review({ claim }: { claim: ClaimRecord }) {
  const t = useClaimTexts()
  const receipt = useReceiptTexts()
  const { date, dateAndTime, money } = useFormats()
  const queue = useRoutePages(receiptRoutes.search, { status: "submitted" }, live)
  const { id, status, customer } = claim
  const isWaiting = status === "submitted"

  const entries = (
    <Card className="gap-3">
      <View className="gap-1">
        <Text size="title" weight="bold">
          {money(claim.amount)}
        </Text>
        <FactRow label={receipt("store")} value={claim.storeName} />
        <FactRow label={receipt("date")} value={date(claim.purchaseDate)} />
        <FactRow label={receipt("number")} value={claim.receiptNumber} />
      </View>
      <Decision claim={claim} />
      {!isWaiting && <NextInQueue queue={queue} />}
    </Card>
  )

  return (
    <RecordPage
      title={receipt("numbered", { number: claim.receiptNumber })}
      subtitle={t("submittedAt", { time: dateAndTime(claim.createdAt) })}
      badge={{ label: t(status), look: CLAIM_LOOKS[status] }}
      side={
        <>
          {claim.hasPhoto && entries}
          <Customer {...customer} name={nameOf(customer)} />
          <AuditTrail kind="claim" id={id} describe={() => t(status)} />
        </>
      }
    >
      {isWaiting && claim.cardStatus !== "active" && <Notice kind="warning" message={t("cardNotActive")} />}
      {claim.hasPhoto ? <ClaimPhoto claimId={id} /> : <Notice kind="info" icon="camera-off" message={t("noPhoto")} />}
      {!claim.hasPhoto && entries}
    </RecordPage>
  )
}
