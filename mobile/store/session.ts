import { user, type Session, type User } from "@zwirn/contract/accounts/user"
import { useState } from "react"
import { z } from "zod"
import { create } from "zustand"
import type { Credentials } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { defineStoredState } from "./storedState"

const useProfile = defineStoredState({
  name: "session",
  schema: z.object({ user: user.nullable() }),
  initial: { user: null },
  personal: true,
})

/** The token itself is stored only in the phone's keychain. `rejection` is what the server said on refusing it. */
const useToken = create<{ token: string | null; rejection: string | null }>(() => ({ token: null, rejection: null }))

export const useUser = () => useProfile((state) => state.user)
export const useFullName = () =>
  useProfile((state) => (state.user ? `${state.user.firstName} ${state.user.lastName}` : ""))
export const currentUser = () => useProfile.getState().user
export const useSessionRejection = () => useToken((state) => state.rejection)

/** Whose screen it is. When the server ends their session, it stays theirs until someone signs in. */
export function useLastUser() {
  const user = useUser()
  const hasLapsed = useSessionRejection() !== null
  const [last, setLast] = useState(user)
  if (user !== last && !hasLapsed) setLast(user)
  return last
}

export function updateUser(changed: User) {
  if (changed.id === currentUser()?.id) useProfile.setState({ user: changed })
}

export async function beginSession(session: Session) {
  await parts().tokenStore.write(session.token)
  useToken.setState({ token: session.token, rejection: null })
  await useProfile.setState({ user: session.user })
}

export async function endSession(rejection: string | null = null) {
  useToken.setState({ token: null, rejection })
  await Promise.all([useProfile.setState({ user: null }), parts().tokenStore.clear()])
}

/** Runs after the stored states are back. iOS keeps the keychain when an app is deleted, so a lone token is dropped. */
export async function restoreSession() {
  // A token that the keychain can no longer decrypt is lost, and its owner has to sign in again.
  const token = await parts()
    .tokenStore.read()
    .catch(() => null)
  if (token && currentUser()) useToken.setState({ token, rejection: null })
  else await endSession()
}

export const sessionCredentials: Credentials = {
  token: () => useToken.getState().token,
  onRejected: (message) => void endSession(message),
}
