import { cva } from "class-variance-authority"
import { useColumn } from "@/ui/layout/useColumn"

// A little lower than a tile, so that the sizes show without scrolling.
const GALLERY_RATIO = 4 / 5

export const detailsColumn = cva("gap-3", { variants: { isWide: { true: "flex-1 px-6 pt-16", false: "px-4 pt-3" } } })

export function useGallerySize() {
  const { width, isWide } = useColumn()
  const galleryWidth = Math.round(isWide ? width / 2 : width)
  return { width: galleryWidth, height: Math.round(galleryWidth / GALLERY_RATIO) }
}
