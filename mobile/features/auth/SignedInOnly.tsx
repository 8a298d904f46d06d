import { Activity, type ReactNode } from "react"
import { useGo } from "@/lib/navigation/useGo"
import { useLastUser, useUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Button } from "@/ui/primitives/Button"
import { useAuthTexts } from "./texts"

export function SignInButtons() {
  const t = useAuthTexts()
  const go = useGo()
  return (
    <>
      <Button label={t("signIn")} onPress={() => go.navigate("SignIn")} />
      <Button variant="outline" label={t("register")} onPress={() => go.navigate("Register")} />
    </>
  )
}

/**
 * Stands before a screen that a link can lead a guest to. The screen appears once they have signed in. When the server
 * ends a session, the screen is hidden and not closed, so that nothing typed into it is lost.
 */
export function SignedInOnly({ children }: { children: ReactNode }) {
  const t = useAuthTexts()
  const isSignedIn = useUser() !== null
  const owner = useLastUser()

  return (
    <>
      {owner && (
        <Activity key={owner.id} mode={isSignedIn ? "visible" : "hidden"}>
          {children}
        </Activity>
      )}
      {!isSignedIn && (
        <EmptyState icon="user" title={t("signInFirst")} hint={t("signInBenefits")}>
          <SignInButtons />
        </EmptyState>
      )}
    </>
  )
}
