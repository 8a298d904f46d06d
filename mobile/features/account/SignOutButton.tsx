import { useMutation } from "@tanstack/react-query"
import { signOut } from "@/features/auth/api"
import { syncCart } from "@/features/cart/api"
import { hasUnsentChanges } from "@/store/cart"
import { askFirst } from "@/ui/feedback/Confirmation"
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
  const leave = () => leaving.mutate()
  const question = { title: t("unsentCart"), message: t("unsentCartHint"), action: t("signOutAnyway") }
  // Signing out takes the cart off the phone, so its changes go to the server first.
  const saving = useMutation({
    mutationFn: syncCart,
    onSettled: () => (hasUnsentChanges() ? askFirst({ ...question, onConfirm: leave }) : leave()),
  })

  return (
    <Button
      variant="outline"
      icon="log-out"
      label={t("signOut")}
      busy={saving.isPending || leaving.isPending}
      onPress={() => saving.mutate()}
    />
  )
}
