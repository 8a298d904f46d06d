import { cva } from "class-variance-authority"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { ConsoleSection } from "@/features/consoleKit/defineSection"
import { useConsole } from "@/features/consoleKit/place"
import { useRoom } from "@/features/consoleKit/useRoom"
import { goHome } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { useUser } from "@/store/session"
import { Stitch } from "@/ui/brand/Stitch"
import { Wordmark } from "@/ui/brand/Wordmark"
import { Icon, type IconName } from "@/ui/primitives/Icon"
import { Tappable, type TappableProps } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useConsoleTexts } from "../texts"
import { useSectionLabel } from "./useSectionLabel"

const MAX_SHOWN_COUNT = 99

export function SideRail({ sections }: { sections: ConsoleSection[] }) {
  const t = useConsoleTexts()
  const go = useGo()
  const name = useUser()?.firstName ?? ""
  const { bottom } = useSafeAreaInsets()

  return (
    <View className="border-r border-border bg-surface" style={{ width: useRoom().railWidth }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
        <View className="items-center gap-4 px-2 pb-3 pt-5">
          <Wordmark />
          <Stitch />
        </View>
        <View role="tablist" aria-label={t("sections")} className="grow">
          {sections.map((section) => (
            <SectionTab key={section.name} section={section} />
          ))}
        </View>
        <RailItem icon="shopping-bag" title={t("toShop")} label={t("toShop")} onPress={goHome} />
        <RailItem icon="user" title={name} label={t("account", { name })} onPress={() => go.popTo("Account")} />
      </ScrollView>
    </View>
  )
}

function SectionTab({ section }: { section: ConsoleSection }) {
  const { section: current, open } = useConsole()
  const { title, count, waiting } = useSectionLabel(section)
  const isOpen = section.name === current
  return (
    <RailItem
      role="tab"
      aria-selected={isOpen}
      icon={section.icon}
      title={title}
      label={waiting ? `${title}, ${waiting}` : title}
      count={count}
      onPress={() => !isOpen && open(undefined, section.name)}
    />
  )
}

const pill = cva("h-8 w-14 items-center justify-center rounded-pill", { variants: { selected: { true: "bg-ink" } } })

function RailItem({
  icon,
  title,
  count = 0,
  ...props
}: TappableProps & { icon: IconName; title: string; count?: number }) {
  const selected = props["aria-selected"]
  return (
    <Tappable {...props} className="items-center gap-0.5 p-1">
      <View className={pill({ selected })}>
        <Icon name={icon} colour={selected ? "surface" : "secondary"} />
      </View>
      <Text
        size="caption"
        weight={selected ? "bold" : "regular"}
        tone={selected ? "ink" : "secondary"}
        className="text-center"
      >
        {title}
      </Text>
      {count > 0 && (
        <View className="absolute left-1/2 top-0 ml-3 min-w-5 items-center rounded-full bg-accent px-1.5 py-0.5">
          <Text size="caption" weight="bold" tone="surface" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  )
}
