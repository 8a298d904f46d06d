import { randomUUID } from "expo-crypto"
import { z } from "zod"
import { defineStoredState } from "./storedState"

/** The key of an order that was sent, for as long as its outcome is unknown. */
export const useOrderAttempt = defineStoredState({
  name: "order-attempt",
  schema: z.object({ idempotencyKey: z.string().nullable() }),
  initial: { idempotencyKey: null },
  personal: true,
})

/** Gives the open attempt's key or a new one, once it is safely on the phone. */
export async function openOrderAttempt() {
  const idempotencyKey = useOrderAttempt.getState().idempotencyKey ?? randomUUID()
  await useOrderAttempt.setState({ idempotencyKey })
  return idempotencyKey
}

export const closeOrderAttempt = () => void useOrderAttempt.setState({ idempotencyKey: null })
