import type { Department } from "@zwirn/contract/catalogue/department"
import { MAX_PIECES, type StaffPiece } from "@zwirn/contract/inspiration/staffRoutes"
import { MAX_QUERY_LENGTH } from "@zwirn/contract/listing/filter"
import { useState } from "react"
import { View } from "react-native"
import { Remark } from "@/features/consoleKit/forms/Remark"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { useKitTexts } from "@/features/consoleKit/texts"
import { useTiles } from "@/features/listing/api"
import { useOutfitTexts } from "@/features/outfits/texts"
import { useFormats } from "@/lib/i18n/formats"
import { useSettled } from "@/lib/useSettled"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { SearchField } from "@/ui/forms/SearchField"
import { Sheet } from "@/ui/layout/Sheet"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Thumbnail } from "../editing/Thumbnail"
import { useOutfitEditorTexts } from "./texts"

interface Props extends Entry<StaffPiece[]> {
  department: Department
  onClose: () => void
}

/** Ticks an outfit's pieces in the results of the shop's own search. */
export function PieceSearch({ department, value: pieces, onChange, onClose }: Props) {
  const t = useOutfitEditorTexts()
  const kit = useKitTexts()
  const outfits = useOutfitTexts()
  const { money } = useFormats()
  const isLargeText = useLargeText()
  const [text, setText] = useState("")
  const q = useSettled(text.trim()) || undefined
  const tiles = useTiles({ department, q }, q ? "relevance" : "newest")
  const found = tiles.data?.pages[0]?.items

  function toggle(piece: StaffPiece) {
    const others = pieces.filter(({ colourwayId }) => colourwayId !== piece.colourwayId)
    onChange(others.length < pieces.length ? others : [...pieces, piece])
    if (others.length === pieces.length && pieces.length + 1 === MAX_PIECES) onClose()
  }

  const done = <Button label={t("done", { pieces: outfits("pieces", { count: pieces.length }) })} onPress={onClose} />
  return (
    <Sheet tall title={t("addPieces")} footer={done} onClose={onClose}>
      <SearchField label={t("searchPieces")} value={text} maxLength={MAX_QUERY_LENGTH} onChangeText={setText} />
      <View className="gap-1">
        <FailureNotice error={tiles.error} onRetry={() => void tiles.refetch()} />
        {tiles.isPending && <Spinner />}
        {found?.map(({ colourwayId, name, brand, colour, image, price }) => (
          <View key={colourwayId} className="flex-row items-center gap-3">
            {!isLargeText && <Thumbnail source={image} />}
            <View className="flex-1">
              <ChoiceRow
                role="checkbox"
                label={name}
                detail={[brand, colour, money(price)].filter(Boolean).join(" · ")}
                checked={pieces.some((piece) => piece.colourwayId === colourwayId)}
                onPress={() => toggle({ colourwayId, name, brand, colour, image, available: true })}
              />
            </View>
          </View>
        ))}
        {found?.length === 0 && <Remark hint={t("noPieces")} />}
        {tiles.hasNextPage && <Remark hint={kit("narrowDown")} />}
      </View>
    </Sheet>
  )
}
