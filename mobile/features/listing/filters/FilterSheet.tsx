import type { Department } from "@zwirn/contract/catalogue/department"
import type { Selection } from "@zwirn/contract/listing/routes"
import { useState } from "react"
import { View } from "react-native"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { Heading } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useFacets } from "../api"
import { useListingTexts } from "../texts"
import { BrandFilter } from "./BrandFilter"
import type { Choice } from "./choice"
import { ColourFilter } from "./ColourFilter"
import { FitFilter } from "./FitFilter"
import { PriceFilter } from "./PriceFilter"
import { SizeFilter } from "./SizeFilter"

export const filterParts = [
  { name: "size", Part: SizeFilter, cleared: { size: undefined } },
  { name: "colour", Part: ColourFilter, cleared: { colour: undefined } },
  { name: "price", Part: PriceFilter, cleared: { minPrice: undefined, maxPrice: undefined, sale: undefined } },
  { name: "brand", Part: BrandFilter, cleared: { brand: undefined } },
  { name: "fit", Part: FitFilter, cleared: { fit: undefined } },
] as const
export type FilterPart = (typeof filterParts)[number]

interface Props {
  scope: Selection
  choice: Choice
  department?: Department
  /** Shows this filter alone. */
  only?: FilterPart
  onApply: (choice: Choice) => void
  onClose: () => void
}

export function FilterSheet({ scope, choice, department, only, onApply, onClose }: Props) {
  const t = useListingTexts()
  const [draft, setDraft] = useState(choice)
  const { data: facets, error, refetch } = useFacets({ ...scope, ...draft })
  const change = (changes: Choice) => setDraft((current) => ({ ...current, ...changes }))
  // Many feeds name no fit.
  const offered = filterParts.filter(({ name }) => name !== "fit" || draft.fit || facets?.fits.length)

  const footer = (
    <View className="flex-row flex-wrap items-center justify-center gap-x-4">
      <TextLink label={t("reset")} onPress={() => (only ? change(only.cleared) : setDraft({}))} />
      <Button
        label={facets ? t("show", { count: facets.total }) : t("apply")}
        onPress={() => onApply(draft)}
        size="medium"
        className="grow"
      />
    </View>
  )

  return (
    <Sheet tall={!only || only.name === "brand"} title={t(only?.name ?? "filter")} footer={footer} onClose={onClose}>
      <FailureNotice error={error} onRetry={() => void refetch()} />
      {!facets && !error && <Spinner />}
      {facets &&
        (only ? [only] : offered).map(({ name, Part }) => (
          <View key={name} className="gap-2.5 pb-3">
            {!only && <Heading level={3}>{t(name)}</Heading>}
            <Part choice={draft} facets={facets} department={department} isAlone={Boolean(only)} onChange={change} />
          </View>
        ))}
    </Sheet>
  )
}
