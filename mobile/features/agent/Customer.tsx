import { cardRoutes } from "@zwirn/contract/cards/routes"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useCardTexts } from "@/features/card/texts"
import { useConsole } from "@/features/console/kit/place"
import { live } from "@/features/console/kit/staffData"
import { useRouteQuery } from "@/lib/api/queries"
import { Card } from "@/ui/layout/Card"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { useAgentTexts } from "./texts"

export const nameOf = (person: { firstName: string; lastName: string }) => `${person.firstName} ${person.lastName}`

interface Props {
  id: string
  name: string
  email: string
  children?: ReactNode
}

/** Whose record this is, and the way to their customer card. */
export function Customer({ id, name, email, children }: Props) {
  const t = useAgentTexts()
  const cardText = useCardTexts()
  const { recordId, open } = useConsole()
  const card = useRouteQuery(cardRoutes.search, { q: email }, live).data?.items.find(({ holder }) => holder?.id === id)

  return (
    <Card title={name} className="gap-0.5">
      <Text selectable size="small" tone="secondary">
        {email}
      </Text>
      {children}
      {card && card.id !== recordId && (
        <View className="-mb-3 mt-3 border-t border-border">
          <LinkRow
            icon="credit-card"
            label={t("card")}
            detail={cardText(card.status === "active" ? card.tier : "blocked")}
            detailTone={card.status === "active" ? "secondary" : "danger-ink"}
            onPress={() => open(card.id, "cards")}
          />
        </View>
      )}
    </Card>
  )
}
