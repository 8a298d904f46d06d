import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { useRef, useState, type ComponentRef } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Panel } from "@/features/consoleKit/record/Panel"
import { inBase64, ReceiptPhoto } from "@/features/receipts/ReceiptPhoto"
import { useReceiptTexts } from "@/features/receipts/texts"
import { useRouteQuery } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { space } from "@/theme/tokens"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { Overlay } from "@/ui/layout/Overlay"
import { IconButton } from "@/ui/primitives/IconButton"
import { useClaimTexts } from "./texts"

const LEGIBLE_WIDTH = 640

export function ClaimPhoto({ claimId }: { claimId: string }) {
  const t = useClaimTexts()
  const receipt = useReceiptTexts()
  const [isEnlarged, setEnlarged] = useState(false)
  // A photo never changes, and leaves the memory with its record.
  const query = useRouteQuery(
    receiptRoutes.recordPhoto,
    { claimId },
    { staleTime: "static", gcTime: 0, select: inBase64 },
  )
  const { data: photo, error } = query

  if (error)
    return (
      <Panel title={receipt("photo")}>
        <FailureNotice error={error} onRetry={() => void query.refetch()} />
      </Panel>
    )
  if (!photo) {
    return (
      <Skeleton>
        <Bone className="aspect-[3/4]" />
      </Skeleton>
    )
  }
  return (
    <View>
      <ReceiptPhoto photo={photo} />
      <IconButton
        onPicture
        icon="zoom-in"
        label={t("enlarge")}
        onPress={() => setEnlarged(true)}
        className="absolute right-3 top-3"
      />
      {isEnlarged && <Enlarged photo={photo} onClose={() => setEnlarged(false)} />}
    </View>
  )
}

function Enlarged({ photo, onClose }: { photo: string; onClose: () => void }) {
  const t = useReceiptTexts()
  const common = useCommonTexts()
  const { top, right } = useSafeAreaInsets()
  const room = useWindowDimensions().width
  const width = Math.max(room, LEGIBLE_WIDTH)
  const sideways = useRef<ComponentRef<typeof ScrollView>>(null)
  const showMiddle = () => sideways.current?.scrollTo({ x: (width - room) / 2, animated: false })

  return (
    <Overlay label={t("photo")} onClose={onClose}>
      <ScrollView className="bg-ground">
        <ScrollView ref={sideways} horizontal tabIndex={0} onContentSizeChange={showMiddle}>
          <View style={{ width }}>
            <ReceiptPhoto photo={photo} />
          </View>
        </ScrollView>
      </ScrollView>
      <IconButton
        onPicture
        icon="x"
        label={common("close")}
        onPress={onClose}
        style={{ position: "absolute", top: top + space.page, right: right + space.page }}
      />
    </Overlay>
  )
}
