import type { Department } from "@zwirn/contract/catalogue/department"
import type { HomeSection } from "@zwirn/contract/home/routes"

export type ItemsByKind = { [Section in HomeSection as Section["kind"]]: Section["items"] }

export interface SectionProps<Kind extends keyof ItemsByKind> {
  items: ItemsByKind[Kind]
  department: Department
}
