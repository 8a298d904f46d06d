import { bankFilesSection } from "@/features/agent/bankFiles/section"
import { cardsSection } from "@/features/agent/cards/section"
import { claimsSection } from "@/features/agent/claims/section"
import { ordersSection } from "@/features/agent/orders/section"
import { paymentsSection } from "@/features/agent/payments/section"
import { ticketsSection } from "@/features/agent/tickets/section"
import { importsSectionOf } from "@/features/imports/section"
import { brandsSection } from "@/features/merchandising/brands/section"
import { campaignsSection } from "@/features/merchandising/campaigns/section"
import { codesSection } from "@/features/merchandising/codes/section"
import { coloursSection } from "@/features/merchandising/colours/section"
import { outfitsSection } from "@/features/merchandising/outfits/section"
import { productsSection } from "@/features/merchandising/products/section"
import { storesSection } from "@/features/merchandising/stores/section"
import { trendsSection } from "@/features/merchandising/trends/section"

/** In the rail's order. */
export const sectionsOf = {
  agent: [
    ticketsSection,
    claimsSection,
    ordersSection,
    cardsSection,
    paymentsSection,
    bankFilesSection,
    importsSectionOf("agent"),
  ],
  merchandiser: [
    productsSection,
    importsSectionOf("merchandiser"),
    campaignsSection,
    outfitsSection,
    trendsSection,
    codesSection,
    brandsSection,
    coloursSection,
    storesSection,
  ],
}
