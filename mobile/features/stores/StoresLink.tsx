import { useGo } from "@/lib/navigation/useGo"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useMyStore } from "./myStore"
import { useStoreTexts } from "./texts"

export function StoresLink() {
  const t = useStoreTexts()
  const go = useGo()
  const detail = useMyStore()?.name ?? t("noneChosen")
  return <LinkRow icon="map" label={t("mine")} detail={detail} onPress={() => go.navigate("Stores")} />
}
