import { claimStatus, type ClaimStatus } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { useState } from "react"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { RecordList, useListSearch } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { CLAIM_LOOKS } from "@/features/receipts/ReceiptsScreen"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { polled } from "../api"
import { nameOf } from "../Customer"
import { useAgentTexts } from "../texts"
import { useWaitingTime } from "../useWaitingTime"
import { ClaimReview } from "./ClaimReview"
import { useClaimTexts } from "./texts"

export function Claims() {
  const t = useClaimTexts()
  return (
    <ListAndRecord list={<ClaimList />} placeholder={{ icon: "file-text", title: t("choose"), hint: t("chooseHint") }}>
      {(claimId) => <ClaimReview claimId={claimId} />}
    </ListAndRecord>
  )
}

function ClaimList() {
  const t = useClaimTexts()
  const agent = useAgentTexts()
  const { dayAndTime, money } = useFormats()
  const waitingTime = useWaitingTime()
  const search = useListSearch(t("search"), t("searchHint"))
  const [shown, setShown] = useState<ClaimStatus>("submitted")
  const { q } = search

  return (
    <RecordList
      title={agent("claims")}
      query={useRoutePages(receiptRoutes.search, q ? { q } : { status: shown }, polled)}
      search={search}
      filters={
        !q && (
          <ChoiceChips
            label={agent("status")}
            options={claimStatus.options}
            labelOf={t}
            value={shown}
            onChange={setShown}
          />
        )
      }
      empty={
        shown === "submitted"
          ? { icon: "check", title: agent("allDone"), hint: t("noneWaiting") }
          : { icon: "file-text", title: t("none") }
      }
    >
      {({ id, customer, storeName, receiptNumber, amount, status, createdAt }) => (
        <RecordRow
          id={id}
          title={nameOf(customer)}
          aside={(status === "submitted" ? waitingTime : dayAndTime)(createdAt)}
          detail={`${money(amount)} · ${storeName}`}
          note={receiptNumber}
          badge={q !== undefined && { label: t(status), look: CLAIM_LOOKS[status] }}
        />
      )}
    </RecordList>
  )
}
