import type { CampaignRow } from "@zwirn/contract/inspiration/staffRoutes"
import { useNow } from "@/lib/useNow"
import { useCampaignTexts } from "./texts"

const LOOKS = { coming: "warning", running: "success", ended: "neutral", cancelled: "danger" } as const

function phaseOf({ startsAt, endsAt, cancelled }: CampaignRow, now: Date) {
  if (cancelled) return "cancelled"
  if (new Date(endsAt) <= now) return "ended"
  return new Date(startsAt) > now ? "coming" : "running"
}

export function usePhase(campaign: CampaignRow | undefined) {
  const t = useCampaignTexts()
  const now = useNow()
  const phase = campaign && phaseOf(campaign, now)
  return { phase, badge: phase && { label: t(phase), look: LOOKS[phase] } }
}
