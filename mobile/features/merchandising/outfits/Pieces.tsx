import { departmentNames, departments, type Department } from "@zwirn/contract/catalogue/department"
import { MAX_PIECES, type StaffPiece } from "@zwirn/contract/inspiration/staffRoutes"
import { useState } from "react"
import { View } from "react-native"
import { ChoiceChips } from "@/features/consoleKit/forms/ChoiceChips"
import { Remark } from "@/features/consoleKit/forms/Remark"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Button } from "@/ui/primitives/Button"
import { IconButton } from "@/ui/primitives/IconButton"
import { RemoveButton } from "@/ui/primitives/RemoveButton"
import { Text } from "@/ui/primitives/Text"
import { useFieldNames } from "../editing/fieldNames"
import { movedForward } from "../editing/movedForward"
import { Thumbnail } from "../editing/Thumbnail"
import { PieceSearch } from "./PieceSearch"
import { useOutfitEditorTexts } from "./texts"

export function Pieces({ department, pieces }: { department: Entry<Department>; pieces: Entry<StaffPiece[]> }) {
  const t = useOutfitEditorTexts()
  const common = useCommonTexts()
  const needsRoom = useLargeText()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const [isSearching, setSearching] = useState(false)
  const { value: chosen, onChange } = pieces

  return (
    <Panel title={nameOf("pieces")}>
      <ChoiceChips
        {...department}
        label={nameOf("department")}
        options={departments}
        labelOf={(option) => departmentNames[option][language]}
      />
      {chosen.map(({ colourwayId, name, brand, colour, image, available }, index) => (
        <View key={colourwayId} className="-mr-2 flex-row items-center">
          <Thumbnail source={image} />
          <View className="flex-1 pl-3">
            <Text size="small" weight="semibold">
              {name}
            </Text>
            <Remark hint={[brand, colour].filter(Boolean).join(" · ")} />
            {!available && (
              <Text size="caption" weight="semibold" tone="warning-ink">
                {common("notOnline")}
              </Text>
            )}
          </View>
          <View className={needsRoom ? "flex-col" : "flex-row"}>
            <IconButton
              icon="arrow-up"
              iconSize={18}
              label={t("moveUp", { name })}
              disabled={index === 0}
              onPress={() => onChange(movedForward(chosen, index))}
            />
            <RemoveButton
              name={name}
              onPress={() => onChange(chosen.filter((piece) => piece.colourwayId !== colourwayId))}
            />
          </View>
        </View>
      ))}
      {chosen.length < MAX_PIECES && (
        <Button
          variant="outline"
          size="medium"
          icon="search"
          label={t("addPieces")}
          onPress={() => setSearching(true)}
        />
      )}
      <Remark error={pieces.error} />
      {isSearching && <PieceSearch {...pieces} department={department.value} onClose={() => setSearching(false)} />}
    </Panel>
  )
}
