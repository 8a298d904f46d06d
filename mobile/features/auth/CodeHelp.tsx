import { useMutation } from "@tanstack/react-query"
import { View } from "react-native"
import { FailureNotice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { TextLink } from "@/ui/primitives/TextLink"
import { useAuthTexts } from "./texts"

interface Props {
  sendAgain: () => Promise<unknown>
  onChangeEmail: () => void
}

/** What to do when a mailed code doesn't come. */
export function CodeHelp({ sendAgain, onChangeEmail }: Props) {
  const t = useAuthTexts()
  const sending = useMutation({ mutationFn: sendAgain, onSuccess: () => showToast(t("sentAgain"), "mail") })
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextLink label={t("sendAgain")} onPress={() => !sending.isPending && sending.mutate()} />
        <TextLink label={t("changeEmail")} onPress={onChangeEmail} />
      </View>
      <FailureNotice error={sending.error} />
    </>
  )
}
