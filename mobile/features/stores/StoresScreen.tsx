import { Loaded } from "@/ui/feedback/Loaded"
import { Heading, Text } from "@/ui/primitives/Text"
import { useStores } from "./api"
import { StoreList } from "./StoreList"
import { useStoreTexts } from "./texts"
import { useNearestFirst } from "./useNearestFirst"

export function StoresScreen() {
  const t = useStoreTexts()
  const query = useStores()
  const nearest = useNearestFirst()

  return (
    <Loaded query={query}>
      {(stores) => (
        <StoreList entries={stores.map((store) => ({ store }))} nearest={nearest} refetch={query.refetch}>
          <Heading>{t("title")}</Heading>
          <Text tone="secondary">{t("intro")}</Text>
        </StoreList>
      )}
    </Loaded>
  )
}
