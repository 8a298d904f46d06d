import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { QueryClientProvider } from "@tanstack/react-query"
import { useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { DeletionPendingScreen } from "@/features/account/DeletionPendingScreen"
import { CacheOwner, GUEST } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"
import { rootNavigation } from "@/lib/navigation/root"
import { useUser } from "@/store/session"
import { colours } from "@/theme/tokens"
import { ConfirmationOutlet } from "@/ui/feedback/Confirmation"
import { ToastOutlet } from "@/ui/feedback/Toast"
import { CrashScreen } from "./CrashScreen"
import { Housekeeping } from "./Housekeeping"
import { createLinking } from "./navigation/linking"
import { RootNavigator } from "./navigation/RootNavigator"

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.surface } }

export function Shop() {
  const { id: owner = GUEST, deletionRequestedAt } = useUser() ?? {}
  const [startsAtHome, setStartsAtHome] = useState(false)
  if (deletionRequestedAt && !startsAtHome) setStartsAtHome(true)

  // What crashed may be a stored answer or the link that opened the app, so the next try goes without both.
  function startAfresh() {
    queryClient.clear()
    setStartsAtHome(true)
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={startAfresh}>
      <QueryClientProvider client={queryClient}>
        <CacheOwner value={owner}>
          {deletionRequestedAt ? (
            <DeletionPendingScreen requestedAt={deletionRequestedAt} />
          ) : (
            <Screens startsAtHome={startsAtHome} />
          )}
        </CacheOwner>
      </QueryClientProvider>
      <ConfirmationOutlet />
      <ToastOutlet />
    </ErrorBoundary>
  )
}

function Screens({ startsAtHome }: { startsAtHome: boolean }) {
  const [linking] = useState(createLinking)
  const [isReady, setReady] = useState(false)
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      initialState={startsAtHome ? { routes: [{ name: "Tabs" }] } : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <RootNavigator />
      {isReady && <Housekeeping />}
    </NavigationContainer>
  )
}
