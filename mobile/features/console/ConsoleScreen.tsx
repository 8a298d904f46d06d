import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { useFullName, useUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { OfflineBar } from "@/ui/feedback/OfflineBar"
import { BackButton } from "@/ui/nav/BackButton"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { TopBar } from "@/ui/nav/TopBar"
import { Button } from "@/ui/primitives/Button"
import { IconButton } from "@/ui/primitives/IconButton"
import { SectionMenu } from "./frame/SectionMenu"
import { SideRail } from "./frame/SideRail"
import { useGuardedPlace } from "./frame/useGuardedPlace"
import { ConsoleContext, type Place, type Whereabouts } from "./kit/place"
import { sectionsOf } from "./sections"
import { useConsoleTexts } from "./texts"

// What rail, list and record need side by side, with text at its usual size.
const SIDE_BY_SIDE_WIDTH = 800
const SIDE_COLUMN_WIDTH = 1100

export function ConsoleScreen({ route: { params = {} } }: ScreenProps<"Console">) {
  const t = useConsoleTexts()
  const role = useUser()?.role
  if (role && role !== "customer") return <Console key={role} role={role} linked={params} />

  return (
    <EmptyState icon="lock" title={t("staffOnly")} hint={t("staffOnlyHint")}>
      <KeepShoppingButton />
    </EmptyState>
  )
}

function Console({ role, linked }: { role: keyof typeof sectionsOf; linked: Place }) {
  const t = useConsoleTexts()
  const { top, left, right } = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const room = (width - left - right) / Math.max(fontScale, 1)
  const isStacked = room < SIDE_BY_SIDE_WIDTH
  const { visit, moveTo, askToMove, holdUnsaved } = useGuardedPlace(linked, isStacked)

  const sections = sectionsOf[role]
  const here = { section: visit.section ?? (isStacked ? undefined : sections[0]?.name), recordId: visit.recordId }
  const Screen = sections.find(({ name }) => name === here.section)?.Screen
  const whereabouts: Whereabouts = {
    ...here,
    isStacked,
    hasSideColumn: room >= SIDE_COLUMN_WIDTH,
    cameFrom: sections.find(({ name }) => name === visit.origin?.section)?.title,
    holdUnsaved,
    moveOn: (recordId) => moveTo({ section: here.section, recordId }),
    open: (recordId, section = here.section) =>
      askToMove({ section, recordId, origin: recordId && section !== here.section ? here : undefined }),
  }

  return (
    <ConsoleContext value={whereabouts}>
      {isStacked ? <PhoneBar /> : <View className="bg-surface" style={{ height: top }} />}
      <OfflineBar />
      <View className="flex-1 flex-row bg-base">
        {!isStacked && <SideRail sections={sections} />}
        <View className="flex-1">
          {Screen ? (
            <Screen key={here.section} />
          ) : here.section ? (
            <EmptyState icon="compass" title={t("noSuchSection")} hint={t("noSuchSectionHint")}>
              <Button label={t("toOverview")} onPress={() => moveTo({})} />
            </EmptyState>
          ) : (
            <SectionMenu title={t(role)} sections={sections} />
          )}
        </View>
      </View>
    </ConsoleContext>
  )
}

function PhoneBar() {
  const t = useConsoleTexts()
  const go = useGo()
  const label = t("account", { name: useFullName() })
  return (
    <TopBar
      left={<BackButton />}
      right={<IconButton icon="user" label={label} onPress={() => go.popTo("Account")} />}
    />
  )
}
