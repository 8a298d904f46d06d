import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { askFirst } from "../feedback/Confirmation"

/** Asks before a screen with unsaved entries is left. A form that is being sent may leave by itself. */
export function useLeaveGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }) {
  const t = useCommonTexts()
  const navigation = useNavigation()
  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    askFirst({
      title: t("discardTitle"),
      message: t("discardHint"),
      action: t("discard"),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  )
}
