import { membership } from "@zwirn/contract/cards/card"
import { z } from "zod"
import { useUser } from "./session"
import { defineStoredState } from "./storedState"

/** Apart from the cache, which forgets: the card has to open without a connection, however long ago it was seen. */
export const useCardState = defineStoredState({
  name: "card",
  schema: z.object({ known: membership.extend({ ownerId: z.string() }).nullable() }),
  initial: { known: null },
  personal: true,
})

/** Undefined for a guest, and until the server has been asked once. */
export function useMembership() {
  const userId = useUser()?.id
  return useCardState(({ known }) => (known && known.ownerId === userId ? known : undefined))
}

export const useIsMember = () => useMembership()?.card?.status === "active"
