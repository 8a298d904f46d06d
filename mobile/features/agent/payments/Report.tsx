import type { StatementReport } from "@zwirn/contract/banking/banking"
import { View } from "react-native"
import { Text } from "@/ui/primitives/Text"
import { useStatementTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

const SHOWN_ENTRIES = 5

/** What a statement books, and a first look at what it can't. */
export function Report({ report: { booked, repeated, unmatched } }: { report: StatementReport }) {
  const t = useStatementTexts()
  const wordsOf = useEntryWords()

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Tally count={booked} label={t("booked")} />
        <Tally count={unmatched.length} label={t("unmatched")} />
        <Tally count={repeated} label={t("repeated")} />
      </View>
      {unmatched.slice(0, SHOWN_ENTRIES).map((entry) => {
        const { amount, payer } = wordsOf(entry)
        return (
          <View accessible key={entry.id}>
            <Text size="small" weight="semibold">
              {amount} · {payer}
            </Text>
            <Text size="caption" tone="secondary">
              {t(entry.cause)}
            </Text>
          </View>
        )
      })}
      {unmatched.length > SHOWN_ENTRIES && (
        <Text size="small" tone="secondary">
          {t("andMore", { count: unmatched.length - SHOWN_ENTRIES })}
        </Text>
      )}
    </>
  )
}

function Tally({ count, label }: { count: number; label: string }) {
  return (
    <View accessible className="grow rounded-tile bg-base p-3">
      <Text size="title" weight="bold">
        {count}
      </Text>
      <Text size="caption" tone="secondary">
        {label}
      </Text>
    </View>
  )
}
