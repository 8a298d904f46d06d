import type { Span } from "@zwirn/contract/stores/hours"
import { SATURDAY_HOURS, serviceStateAt, WEEKDAY_HOURS } from "@zwirn/contract/support/serviceHours"
import { openURL } from "expo-linking"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useNow } from "@/lib/useNow"
import { Stitch } from "@/ui/brand/Stitch"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { showToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { useServiceContact } from "./api"
import { useContactTexts } from "./texts"

const spoken = (time: string) => time.replace(/^0/, "")
const fromTo = ({ opens, closes }: Span) => `${spoken(opens)}–${spoken(closes)}`

// In "+49 (0) 40 …", the zero is not dialled.
const dialLink = (phone: string) => `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, "$1").replace(/[^+\d]/g, "")}`

export function ServiceCard() {
  const t = useContactTexts()
  const formats = useFormats()
  const state = serviceStateAt(useNow())
  const outlook = state.isOpen
    ? t("openUntil", { time: spoken(state.closes) })
    : t((["opensToday", "opensTomorrow"] as const)[state.daysAhead] ?? "opensOn", {
        time: spoken(state.opens),
        weekday: formats.weekday(state.on),
      })

  return (
    <Card
      title={t("service")}
      aside={<Badge look={state.isOpen ? "success" : "neutral"} label={t(state.isOpen ? "openNow" : "closedNow")} />}
      className="gap-4"
    >
      <Text size="small" tone="secondary" className="-mt-3">
        {outlook}
      </Text>
      <Hotline isOpen={state.isOpen} />
      <Stitch />
      <View className="gap-1.5">
        <FactRow label={t("weekdays")} value={fromTo(WEEKDAY_HOURS)} />
        <FactRow label={t("saturday")} value={fromTo(SATURDAY_HOURS)} />
        <Text size="caption" tone="muted">
          {t("hoursNote")}
        </Text>
      </View>
    </Card>
  )
}

function Hotline({ isOpen }: { isOpen: boolean }) {
  const t = useContactTexts()
  const { data, error, refetch } = useServiceContact()
  if (!data && error) return <FailureNotice error={error} onRetry={() => void refetch()} />
  if (!data) {
    return (
      <Skeleton>
        <Bone className="h-28" />
      </Skeleton>
    )
  }

  const { phone } = data
  const call = () => void openURL(dialLink(phone)).catch(() => showToast(t("cannotCall", { phone }), "phone-off"))
  return (
    <View className="gap-3">
      <View>
        <Text selectable size="title" weight="bold">
          {phone}
        </Text>
        <Text size="small" tone="secondary">
          {t("freeCall")}
        </Text>
      </View>
      <Button
        variant={isOpen ? "solid" : "outline"}
        icon="phone"
        label={t(isOpen ? "call" : "callClosed")}
        onPress={call}
      />
    </View>
  )
}
