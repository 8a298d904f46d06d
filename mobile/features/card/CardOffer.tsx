import type { ReactNode } from "react"
import { View } from "react-native"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Icon } from "@/ui/primitives/Icon"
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
      <Card className="gap-4">
        {BENEFITS.map(({ text, icon }) => (
          <View key={text} accessible className="flex-row items-center gap-3">
            <Icon name={icon} colour="accent" />
            <View className="flex-1">
              <Text weight="semibold">{t(text)}</Text>
              <Text size="small" tone="secondary">
                {t(`${text}Hint`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
      {children}
    </Page>
  )
}
