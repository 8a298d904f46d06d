import { fitName } from "@zwirn/contract/catalogue/fits"
import type { Product, Variant } from "@zwirn/contract/catalogue/product"
import { formatEan } from "@zwirn/contract/ean"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Disclosure } from "@/ui/primitives/Disclosure"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { useProductTexts } from "./texts"

export function ProductDetails({ product, variant }: { product: Product; variant?: Variant }) {
  const t = useProductTexts()
  const language = useLanguage()
  const go = useGo()
  const { brand, description, material, fit, makerContact } = product
  const facts = [
    { label: t("material"), value: material ?? "" },
    { label: t("fit"), value: fit ? fitName(fit, language) : "" },
    { label: t("ean"), value: variant ? formatEan(variant.ean) : "" },
  ].filter(({ value }) => value)

  return (
    <>
      <View className="border-t border-border">
        {description ? (
          <Disclosure startsOpen title={t("description")}>
            <Text size="small" tone="secondary">
              {description}
            </Text>
          </Disclosure>
        ) : null}
        {facts.length > 0 && (
          <Disclosure startsOpen title={t("details")}>
            {facts.map((fact) => (
              <FactRow key={fact.label} {...fact} />
            ))}
          </Disclosure>
        )}
        {makerContact ? (
          <Disclosure title={t("maker")}>
            <Text selectable size="small" tone="secondary">
              {makerContact}
            </Text>
          </Disclosure>
        ) : null}
      </View>
      <Card padding="rows">
        <LinkRow
          icon="tag"
          label={brand}
          detail={t(product.exclusive ? "exclusiveBrand" : "moreOfBrand")}
          onPress={() => go.push("Listing", { brand })}
        />
      </Card>
    </>
  )
}
