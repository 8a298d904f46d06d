import { accountRoutes } from "@zwirn/contract/accounts/routes"
import type { Session } from "@zwirn/contract/accounts/user"
import { stopAlerts } from "@/features/alerts/collecting"
import { api } from "@/lib/api/client"
import { GUEST } from "@/lib/api/queries"
import { keepOnlyAnswersFor } from "@/lib/api/storedCache"
import { parts } from "@/lib/device/device"
import type { AfterSignIn } from "@/lib/navigation/routes"
import { leaveSteps, rootNavigation, type Destination } from "@/lib/navigation/root"
import { useCartState } from "@/store/cart"
import { beginSession, endSession } from "@/store/session"
import { clearPersonalStates } from "@/store/storedState"
import { showToast } from "@/ui/feedback/Toast"
import { useAuthTexts } from "./texts"

function destinationOf({ user }: Session, after: AfterSignIn): Destination | undefined {
  if (after?.next === "Checkout") return { name: after.next }
  // A console that a link has opened keeps its place.
  const isConsoleOpen = rootNavigation.getRootState()?.routes.some(({ name }) => name === "Console")
  return user.role === "customer" || isConsoleOpen ? undefined : { name: "Console" }
}

export function useFinishSignIn(after: AfterSignIn) {
  const t = useAuthTexts()
  return async (session: Session) => {
    await forgetAnyoneBut(session.user.id)
    await beginSession(session)
    // The shop's screens have given way to the one about the deletion.
    if (session.user.deletionRequestedAt) return
    leaveSteps(["SignIn", "Register", "ResetPassword"], destinationOf(session, after))
    showToast(t("signedIn"))
  }
}

/** Takes the person's session and data off the phone. */
export async function forgetPerson() {
  await Promise.all([endSession(), clearPersonalStates(), keepOnlyAnswersFor(GUEST), stopAlerts()])
  parts().fileSharer.forget()
}

/** A session that the server ended leaves its person's data behind. Whoever else signs in gets only the cart. */
async function forgetAnyoneBut(userId: string) {
  const cart = useCartState.getState()
  if (cart.ownerId === null || cart.ownerId === userId) return
  await forgetPerson()
  await useCartState.setState(cart)
}

/** Works without a connection too: the token is then gone from the phone, and expires on the server by itself. */
export async function signOut() {
  // The call has taken the token with it before the next line removes it.
  await Promise.all([Promise.allSettled([api(accountRoutes.logout, {})]), forgetPerson()])
}
