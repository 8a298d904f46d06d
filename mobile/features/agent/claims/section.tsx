import { claimStatus, type ClaimRecord } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { CLAIM_LOOKS } from "@/features/receipts/ReceiptsScreen"
import { useFormats } from "@/lib/i18n/formats"
import { nameOf } from "../Customer"
import { queueViews } from "../queueViews"
import { useWaiting } from "../useWaiting"
import { useWaitingTime } from "../useWaitingTime"
import { ClaimReview } from "./ClaimReview"
import { sectionTexts, statusNames, useClaimTexts } from "./texts"

function Row({ item, isFound }: { item: ClaimRecord; isFound: boolean }) {
  const t = useClaimTexts()
  const { dayAndTime, money } = useFormats()
  const waitingTime = useWaitingTime()
  const { status } = item
  return (
    <RecordRow
      id={item.id}
      title={nameOf(item.customer)}
      aside={(status === "submitted" ? waitingTime : dayAndTime)(item.createdAt)}
      detail={`${money(item.amount)} · ${item.storeName}`}
      note={item.receiptNumber}
      badge={isFound && { label: t(status), look: CLAIM_LOOKS[status] }}
    />
  )
}

export const claimsSection = defineSection({
  name: "claims",
  icon: "file-text",
  texts: sectionTexts,
  routes: { list: receiptRoutes.search, read: receiptRoutes.record },
  idField: "claimId",
  views: queueViews(claimStatus.options, statusNames),
  useWaiting: () => useWaiting("claims"),
  Row,
  Page: ClaimReview,
})
