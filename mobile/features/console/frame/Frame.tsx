import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ConsoleContext, type Place, type Whereabouts } from "@/features/consoleKit/place"
import { useKitTexts } from "@/features/consoleKit/texts"
import { useRoom } from "@/features/consoleKit/useRoom"
import { useGo } from "@/lib/navigation/useGo"
import { useFullName } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { OfflineBar } from "@/ui/feedback/OfflineBar"
import { BackButton } from "@/ui/nav/BackButton"
import { TopBar } from "@/ui/nav/TopBar"
import { Button } from "@/ui/primitives/Button"
import { IconButton } from "@/ui/primitives/IconButton"
import { sectionsOf } from "../sections"
import { useConsoleTexts } from "../texts"
import { SectionMenu } from "./SectionMenu"
import { SideRail } from "./SideRail"
import { useGuardedPlace } from "./useGuardedPlace"

/** The rail, or on a phone the menu, around the open section. */
export function Frame({ role, linked }: { role: keyof typeof sectionsOf; linked: Place }) {
  const t = useConsoleTexts()
  const kit = useKitTexts()
  const { top } = useSafeAreaInsets()
  const { isStacked } = useRoom()
  const { visit, moveTo, moveOn, askToMove, holdUnsaved } = useGuardedPlace(linked, isStacked)

  const sections = sectionsOf[role]
  const here = { section: visit.section ?? (isStacked ? undefined : sections[0]?.name), recordId: visit.recordId }
  const Screen = sections.find(({ name }) => name === here.section)?.Screen
  const whereabouts: Whereabouts = {
    ...here,
    role,
    cameFrom: sections.find(({ name }) => name === visit.origin?.section)?.title,
    holdUnsaved,
    moveOn,
    open: (recordId, section = here.section) =>
      askToMove({ section, recordId, origin: recordId && section !== here.section ? visit : undefined }),
  }

  return (
    <ConsoleContext value={whereabouts}>
      <View className="flex-1">
        {isStacked ? <PhoneBar /> : <View className="bg-surface" style={{ height: top }} />}
        <OfflineBar message={t("offline")} />
        <View className="flex-1 flex-row bg-base">
          {!isStacked && <SideRail sections={sections} />}
          <View className="flex-1">
            {Screen ? (
              <Screen key={here.section} />
            ) : here.section ? (
              <EmptyState icon="compass" title={t("noSuchSection")} hint={t("noSuchSectionHint")}>
                <Button label={kit("toOverview")} onPress={() => moveTo({})} />
              </EmptyState>
            ) : (
              <SectionMenu title={t(role)} sections={sections} />
            )}
          </View>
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
