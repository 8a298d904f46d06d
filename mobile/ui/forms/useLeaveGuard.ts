import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { askFirst } from "../feedback/Confirmation"

export function useAskToDiscard() {
  const t = useCommonTexts()
  return (onConfirm: () => void) =>
    askFirst({ title: t("discardTitle"), message: t("discardHint"), action: t("discard"), onConfirm })
}

/** Asks before a screen with unsaved entries is left. A form that is being sent may leave by itself. */
export function useLeaveGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }) {
  const navigation = useNavigation()
  const askToDiscard = useAskToDiscard()
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => askToDiscard(() => navigation.dispatch(data.action)))
}
