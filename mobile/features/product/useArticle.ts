import { toArticle } from "@zwirn/contract/catalogue/product"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { useRouteQuery } from "@/lib/api/queries"

/** A variant as its product describes it, with all sizes of its colour. Nothing, until the product has been loaded. */
export function useArticle({ productId, variantId }: { productId: string; variantId: string }) {
  const { data: product } = useRouteQuery(catalogueRoutes.product, { productId })
  if (!product) return undefined
  for (const colourway of product.colourways) {
    const variant = colourway.variants.find(({ id }) => id === variantId)
    if (variant) return { article: toArticle(product, colourway, variant), sizes: colourway.variants }
  }
  return undefined
}
