import type { WarehouseEvent } from "@zwirn/contract/warehouse/events"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useUnsavedChanges } from "@/features/console/kit/place"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { FailureNotice } from "@/ui/feedback/Notice"
import { showToast, useFailureToast } from "@/ui/feedback/Toast"
import { Button, type ButtonProps } from "@/ui/primitives/Button"
import { Refused } from "@/lib/api/errors"
import { change } from "../api"
import { useStaffOrderTexts } from "./texts"

interface Props<Entries> extends Pick<ButtonProps, "label" | "variant"> {
  form: {
    isDirty: boolean
    isSubmitting: boolean
    failure: unknown
    submitTo: (action: (entries: Entries) => unknown) => () => void
  }
  toEvent: (entries: Entries) => WarehouseEvent
  onCancel: () => void
  children: ReactNode
}

/** Enters by hand what the warehouse would report. Its fields are the children. */
export function EventForm<Entries>({ form, toEvent, onCancel, children, ...button }: Props<Entries>) {
  const t = useStaffOrderTexts()
  const common = useCommonTexts()
  const showFailure = useFailureToast()
  useUnsavedChanges(form.isDirty)

  const submit = form.submitTo(async (entries) => {
    try {
      const { outcome } = await change(warehouseRoutes.eventByHand, toEvent(entries))
      showToast(t(outcome), outcome === "applied" ? "check" : "info")
    } catch (error) {
      // The order has moved on, and this form has gone with its old state.
      if (error instanceof Refused && error.status === 409) showFailure(error)
      throw error
    }
  })

  return (
    <>
      {children}
      <FailureNotice error={form.failure} onRetry={submit} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outline" size="medium" label={common("cancel")} onPress={onCancel} className="grow" />
        <Button {...button} size="medium" busy={form.isSubmitting} onPress={submit} className="grow" />
      </View>
    </>
  )
}
