import type { OrderItem } from "@zwirn/contract/orders/order"
import { returnReasons, type ReturnReason } from "@zwirn/contract/returns/return"
import { cx } from "class-variance-authority"
import { View } from "react-native"
import { Labelled } from "@/ui/forms/Labelled"
import { Card } from "@/ui/layout/Card"
import { ToggleChip } from "@/ui/primitives/Chip"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Stepper } from "@/ui/primitives/Stepper"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useReturnTexts } from "./texts"

export interface ItemDraft {
  qty: number
  reason?: ReturnReason
}

interface Props {
  item: OrderItem
  draft: ItemDraft
  /** Whether a missing reason is shown as an error. */
  needsReason: boolean
  onChange: (draft: ItemDraft) => void
}

export function ItemChoice({ item, draft, needsReason, onChange }: Props) {
  const t = useReturnTexts()
  const most = item.returnable.length
  const isChosen = draft.qty > 0

  return (
    <Card role="group" aria-label={item.name} padding="tight" className="gap-1">
      <ArticleRow article={item} />
      <View className={cx("flex-row flex-wrap items-center", !isChosen && "-mb-2")}>
        <View className="min-w-36 grow">
          <ChoiceRow
            role="checkbox"
            label={t("returnThis")}
            checked={isChosen}
            onPress={() => onChange({ ...draft, qty: isChosen ? 0 : 1 })}
          />
        </View>
        {isChosen && most > 1 && (
          <Stepper name={item.name} value={draft.qty} max={most} onChange={(qty) => onChange({ ...draft, qty })} />
        )}
      </View>
      {isChosen && (
        <Labelled label={t("reason")} error={needsReason && !draft.reason ? t("chooseReason") : undefined}>
          <View role="radiogroup" aria-label={t("reason")} className="flex-row flex-wrap gap-2">
            {returnReasons.map((reason) => (
              <ToggleChip
                key={reason}
                role="radio"
                label={t(reason)}
                checked={reason === draft.reason}
                onPress={() => onChange({ ...draft, reason })}
              />
            ))}
          </View>
        </Labelled>
      )}
    </Card>
  )
}
