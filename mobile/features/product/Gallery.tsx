import { memo, useState } from "react"
import { Picture } from "@/ui/media/Picture"
import { Slides } from "@/ui/media/Slides"
import { Tappable } from "@/ui/primitives/Tappable"
import { PictureViewer } from "./PictureViewer"
import { useProductTexts } from "./texts"

interface Props {
  images: string[]
  width: number
  height: number
}

export const Gallery = memo(function Gallery({ images, width, height }: Props) {
  const t = useProductTexts()
  const [enlarged, setEnlarged] = useState<number>()
  if (images.length === 0) return <Picture source={null} width={width} height={height} />

  return (
    <>
      <Slides items={images} width={width} height={height} dots="dark">
        {(image, index) => (
          <Tappable label={t("enlarge", { number: index + 1 })} onPress={() => setEnlarged(index)}>
            <Picture source={image} width={width} height={height} />
          </Tappable>
        )}
      </Slides>
      {enlarged !== undefined && (
        <PictureViewer images={images} startAt={enlarged} onClose={() => setEnlarged(undefined)} />
      )}
    </>
  )
})
