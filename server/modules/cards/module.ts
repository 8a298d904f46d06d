import { cardRoutes } from "@zwirn/contract/cards/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { changeCard, replaceCard, unlinkCard } from "./agentChanges"
import { getMembership } from "./cards"
import { applyForCard, linkCard } from "./joining"
import { linkLockSweeper } from "./linkLock"
import { getCardRecord, searchCards } from "./records"
import { readCardFeed } from "./tillFeed"

export const cardsModule: ServerModule = {
  endpoints: [
    handle(cardRoutes.mine, ({ db }, { viewer }) => getMembership(db, viewer.id)),
    handle(cardRoutes.link, async (context, { viewer, input }) => {
      await linkCard(context, viewer.id, input)
      return getMembership(context.db, viewer.id)
    }),
    handle(cardRoutes.apply, async (context, { viewer, input }) => {
      await applyForCard(context, viewer.id, input.birthDate)
      return getMembership(context.db, viewer.id)
    }),

    handle(cardRoutes.search, ({ db }, { input }) => searchCards(db, input)),
    handle(cardRoutes.record, ({ db }, { input }) => getCardRecord(db, input.cardId)),
    handle(cardRoutes.change, (context, { viewer, input }) => changeCard(context, viewer.id, input)),
    handle(cardRoutes.unlink, (context, { viewer, input }) => unlinkCard(context, viewer.id, input)),
    handle(cardRoutes.replace, (context, { viewer, input }) => replaceCard(context, viewer.id, input)),

    handle(cardRoutes.tillFeed, ({ db }, { input }) => readCardFeed(db, input.after)),
  ],
  workers: [linkLockSweeper],
}
