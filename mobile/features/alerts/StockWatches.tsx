import { useMutation } from "@tanstack/react-query"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { api } from "@/lib/api/client"
import { outdate, useAnswerWriter, useRouteQuery } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { useUser } from "@/store/session"
import { Notice } from "@/ui/feedback/Notice"
import { useFailureToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { IconButton } from "@/ui/primitives/IconButton"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { ReadinessNotice } from "./ReadinessNotice"
import { useAlertTexts } from "./texts"
import { useReadiness } from "./useReadiness"

const useWatchedArticles = () =>
  useRouteQuery(alertRoutes.watches, {}, { enabled: useUser() !== null, staleTime: 0 }).data?.articles ?? []

function useWatchChange(route: typeof alertRoutes.watch | typeof alertRoutes.unwatch, before?: () => Promise<unknown>) {
  const writeWatches = useAnswerWriter(alertRoutes.watches)
  const showFailure = useFailureToast()
  return useMutation({
    scope: { id: alertRoutes.watches.path },
    async mutationFn(variantId: string) {
      await before?.()
      await writeWatches({}, await api(route, { variantId }))
    },
    onSuccess: () => void outdate(alertRoutes.news),
    onError(error) {
      showFailure(error)
      // The size may have come back meanwhile.
      void outdate(catalogueRoutes.product)
    },
  })
}

/** For a sold-out size. The wish counts even if the phone shows no alerts, since the inbox still gets it. */
export function StockWatchButton({ variantId }: { variantId: string }) {
  const t = useAlertTexts()
  const go = useGo()
  const user = useUser()
  const isWatched = useWatchedArticles().some((article) => article.variantId === variantId)
  const { readiness, prepare } = useReadiness()
  const watch = useWatchChange(alertRoutes.watch, prepare)
  const unwatch = useWatchChange(alertRoutes.unwatch)
  const ask = () => (user ? watch.mutate(variantId) : go.navigate("SignIn"))

  if (!isWatched)
    return <Button variant="outline" icon="bell" label={t("watch")} busy={watch.isPending} onPress={ask} />
  const takeBack = { label: t("unwatch"), onPress: () => unwatch.mutate(variantId) }
  return (
    <>
      <Notice kind="success" icon="bell" message={t("watching")} action={takeBack} />
      <ReadinessNotice readiness={readiness} onRetry={ask} />
    </>
  )
}

export function StockWatchList() {
  const t = useAlertTexts()
  const common = useCommonTexts()
  const go = useGo()
  const articles = useWatchedArticles()
  const unwatch = useWatchChange(alertRoutes.unwatch)
  if (articles.length === 0) return null

  return (
    <Card title={t("watches")} className="gap-3">
      {articles.map(({ productId, variantId, ...article }) => (
        <ArticleRow
          key={variantId}
          article={article}
          onOpen={() => go.navigate("Product", { productId, variantId })}
          aside={
            <IconButton
              icon="x"
              iconSize={18}
              label={common("removeNamed", { name: article.name })}
              onPress={() => unwatch.mutate(variantId)}
              className="-mr-2 -mt-3"
            />
          }
        />
      ))}
    </Card>
  )
}
