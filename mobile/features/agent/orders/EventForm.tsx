import type { WarehouseEvent } from "@zwirn/contract/warehouse/events"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { use, type ReactNode } from "react"
import { change } from "@/features/consoleKit/api"
import { useUnsavedChanges } from "@/features/consoleKit/place"
import { ReportFailure } from "@/features/consoleKit/record/ActionButton"
import { ButtonRow } from "@/features/consoleKit/record/ButtonRow"
import { Refused } from "@/lib/api/errors"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { FailureNotice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { Button, type ButtonProps } from "@/ui/primitives/Button"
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
  const report = use(ReportFailure)
  useUnsavedChanges(form.isDirty)

  const submit = form.submitTo(async (entries) => {
    report(undefined)
    try {
      const { outcome } = await change(warehouseRoutes.eventByHand, toEvent(entries))
      showToast(t(outcome), outcome === "applied" ? "check" : "info")
    } catch (error) {
      // The order has moved on, and this form may have gone with its old state.
      if (error instanceof Refused && error.status === 409) report({ error })
      else throw error
    }
  })

  return (
    <>
      {children}
      <FailureNotice error={form.failure} onRetry={submit} />
      <ButtonRow>
        <Button variant="outline" size="medium" label={common("cancel")} onPress={onCancel} />
        <Button {...button} size="medium" busy={form.isSubmitting} onPress={submit} />
      </ButtonRow>
    </>
  )
}
