import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import type { FileAnswer } from "@zwirn/contract/route"
import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"
import { z } from "zod"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { Sheet } from "@/ui/layout/Sheet"
import { useReceiptTexts } from "./texts"

/** A JPEG in base64. It stays out of the picture cache, which outlasts a sign-out. */
export function ReceiptPhoto({ photo }: { photo: string }) {
  const t = useReceiptTexts()
  return (
    <View className="aspect-[3/4] overflow-hidden rounded-tile bg-ground">
      <Image
        accessible
        accessibilityLabel={t("photo")}
        source={`data:image/jpeg;base64,${photo}`}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

export const inBase64 = ({ bytes }: FileAnswer) => z.util.uint8ArrayToBase64(bytes)

export function PhotoSheet({ claimId, onClose }: { claimId: string; onClose: () => void }) {
  const t = useReceiptTexts()
  const photo = useRouteQuery(receiptRoutes.photo, { claimId }, { ...fleeting, staleTime: Infinity, select: inBase64 })
  return (
    <Sheet title={t("photo")} onClose={onClose}>
      {photo.isPending && (
        <Skeleton>
          <Bone className="aspect-[3/4]" />
        </Skeleton>
      )}
      {photo.isSuccess && <ReceiptPhoto photo={photo.data} />}
      <FailureNotice error={photo.error} onRetry={() => void photo.refetch()} />
    </Sheet>
  )
}
