import { CartButton } from "@/features/cart/CartButton"
import { useGo } from "@/lib/navigation/useGo"
import { OfflineBar } from "@/ui/feedback/OfflineBar"
import { BackButton } from "@/ui/nav/BackButton"
import { TopBar } from "@/ui/nav/TopBar"
import { IconButton } from "@/ui/primitives/IconButton"
import { useNavigationTexts } from "./texts"

/** A tab's first screen has the menu, and every other one the way back. */
export function ShopHeader({ leads }: { leads: "menu" | "back" }) {
  const t = useNavigationTexts()
  const go = useGo()
  return (
    <>
      <TopBar
        left={
          <>
            {leads === "back" ? (
              <BackButton />
            ) : (
              <IconButton icon="menu" label={t("menu")} onPress={() => go.navigate("Menu")} />
            )}
            <IconButton
              icon="search"
              label={t("search")}
              onPress={() => go.navigate("Search", undefined, { pop: true })}
            />
          </>
        }
        right={
          <>
            <IconButton
              icon="user"
              label={t("account")}
              onPress={() => go.navigate("Account", undefined, { pop: true })}
            />
            <CartButton />
          </>
        }
      />
      <OfflineBar />
    </>
  )
}
