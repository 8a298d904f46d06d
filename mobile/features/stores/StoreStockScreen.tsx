import { useState } from "react"
import { useCartTexts } from "@/features/cart/texts"
import { useAddToCart } from "@/features/cart/useAddToCart"
import { useArticle } from "@/features/product/useArticle"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { Loaded } from "@/ui/feedback/Loaded"
import { Notice } from "@/ui/feedback/Notice"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Heading } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useStockInAllStores } from "./api"
import { SizeQuestion } from "./SizeQuestion"
import { StoreList } from "./StoreList"
import { useStoreTexts } from "./texts"
import { useNearestFirst } from "./useNearestFirst"

export function StoreStockScreen({ route: { params } }: ScreenProps<"StoreStock">) {
  const t = useStoreTexts()
  const query = useStockInAllStores(params.variantId)
  const nearest = useNearestFirst()

  return (
    <Loaded query={query}>
      {(entries) => (
        <StoreList entries={entries} nearest={nearest} refetch={query.refetch}>
          <Heading>{t("stockTitle")}</Heading>
          <SoughtArticle {...params} isNowhere={entries.every(({ stock }) => stock.status === "none")} />
        </StoreList>
      )}
    </Loaded>
  )
}

function SoughtArticle({ isNowhere, ...ids }: { productId: string; variantId: string; isNowhere: boolean }) {
  const t = useStoreTexts()
  const go = useGo()
  const cart = useCartTexts()
  const addToCart = useAddToCart()
  const isStacked = useLargeText()
  const sought = useArticle(ids)
  const [isAskingSize, setAskingSize] = useState(false)
  if (!sought) return null

  const { article, sizes } = sought
  const isOnline = article.onlineStock > 0
  const otherSize = sizes.length > 1 && (
    <TextLink label={t("otherSize")} onPress={() => setAskingSize(true)} className="-mt-3 self-start" />
  )

  return (
    <>
      <ArticleRow article={article} aside={!isStacked && otherSize}>
        {isStacked && otherSize}
      </ArticleRow>
      {isNowhere && (
        <Notice
          kind="info"
          message={t(isOnline ? "onlyOnline" : "nowhere")}
          action={isOnline ? { label: cart("add"), onPress: () => addToCart(article) } : undefined}
        />
      )}
      {isAskingSize && (
        <SizeQuestion
          variants={sizes}
          chosenId={ids.variantId}
          onChoose={(variantId) => go.setParams({ variantId })}
          onClose={() => setAskingSize(false)}
        />
      )}
    </>
  )
}
