import type { ConsoleSection } from "@/features/consoleKit/defineSection"
import { useConsole } from "@/features/consoleKit/place"
import { goHome } from "@/lib/navigation/root"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useConsoleTexts } from "../texts"
import { useSectionLabel } from "./useSectionLabel"

/** Takes the rail's place on a phone. */
export function SectionMenu({ title, sections }: { title: string; sections: ConsoleSection[] }) {
  const t = useConsoleTexts()
  return (
    <Page title={title}>
      <Card padding="rows">
        {sections.map((section) => (
          <SectionRow key={section.name} section={section} />
        ))}
      </Card>
      <Button variant="outline" icon="shopping-bag" label={t("toShop")} onPress={goHome} />
    </Page>
  )
}

function SectionRow({ section }: { section: ConsoleSection }) {
  const { open } = useConsole()
  const { title, waiting } = useSectionLabel(section)
  return (
    <LinkRow
      icon={section.icon}
      label={title}
      badge={waiting !== undefined && { label: waiting, look: "accent" }}
      onPress={() => open(undefined, section.name)}
    />
  )
}
