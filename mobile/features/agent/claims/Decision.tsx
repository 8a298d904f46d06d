import { verdict, type ClaimRecord } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { useWatch } from "react-hook-form"
import { z } from "zod"
import { change } from "@/features/consoleKit/api"
import { useUnsavedChanges } from "@/features/consoleKit/place"
import { ButtonRow } from "@/features/consoleKit/record/ButtonRow"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { Button } from "@/ui/primitives/Button"
import { nameOf } from "../Customer"
import { useClaimTexts } from "./texts"

const decision = z
  .object({ claimId: z.string(), status: verdict, note: z.string().trim() })
  .transform((entries): RouteInput<typeof receiptRoutes.decide> => ({ ...entries, note: entries.note || undefined }))
  .pipe(receiptRoutes.decide.input)

export function Decision({ claim }: { claim: ClaimRecord }) {
  const t = useClaimTexts()
  const form = useCheckedForm(decision, { claimId: claim.id, status: "approved", note: "" })
  const entries = useWatch({ control: form.fields.control })
  const isWaiting = claim.status === "submitted"
  useUnsavedChanges(isWaiting && Boolean(entries.note))

  const submit = form.submitTo(async (decided) => showToast(t((await change(receiptRoutes.decide, decided)).status)))
  const deciding = (status: z.infer<typeof verdict>) => ({
    busy: form.isSubmitting && entries.status === status,
    disabled: form.isSubmitting && entries.status !== status,
    onPress() {
      form.fields.setValue("status", status)
      submit()
    },
  })

  // The failure outlasts the form, since it may say that a colleague has decided meanwhile.
  return (
    <>
      {isWaiting && (
        <Field
          form={form}
          name="note"
          multiline
          label={t("note", { name: nameOf(claim.customer) })}
          hint={t("noteHint")}
        />
      )}
      {claim.agentNote ? <Notice kind="info" icon="message-circle" message={claim.agentNote} /> : null}
      <FailureNotice error={form.failure} onRetry={submit} />
      {isWaiting && (
        <ButtonRow>
          <Button variant="danger" size="medium" label={t("reject")} {...deciding("rejected")} />
          <Button size="medium" label={t("approve")} {...deciding("approved")} />
        </ButtonRow>
      )}
    </>
  )
}
