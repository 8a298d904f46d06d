import type { ReactNode } from "react"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Heading } from "../primitives/Text"
import { TextLink } from "../primitives/TextLink"

/** A titled part of a long screen. Its content runs from edge to edge. */
export function Section({
  title,
  onShowAll,
  children,
}: {
  title: string
  onShowAll?: () => void
  children: ReactNode
}) {
  const t = useCommonTexts()
  return (
    <View className="gap-1.5 pt-5">
      <View className="min-h-11 flex-row items-center justify-between gap-3 px-4">
        <Heading level={2} className="shrink">
          {title}
        </Heading>
        {onShowAll && (
          <TextLink label={t("all")} spokenLabel={t("allOf", { title })} onPress={onShowAll} className="items-end" />
        )}
      </View>
      {children}
    </View>
  )
}
