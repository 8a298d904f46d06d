import { agentSections } from "@/features/agent/sections"
import { importsSection } from "@/features/imports/section"
import { brandsSection } from "@/features/merchandising/brands/section"
import { campaignsSection } from "@/features/merchandising/campaigns/section"
import { codesSection } from "@/features/merchandising/codes/section"
import { coloursSection } from "@/features/merchandising/colours/section"
import { outfitsSection } from "@/features/merchandising/outfits/section"
import { productsSection } from "@/features/merchandising/products/section"
import { storesSection } from "@/features/merchandising/stores/section"
import { trendsSection } from "@/features/merchandising/trends/section"
import type { ConsoleSection } from "./section"

const merchandiser: ConsoleSection[] = [
  productsSection,
  importsSection,
  campaignsSection,
  outfitsSection,
  trendsSection,
  codesSection,
  brandsSection,
  coloursSection,
  storesSection,
]

/** In the rail's order. */
export const sectionsOf = { agent: [...agentSections, importsSection], merchandiser }
