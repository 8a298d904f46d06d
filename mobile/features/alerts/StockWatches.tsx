import { useFocusEffect } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { useEffect } from "react"
import { api } from "@/lib/api/client"
import { outdate, useAnswerWriter, useRouteQuery } from "@/lib/api/queries"
import { useGo } from "@/lib/navigation/useGo"
import { currentUser, useUser } from "@/store/session"
import { Notice } from "@/ui/feedback/Notice"
import { showToast, useFailureToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { RemoveButton } from "@/ui/primitives/RemoveButton"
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

// Signing in builds the product's page anew, so a guest's wish has to wait outside it.
const wishesOfGuest = new Set<string>()

function dropWishesIfStillGuest() {
  if (!currentUser()) wishesOfGuest.clear()
}

/** For a sold-out size. The wish counts even if the phone shows no alerts, since the inbox still gets it. */
export function StockWatchButton({ variantId }: { variantId: string }) {
  const t = useAlertTexts()
  const go = useGo()
  const user = useUser()
  const isWatched = useWatchedArticles().some((article) => article.variantId === variantId)
  const { readiness, prepare } = useReadiness()
  const { mutate: watch, isPending } = useWatchChange(alertRoutes.watch, prepare)
  const unwatch = useWatchChange(alertRoutes.unwatch)
  const confirmation = t("watching")

  function ask() {
    if (user) return watch(variantId)
    wishesOfGuest.add(variantId)
    go.setParams({ variantId })
    go.navigate("SignIn")
  }

  useFocusEffect(dropWishesIfStillGuest)
  useEffect(() => {
    if (!user || !wishesOfGuest.delete(variantId)) return
    watch(variantId, { onSuccess: () => showToast(confirmation, "bell") })
  }, [user, variantId, watch, confirmation])

  if (!isWatched) return <Button variant="outline" icon="bell" label={t("watch")} busy={isPending} onPress={ask} />
  const takeBack = { label: t("unwatch"), onPress: () => unwatch.mutate(variantId) }
  return (
    <>
      <Notice kind="success" icon="bell" message={confirmation} action={takeBack} />
      <ReadinessNotice readiness={readiness} onRetry={ask} />
    </>
  )
}

export function StockWatchList() {
  const t = useAlertTexts()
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
          aside={<RemoveButton name={article.name} onPress={() => unwatch.mutate(variantId)} className="-mr-2 -mt-3" />}
        />
      ))}
    </Card>
  )
}
