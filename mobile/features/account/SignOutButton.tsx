import { useMutation } from "@tanstack/react-query"
import { signOut } from "@/features/auth/api"
import { showToast, useFailureToast } from "@/ui/feedback/Toast"
import { Button } from "@/ui/primitives/Button"
import { useAccountTexts } from "./texts"

export function SignOutButton() {
  const t = useAccountTexts()
  const leaving = useMutation({
    mutationFn: signOut,
    onSuccess: () => showToast(t("signedOut")),
    onError: useFailureToast(),
  })
  return (
    <Button
      variant="outline"
      icon="log-out"
      label={t("signOut")}
      busy={leaving.isPending}
      onPress={() => leaving.mutate()}
    />
  )
}
