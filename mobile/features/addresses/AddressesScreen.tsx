import { useGo } from "@/lib/navigation/useGo"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Loaded } from "@/ui/feedback/Loaded"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { placeOf, useAddresses } from "./api"
import { useAddressTexts } from "./texts"

export function AddressesScreen() {
  const t = useAddressTexts()
  const go = useGo()
  const addButton = <Button icon="plus" label={t("add")} onPress={() => go.navigate("EditAddress")} />

  return (
    <Loaded query={useAddresses()}>
      {(addresses) =>
        addresses.length === 0 ? (
          <EmptyState icon="map-pin" title={t("none")} hint={t("noneHint")}>
            {addButton}
          </EmptyState>
        ) : (
          <Page title={t("title")} footer={addButton}>
            {addresses.map((address) => (
              <Card key={address.id} padding="rows">
                <LinkRow
                  label={address.name}
                  detail={placeOf(address)}
                  badge={address.isDefault && { look: "neutral", label: t("default") }}
                  onPress={() => go.navigate("EditAddress", { addressId: address.id })}
                />
              </Card>
            ))}
          </Page>
        )
      }
    </Loaded>
  )
}
