import { staffCatalogueRoutes, staffProductRoutes, type ProductRow } from "@zwirn/contract/catalogue/staffRoutes"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { live } from "@/features/console/kit/staffData"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { defineSection } from "../editing/defineSection"
import { Thumbnail } from "../editing/Thumbnail"
import { ProductEditor } from "./ProductEditor"
import { sectionTexts, stateNames, useProductEditorTexts } from "./texts"
import { useProductBadge } from "./useProductBadge"

function Row({ item }: { item: ProductRow }) {
  const t = useProductEditorTexts()
  const { money } = useFormats()
  const badgeOf = useProductBadge()
  return (
    <RecordRow
      id={item.id}
      title={item.name}
      aside={item.lowestPrice === null ? undefined : money(item.lowestPrice)}
      detail={item.brand}
      note={t("supply", { count: item.colourCount, stock: item.onlineStock })}
      badge={badgeOf(item, item.onlineStock > 0)}
      lead={<Thumbnail source={item.image} />}
    />
  )
}

export const productsSection = defineSection({
  name: "products",
  title: { de: "Produkte", en: "Products" },
  icon: "tag",
  routes: staffProductRoutes,
  texts: sectionTexts,
  states: stateNames,
  useWaiting: () => useRouteQuery(staffCatalogueRoutes.waiting, {}, live).data?.withoutDepartment,
  Row,
  Editor: ProductEditor,
})
