import { staffCatalogueRoutes, staffProductRoutes, type ProductRow } from "@zwirn/contract/catalogue/staffRoutes"
import { live } from "@/features/consoleKit/api"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { ALL } from "@/features/consoleKit/list/useListFilter"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { Thumbnail } from "../editing/Thumbnail"
import { ProductEditor } from "./ProductEditor"
import { sectionTexts, useProductEditorTexts, viewTexts } from "./texts"
import { useProductBadge } from "./useProductBadge"

function Row({ item }: { item: ProductRow }) {
  const t = useProductEditorTexts()
  const { money } = useFormats()
  const badgeOf = useProductBadge()
  return (
    <RecordRow
      id={item.id}
      title={item.name}
      detail={item.lowestPrice === null ? item.brand : `${money(item.lowestPrice)} · ${item.brand}`}
      note={t("supply", { count: item.colourCount, stock: item.onlineStock })}
      badge={badgeOf(item, item.onlineStock > 0)}
      lead={<Thumbnail source={item.image} />}
    />
  )
}

const FLAGGED = ["without_department", "withdrawn"] as const

export const productsSection = defineSection({
  name: "products",
  icon: "tag",
  routes: staffProductRoutes,
  texts: sectionTexts,
  views: [ALL, ...FLAGGED.map((state) => ({ ...viewTexts[state], input: { state } }))],
  useWaiting: () => useRouteQuery(staffCatalogueRoutes.waiting, {}, live).data?.withoutDepartment,
  Row,
  Page: ProductEditor,
  New: ProductEditor,
})
