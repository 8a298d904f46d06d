import { onlineManager } from "@tanstack/react-query"
import { pictureUrl } from "@zwirn/contract/media/pictures"
import { cx } from "class-variance-authority"
import { Image, type ImageProps } from "expo-image"
import { useEffect, useState } from "react"
import { PixelRatio, StyleSheet, View } from "react-native"
import { parts } from "@/lib/device/device"
import { durations } from "@/theme/tokens"
import { Icon } from "../primitives/Icon"

export const PRODUCT_RATIO = 3 / 4
export const BANNER_RATIO = 1.6

// Pixels per point. A photo gains little from more, and every phone's tile then fits the served width of 480.
const MAX_DENSITY = 2.4

interface Props extends Pick<ImageProps, "contentFit" | "contentPosition" | "allowDownscaling"> {
  source: string | null | undefined
  width: number
  height?: number
  /** How wide the whole picture is drawn, if cropping makes that more than `width`. */
  drawnWidth?: number
  /** Leaves out the ground and the tint. */
  bare?: boolean
  className?: string
}

/** Loads a picture at the size shown. It is a decoration: the control around it or the text beside it names it. */
export function Picture({
  source,
  width,
  height = width / PRODUCT_RATIO,
  drawnWidth = width,
  bare = false,
  className,
  ...props
}: Props) {
  const [brokenSource, setBrokenSource] = useState<string>()
  // One that failed for want of a connection gets another try when that is back.
  useEffect(() => {
    if (brokenSource) return onlineManager.subscribe((isOnline) => isOnline && setBrokenSource(undefined))
  }, [brokenSource])

  return (
    <View
      aria-hidden
      className={cx("items-center justify-center overflow-hidden", !bare && "bg-ground", className)}
      style={{ width, height }}
    >
      {source && source !== brokenSource ? (
        <Image
          {...props}
          alt=""
          source={pictureUrl(parts().apiUrl, source, drawnWidth * Math.min(PixelRatio.get(), MAX_DENSITY))}
          recyclingKey={source}
          cachePolicy="memory-disk"
          transition={durations.quick}
          draggable={false}
          onError={() => setBrokenSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" size={Math.min(width / 3, 32)} colour="outline" />
      )}
      {/* A photo on white would have no edge on the white page. */}
      {!bare && <View className="pointer-events-none absolute inset-0 bg-ink/[0.03]" />}
    </View>
  )
}
