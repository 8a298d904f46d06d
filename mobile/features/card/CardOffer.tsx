import type { ReactNode } from "react"
import { View } from "react-native"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { IconRow } from "@/ui/primitives/IconRow"
import { Heading, Text } from "@/ui/primitives/Text"
import { CardBody } from "./CardFace"
import { useCardTexts } from "./texts"

const BENEFITS = [
  { text: "freeShipping", icon: "truck" },
  { text: "offers", icon: "tag" },
  { text: "receipts", icon: "file-text" },
] as const

/** What someone without a card sees. The children are their way to one. */
export function CardOffer({ children }: { children: ReactNode }) {
  const t = useCardTexts()
  return (
    <Page title={t("title")}>
      <CardBody>
        <View className="gap-2 px-1 pb-1 pt-2">
          <Heading level={2} size="title" tone="surface">
            {t("promise")}
          </Heading>
          <Text size="small" tone="surface" className="opacity-80">
            {t("joinNow")}
          </Text>
        </View>
      </CardBody>
      {children}
      <Card padding="rows">
        {BENEFITS.map(({ text, icon }) => (
          <IconRow key={text} icon={icon} iconColour="accent" label={t(text)} detail={t(`${text}Hint`)} />
        ))}
      </Card>
    </Page>
  )
}
