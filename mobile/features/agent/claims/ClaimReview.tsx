import type { ClaimRecord } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { View } from "react-native"
import { live } from "@/features/consoleKit/api"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { Panel } from "@/features/consoleKit/record/Panel"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { useRoom } from "@/features/consoleKit/useRoom"
import { CLAIM_LOOKS } from "@/features/receipts/ReceiptsScreen"
import { useReceiptTexts } from "@/features/receipts/texts"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { FactRow } from "@/ui/layout/FactRow"
import { Text } from "@/ui/primitives/Text"
import { Customer, nameOf } from "../Customer"
import { NextInQueue } from "../NextInQueue"
import { ClaimPhoto } from "./ClaimPhoto"
import { Decision } from "./Decision"
import { useClaimTexts } from "./texts"

export function ClaimReview({ record: claim }: { record: ClaimRecord }) {
  const t = useClaimTexts()
  const receipt = useReceiptTexts()
  const { date, dateAndTime, money } = useFormats()
  const queue = useRoutePages(receiptRoutes.search, { status: "submitted" }, live)
  const { isWide } = useRoom()
  const { id, status, customer } = claim
  const isWaiting = status === "submitted"

  const column = isWide ? "flex-1 gap-3" : "gap-3"
  const photo = claim.hasPhoto && <ClaimPhoto claimId={id} />
  const people = (
    <>
      <Customer {...customer} name={nameOf(customer)} />
      <AuditTrail kind="claim" id={id} describe={() => t(status)} />
    </>
  )

  return (
    <RecordPage
      title={receipt("numbered", { number: claim.receiptNumber })}
      subtitle={t("submittedAt", { time: dateAndTime(claim.createdAt) })}
      badge={{ label: t(status), look: CLAIM_LOOKS[status] }}
      side={!photo && people}
    >
      {isWaiting && claim.cardStatus !== "active" && <Notice kind="warning" message={t("cardNotActive")} />}
      {isWaiting && !photo && <Notice kind="info" icon="camera-off" message={t("noPhoto")} />}
      <View className={isWide ? "flex-row items-start gap-3" : "gap-3"}>
        {photo && <View className={column}>{photo}</View>}
        <View className={column}>
          <Panel>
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
          </Panel>
          {photo && people}
        </View>
      </View>
    </RecordPage>
  )
}
