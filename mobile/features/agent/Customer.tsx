import { cardRoutes } from "@zwirn/contract/cards/routes"
import { useCardTexts } from "@/features/card/texts"
import { live } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { Panel, PanelLinks } from "@/features/consoleKit/record/Panel"
import { useRouteQuery } from "@/lib/api/queries"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { useAgentTexts } from "./texts"

export const nameOf = (person: { firstName: string; lastName: string }) => `${person.firstName} ${person.lastName}`

interface Props {
  id: string
  name: string
  email: string
  address?: string
}

/** Whose record this is, and the way to their customer card. */
export function Customer({ id, name, email, address }: Props) {
  const t = useAgentTexts()
  const cardText = useCardTexts()
  const { recordId, open } = useConsole()
  const card = useRouteQuery(cardRoutes.search, { q: email }, live).data?.items.find(({ holder }) => holder?.id === id)

  return (
    <Panel title={name}>
      <Text selectable size="small" tone="secondary" className="-mt-2">
        {email}
      </Text>
      {address ? (
        <Text selectable size="small" tone="secondary">
          {address}
        </Text>
      ) : null}
      {card && card.id !== recordId && (
        <PanelLinks>
          <LinkRow
            icon="credit-card"
            label={t("card")}
            detail={cardText(card.status === "active" ? card.tier : "blocked")}
            detailTone={card.status === "active" ? "secondary" : "danger-ink"}
            onPress={() => open(card.id, "cards")}
          />
        </PanelLinks>
      )}
    </Panel>
  )
}
