import { supportRoutes } from "@zwirn/contract/support/routes"
import { usePages } from "@/lib/api/pages"
import { useGo } from "@/lib/navigation/useGo"
import { useUser } from "@/store/session"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useServiceContact } from "./api"
import { useContactTexts } from "./texts"

/** Leads to customer service, and says if answers are waiting there. */
export function ContactLink() {
  // The phone number is needed most when the server can't be reached, so it is stored early.
  useServiceContact()
  return useUser() ? <CustomerRow /> : <Row count={0} />
}

function CustomerRow() {
  return <Row count={usePages(supportRoutes.tickets).data?.pages[0]?.unreadCount ?? 0} />
}

function Row({ count }: { count: number }) {
  const t = useContactTexts()
  const go = useGo()
  return (
    <LinkRow
      icon="message-circle"
      label={t("title")}
      detail={count > 0 ? t("newAnswers", { count }) : t("linkHint")}
      badge={count > 0 && { look: "accent", label: t("new") }}
      onPress={() => go.navigate("Contact")}
    />
  )
}
