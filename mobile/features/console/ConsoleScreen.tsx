import { Activity } from "react"
import { useAuthTexts } from "@/features/auth/texts"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { useLastUser, useUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { BackButton } from "@/ui/nav/BackButton"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { TopBar } from "@/ui/nav/TopBar"
import { Button } from "@/ui/primitives/Button"
import { Frame } from "./frame/Frame"
import { useConsoleTexts } from "./texts"

/** A console whose session has ended is hidden and not closed, so that nothing typed into it is lost. */
export function ConsoleScreen({ route: { params = {} } }: ScreenProps<"Console">) {
  const isSignedIn = useUser() !== null
  const { id, role = "customer" } = useLastUser() ?? {}
  const isStaff = role !== "customer"

  return (
    <>
      {isStaff && (
        <Activity key={`${id} ${role}`} mode={isSignedIn ? "visible" : "hidden"}>
          <Frame role={role} linked={params} />
        </Activity>
      )}
      {!(isStaff && isSignedIn) && <Door reason={isSignedIn ? "staffOnly" : isStaff ? "lapsed" : "guest"} />}
    </>
  )
}

function Door({ reason }: { reason: "guest" | "lapsed" | "staffOnly" }) {
  const t = useConsoleTexts()
  const auth = useAuthTexts()
  const go = useGo()
  return (
    <>
      <TopBar left={<BackButton />} />
      <EmptyState icon="lock" title={t(reason)} hint={t(`${reason}Hint`)}>
        {reason === "staffOnly" ? (
          <KeepShoppingButton />
        ) : (
          <Button label={auth("signIn")} onPress={() => go.navigate("SignIn")} />
        )}
      </EmptyState>
    </>
  )
}
