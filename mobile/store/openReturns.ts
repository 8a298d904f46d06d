import type { Order } from "@zwirn/contract/orders/order"
import { isAwaited, orderReturn, type OrderReturn } from "@zwirn/contract/returns/return"
import { z } from "zod"
import { defineStoredState } from "./storedState"

/** Returns whose parcel is still to be dropped off. Unlike the cache this is never trimmed, so their codes open offline. */
export const useOpenReturns = defineStoredState({
  name: "open-returns",
  schema: z.object({ returns: z.array(orderReturn) }),
  initial: { returns: [] },
  personal: true,
})

export const noteReturns = (known: Order["returns"]) =>
  void useOpenReturns.setState(({ returns }) => {
    const isSuperseded = (kept: OrderReturn) => known.some(({ id }) => id === kept.id)
    const open = known.filter(({ status }) => isAwaited(status))
    return { returns: [...returns.filter((kept) => !isSuperseded(kept)), ...open] }
  })
