import type { CodeRow } from "@zwirn/contract/discounts/routes"
import { useFormats } from "@/lib/i18n/formats"
import { useNow } from "@/lib/useNow"
import { useCodeTexts } from "./texts"

const LOOKS = { valid: "success", coming: "warning", paused: "warning", expired: "neutral", usedUp: "neutral" } as const

function stateOf({ active, startsAt, endsAt, uses, maxUses }: CodeRow, now: Date) {
  if (endsAt && new Date(endsAt) <= now) return "expired"
  if (!active) return "paused"
  if (maxUses !== null && uses >= maxUses) return "usedUp"
  return new Date(startsAt) > now ? "coming" : "valid"
}

/** Puts a code's terms and state into words. */
export function useCodeWords() {
  const t = useCodeTexts()
  const { money, reduction } = useFormats()
  const now = useNow()

  return (code: CodeRow) => {
    const discount = code.kind === "percent" ? reduction(code.value) : `−${money(code.value)}`
    const state = stateOf(code, now)
    return {
      detail: code.minSubtotal > 0 ? t("from", { discount, minimum: money(code.minSubtotal) }) : discount,
      note: t("used", { count: code.uses }),
      badge: { label: t(state), look: LOOKS[state] },
    }
  }
}
