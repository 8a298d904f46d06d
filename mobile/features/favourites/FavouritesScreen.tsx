import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { useRefreshOnReturn } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Loaded } from "@/ui/feedback/Loaded"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { CardList } from "@/ui/layout/CardList"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Heading, Text } from "@/ui/primitives/Text"
import { ArticlesSkeleton } from "@/ui/product/ArticlesSkeleton"
import { PricesNote } from "@/ui/product/PricesNote"
import { useFavourites } from "./api"
import { FavouriteCard } from "./FavouriteCard"
import { useFavouriteTexts } from "./texts"

export function FavouritesScreen() {
  const t = useFavouriteTexts()
  const common = useCommonTexts()
  const query = useFavourites((favourites) => favourites)
  const pull = usePullToRefresh(query.refetch)
  useRefreshOnReturn(favouriteRoutes.list)

  return (
    <Loaded query={query} skeleton={<ArticlesSkeleton />}>
      {(favourites) =>
        favourites.length === 0 ? (
          <EmptyState icon="heart" title={t("empty")} hint={t("emptyHint")}>
            <KeepShoppingButton />
          </EmptyState>
        ) : (
          <CardList
            items={favourites}
            keyOf={({ variantId }) => variantId}
            header={
              <SpreadRow>
                <Heading>{t("title")}</Heading>
                <Text size="small" tone="secondary">
                  {common("items", { count: favourites.length })}
                </Text>
              </SpreadRow>
            }
            footer={<PricesNote />}
            {...pull}
          >
            {(favourite) => <FavouriteCard favourite={favourite} />}
          </CardList>
        )
      }
    </Loaded>
  )
}
