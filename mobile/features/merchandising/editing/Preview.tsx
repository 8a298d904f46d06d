import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { FormCard } from "./layout"
import { useEditingTexts } from "./texts"

export const PHONE_WIDTH = 390

interface Props {
  title: string
  titleEn: string
  children: (shown: { title: string; width: number }) => ReactNode
}

/** Shows an entry as the shop will, at most as wide as on a phone. */
export function Preview({ title, titleEn, children }: Props) {
  const t = useEditingTexts()
  const language = useLanguage()
  const [room, setRoom] = useState(0)
  const shownTitle = (language === "en" && titleEn.trim()) || title.trim() || t("sampleTitle")
  return (
    <FormCard title={t("preview")}>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        {room > 0 && children({ title: shownTitle, width: Math.min(room, PHONE_WIDTH) })}
      </View>
    </FormCard>
  )
}
