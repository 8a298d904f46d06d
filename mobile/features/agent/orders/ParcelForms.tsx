import type { StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import { berlinClock } from "@zwirn/contract/stores/berlinCalendar"
import { berlinToday, parseRecentDate, typedDate, writeDate } from "@zwirn/contract/typedDate"
import { trackingFields } from "@zwirn/contract/warehouse/events"
import { z } from "zod"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useFormats } from "@/lib/i18n/formats"
import { DateField } from "@/ui/forms/DateField"
import { Field } from "@/ui/forms/Field"
import { IconNote } from "@/ui/primitives/IconNote"
import { EventForm } from "./EventForm"
import { useStaffOrderTexts } from "./texts"

interface Props {
  order: StaffOrder
  onCancel: () => void
}

/** Takes a day from `earliest` to today. Gives the present moment for today, and about noon for an earlier day. */
function useEventTime(earliest: string) {
  const t = useStaffOrderTexts()
  const message = t("dayOutOfRange", { day: useFormats().date(earliest) })
  return typedDate(parseRecentDate)
    .refine((day) => day >= berlinClock(new Date(earliest)).day && day <= berlinToday(), message)
    .transform((day) => (day === berlinToday() ? new Date().toISOString() : `${day}T12:00:00+01:00`))
}

export function ShipmentForm({ order, onCancel }: Props) {
  const t = useStaffOrderTexts()
  const entries = z
    .object({ timestamp: useEventTime(order.placedAt), ...trackingFields })
    .refine(({ carrier, trackingNumber }) => !carrier || trackingNumber, {
      path: ["trackingNumber"],
      message: t("numberNeeded"),
    })
  const form = useCheckedForm(entries, { timestamp: writeDate(berlinToday()), carrier: "", trackingNumber: "" })

  return (
    <EventForm
      form={form}
      label={t("bookShipment")}
      toEvent={({ timestamp, ...tracking }) => ({
        type: "order.shipped",
        timestamp,
        data: { orderNumber: order.number, ...tracking },
      })}
      onCancel={onCancel}
    >
      <DateField form={form} name="timestamp" parse={parseRecentDate} label={t("shippedOn")} next="carrier" />
      <FieldRow>
        <Field form={form} name="carrier" label={t("carrier")} next="trackingNumber" />
        <Field
          form={form}
          name="trackingNumber"
          label={t("trackingNumber")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
    </EventForm>
  )
}

export function DeliveryForm({ order, onCancel }: Props) {
  const t = useStaffOrderTexts()
  const shippedAt = order.timeline.find(({ kind }) => kind === "shipped")?.at ?? order.placedAt
  const form = useCheckedForm(z.object({ timestamp: useEventTime(shippedAt) }), { timestamp: writeDate(berlinToday()) })

  return (
    <EventForm
      form={form}
      label={t("bookDelivery")}
      toEvent={({ timestamp }) => ({ type: "order.delivered", timestamp, data: { orderNumber: order.number } })}
      onCancel={onCancel}
    >
      <DateField form={form} name="timestamp" parse={parseRecentDate} label={t("deliveredOn")} />
      <IconNote icon="rotate-ccw" text={t("startsReturnWindow")} />
    </EventForm>
  )
}
