import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { Text, type Tone } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { Remark } from "../forms/Remark"
import { useKitTexts } from "../texts"

const FIRST_SHOWN = 5
const FURTHER_SHOWN = 25

/** The counts at the head of a report. */
export function Figures({ figures }: { figures: { label: string; value: number; tone?: Tone }[] }) {
  const t = useKitTexts()
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({ label, value, tone }) => (
        <View accessible key={label} className="grow rounded-tile bg-base p-2">
          <Text size="title" weight="bold" tone={value > 0 ? tone : "muted"}>
            {t("number", { value })}
          </Text>
          <Text size="caption" tone="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

interface Props<Item> {
  items: Item[]
  wordsFor: (item: Item) => { about: string; text: ReactNode }
  /** Stands below the last one. */
  afterword?: string
}

/** What a report has to say on single rows or entries, a few at a time. */
export function ReportLines<Item>({ items, wordsFor, afterword }: Props<Item>) {
  const t = useKitTexts()
  const [shown, setShown] = useState(FIRST_SHOWN)
  const lines = items.slice(0, shown).map(wordsFor)
  return (
    <>
      {lines.map(({ about, text }, index) => (
        <View accessible key={index} className="gap-0.5">
          <Text size="caption" weight="semibold" tone="secondary">
            {about}
          </Text>
          <Text selectable size="small">
            {text}
          </Text>
        </View>
      ))}
      {shown < items.length ? (
        <TextLink label={t("showMore")} onPress={() => setShown(shown + FURTHER_SHOWN)} className="-my-3" />
      ) : (
        <Remark hint={afterword} />
      )}
    </>
  )
}
