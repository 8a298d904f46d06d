import { inspirationRoutes, type Campaign } from "@zwirn/contract/inspiration/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { Teaser } from "@/features/campaigns/Teaser"
import { useRouteQuery } from "@/lib/api/queries"
import type { ScreenProps } from "@/lib/navigation/routes"
import { DeadEnd } from "@/ui/feedback/DeadEnd"
import { Loaded } from "@/ui/feedback/Loaded"
import { Listing, ListingAhead } from "./Listing"
import type { Opening } from "./useListing"

// A link brings its parameters as text, so they are read as the server would read them.
const openingSchema = listingRoutes.products.input.omit({ cursor: true })

export function ListingScreen({ route: { params } }: ScreenProps<"Listing">) {
  const opening = openingSchema.safeParse(params ?? {}).data
  if (!opening) return <DeadEnd />

  const key = JSON.stringify(opening)
  if (opening.campaign) return <CampaignListing key={key} campaignId={opening.campaign} opening={opening} />
  if (opening.trend) return <TrendListing key={key} trendId={opening.trend} opening={opening} />
  return <Listing key={key} opening={opening} />
}

/** Asks again at the start, so that the teaser gives way by itself. The bounds allow for a phone's wrong clock. */
const untilStart = (campaign: Campaign | undefined) =>
  campaign?.phase === "coming" && Math.min(Math.max(Date.parse(campaign.startsAt) - Date.now(), 2_000), 60_000)

function CampaignListing({ campaignId, opening }: { campaignId: string; opening: Opening }) {
  const query = useRouteQuery(
    inspirationRoutes.campaign,
    { campaignId },
    { staleTime: 0, refetchInterval: ({ state }) => untilStart(state.data) },
  )
  return (
    <Loaded query={query} skeleton={<ListingAhead opening={opening} />}>
      {(campaign) =>
        campaign.phase === "running" ? (
          <Listing opening={opening} title={campaign.title} />
        ) : (
          <Teaser campaign={campaign} />
        )
      }
    </Loaded>
  )
}

function TrendListing({ trendId, opening }: { trendId: string; opening: Opening }) {
  return (
    <Loaded query={useRouteQuery(inspirationRoutes.trend, { trendId })} skeleton={<ListingAhead opening={opening} />}>
      {(trend) => <Listing opening={opening} title={trend.title} />}
    </Loaded>
  )
}
